import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useWriteWatch } from '../../hooks/useWriteWatch';
import { settled } from '../../utils/settled';
import Button from '../controls/Button';
import Text from '../display/Text';
import Banner from '../feedback/Banner';
import WriteNews from '../feedback/WriteNews';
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
  children = <Text>{message}</Text>,
}) => {
  const { t } = useTranslation();
  const [error, setError] = useState();
  const writes = useWriteWatch(useRef({ name: confirmLabel, close: onClose }));
  const [confirm, isBusy] = useAction(
    async () => {
      if (await writes.maySend()) {
        writes.clearNews();
        setError(undefined);
        await settled(onConfirm());
        onClose();
      }
    },
    failure => writes.handles(failure) || setError(failure),
  );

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
      {children}
      {writes.news && <WriteNews news={writes.news} />}
      {error && <Banner tone="danger" message={error.message} />}
    </Dialog>
  );
};

export default ConfirmDialog;
