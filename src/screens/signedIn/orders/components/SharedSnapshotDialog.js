import { useTranslation } from 'react-i18next';
import { useSharedSnapshotQuery } from '../../../../api/orders';
import { Dialog, QueryView } from '../../../../components';
import SnapshotView from '../../../../components/orders/SnapshotView';

const SharedSnapshotDialog = ({ orderId, onClose }) => {
  const { t } = useTranslation();
  const shared = useSharedSnapshotQuery(orderId);

  return (
    <Dialog title={t('orders.snapshot.sharedTitle')} onClose={onClose}>
      <QueryView query={shared}>{({ content }) => <SnapshotView content={content} />}</QueryView>
    </Dialog>
  );
};

export default SharedSnapshotDialog;
