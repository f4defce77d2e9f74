import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { settled } from '../../utils/settled';
import Button from '../controls/Button';
import Text from '../display/Text';
import Banner from '../feedback/Banner';
import Dialog from './Dialog';

/** Asks before `onConfirm` runs, and closes once that has worked. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  kind = 'danger',
  onConfirm,
  onClose,
}) => {
  const { t } = useTranslation();
  const [error, setError] = useState();
  const [confirm, isBusy] = useAction(() => settled(onConfirm()).then(() => onClose()), setError);

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button kind="secondary" label={cancelLabel ?? t('common.notNow')} onPress={onClose} />
          <Button kind={kind} label={confirmLabel} busy={isBusy} onPress={confirm} />
        </>
      }
    >
      <Text>{message}</Text>
      {error && <Banner tone="danger" message={error.message} />}
    </Dialog>
  );
};

export default ConfirmDialog;
