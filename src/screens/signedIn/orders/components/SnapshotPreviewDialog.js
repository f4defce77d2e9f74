import { useTranslation } from 'react-i18next';
import { useShareSnapshotMutation, useSnapshotPreviewQuery } from '../../../../api/orders';
import { Banner, Button, Dialog, QueryView } from '../../../../components';
import SnapshotView from '../../../../components/orders/SnapshotView';

const SnapshotPreviewDialog = ({ orderIdWhenSaved, onClose }) => {
  const { t } = useTranslation();
  const preview = useSnapshotPreviewQuery();
  const [share] = useShareSnapshotMutation();

  const consent = async () => {
    await share({
      orderId: await orderIdWhenSaved(),
      fingerprint: preview.data.fingerprint,
    }).unwrap();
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
