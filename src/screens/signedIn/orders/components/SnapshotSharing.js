import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawSnapshotMutation } from '../../../../api/orders';
import { Button, Column, Row, Toggle } from '../../../../components';
import { toast } from '../../../../utils/toast';
import SharedSnapshotDialog from './SharedSnapshotDialog';
import SnapshotPreviewDialog from './SnapshotPreviewDialog';

/** Shares health details for one order, after a preview, or withdraws them. At checkout the order may not be saved yet. */
const SnapshotSharing = ({ order, saveOrder = () => order }) => {
  const { t } = useTranslation();
  const [withdraw] = useWithdrawSnapshotMutation();
  const [dialog, setDialog] = useState();
  const isShared = Boolean(order?.snapshotSharedAt);
  const close = () => setDialog(undefined);

  const stopSharing = async () => {
    await withdraw(order.id).unwrap();
    toast(t('orders.snapshot.withdrawn'));
  };

  return (
    <Column gap={0}>
      <Toggle
        label={t('orders.snapshot.toggle')}
        hint={t(isShared ? 'orders.snapshot.onHint' : 'orders.snapshot.offHint')}
        value={isShared}
        onChange={isOn => (isOn ? setDialog('preview') : stopSharing())}
      />
      {isShared && (
        <Row>
          <Button
            kind="link"
            label={t('orders.snapshot.see')}
            onPress={() => setDialog('shared')}
          />
        </Row>
      )}
      {dialog === 'preview' && <SnapshotPreviewDialog saveOrder={saveOrder} onClose={close} />}
      {dialog === 'shared' && isShared && (
        <SharedSnapshotDialog orderId={order.id} onClose={close} />
      )}
    </Column>
  );
};

export default SnapshotSharing;
