import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelTransferMutation } from '../../../../api/transfers';
import { Button, ConfirmButton } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import ArrivalDialog from './ArrivalDialog';

/** The receiving branch books a transfer in, and the sending one can take it back. */
const TransferActions = ({ transfer }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const [cancel] = useCancelTransferMutation();
  const [isReceiving, setReceiving] = useState(false);

  return transfer.toBranchId === branch.id ? (
    <>
      <Button grow label={t('inventory.transfer.receive')} onPress={() => setReceiving(true)} />
      {isReceiving && <ArrivalDialog transfer={transfer} onClose={() => setReceiving(false)} />}
    </>
  ) : (
    <ConfirmButton
      grow
      label={t('inventory.transfer.cancel')}
      title={t('inventory.transfer.cancelTitle')}
      message={t('inventory.transfer.cancelMessage', { fromName: transfer.fromName })}
      onConfirm={() => cancel(transfer.id)}
    />
  );
};

export default TransferActions;
