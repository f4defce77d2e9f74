import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../controls/Button';
import ConfirmDialog from '../modals/ConfirmDialog';

/** Asks before an import is taken back. `texts` is where its importer's `undoMessage` and `undoConfirm` are. */
const UndoImportButton = ({ texts, run: { id, fileName }, label, onUndo }) => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <Button
        kind="secondary"
        label={label ?? t('imports.sheet.undo')}
        accessibleName={t('imports.sheet.undoNamed', { fileName })}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('imports.sheet.undoTitle')}
          message={t(`${texts}.undoMessage`, { fileName })}
          confirmLabel={t(`${texts}.undoConfirm`)}
          onConfirm={() => onUndo(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default UndoImportButton;
