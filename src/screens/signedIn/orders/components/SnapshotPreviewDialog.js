import { useTranslation } from 'react-i18next';
import { useShareSnapshotMutation, useSnapshotPreviewQuery } from '../../../../api/orders';
import { Banner, Button, Dialog, QueryView } from '../../../../components';
import SnapshotView from '../../../../components/orders/SnapshotView';

const SnapshotPreviewDialog = ({ saveOrder, onClose }) => {
  const { t } = useTranslation();
  const preview = useSnapshotPreviewQuery();
  const [share] = useShareSnapshotMutation();

  const consent = async () => {
    const { id: orderId } = await saveOrder();
    await share({ orderId, fingerprint: preview.data.fingerprint }).unwrap();
    onClose();
  };

  return (
    <Dialog
      title={t('orders.snapshot.previewTitle')}
      onClose={onClose}
      footer={
        <>
          <Button kind="secondary" label={t('common.notNow')} onPress={onClose} />
          <Button label={t('orders.snapshot.share')} disabled={!preview.data} onPress={consent} />
        </>
      }
    >
      <Banner icon="lock" message={t('orders.snapshot.terms')} />
      <QueryView query={preview}>{({ content }) => <SnapshotView content={content} />}</QueryView>
    </Dialog>
  );
};

export default SnapshotPreviewDialog;
