import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmImportMutation, useUndoProductImportMutation } from '../../../../api/imports';
import { Button, ShareButton, UndoImportButton } from '../../../../components';
import { useOpenSection } from '../../../../hooks/useOpenSection';

/** `draft` leads back to the columns. A review opened from the recent imports has none. */
const ImportActions = ({ run, draft }) => {
  const { id, status, refused, canUndo } = run;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const [confirm] = useConfirmImportMutation();
  const [undo] = useUndoProductImportMutation();

  const toInventory = () => {
    navigation.popToTop();
    openSection('Inventory');
  };

  return (
    <>
      {canUndo && (
        <UndoImportButton
          texts="imports"
          run={run}
          label={t('imports.undoConfirm')}
          onUndo={undo}
        />
      )}
      {['planned', 'done'].includes(status) && refused > 0 && (
        <ShareButton
          label={t('imports.shareRefusals')}
          format="csv"
          url={`/product-imports/${id}/refusals`}
          fileName={t('imports.refusalsName')}
        />
      )}
      {['planned', 'failed'].includes(status) && draft && (
        <Button
          kind="secondary"
          label={t('imports.changeColumns')}
          onPress={() => navigation.replace('ImportColumns', draft)}
        />
      )}
      {status === 'planned' && <Button label={t('imports.confirm')} onPress={() => confirm(id)} />}
      {status === 'failed' && (
        <Button label={t('imports.chooseAgain')} onPress={navigation.goBack} />
      )}
      {!['planned', 'failed'].includes(status) && (
        <Button
          kind={['done', 'undone'].includes(status) ? 'primary' : 'secondary'}
          label={t('imports.toInventory')}
          onPress={toInventory}
        />
      )}
    </>
  );
};

export default ImportActions;
