import { useTranslation } from 'react-i18next';
import { usePurchaseOrderQuery } from '../../../api/purchaseOrders';
import { LoadedScreen } from '../../../components';
import BookingForm from './components/BookingForm';

/** Books a delivery against the purchase order `id`, or without one, from `supplierId` if given. */
const ReceiveDeliveryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, supplierId } = route.params ?? {};

  return (
    <LoadedScreen title={t('procurement.receive')} query={usePurchaseOrderQuery(id, { skip: !id })}>
      {order => <BookingForm order={order} supplierId={order?.supplierId ?? supplierId} />}
    </LoadedScreen>
  );
};

export default ReceiveDeliveryScreen;
