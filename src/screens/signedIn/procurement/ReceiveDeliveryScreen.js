import { useTranslation } from 'react-i18next';
import { usePurchaseOrderQuery } from '../../../api/purchaseOrders';
import { LoadedScreen } from '../../../components';
import DeliveryForm from './components/DeliveryForm';

const ReceiveDeliveryScreen = ({ route }) => {
  const { t } = useTranslation();

  return (
    <LoadedScreen title={t('procurement.receive')} query={usePurchaseOrderQuery(route.params.id)}>
      {order => <DeliveryForm order={order} />}
    </LoadedScreen>
  );
};

export default ReceiveDeliveryScreen;
