import { isOpen } from '@ambervial/domain/orders/orderSteps';
import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../../api/orders';
import { Card, LoadedScreen, Screen } from '../../../components';
import OrderActions from './components/OrderActions';
import OrderDetail from './components/OrderDetail';

const QueuedOrderScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useOrderQuery(route.params.id);

  return (
    <LoadedScreen title={t('orderQueue.title')} query={query}>
      {order => (
        <Screen
          narrow
          title={t('orderQueue.number', { number: order.number })}
          subtitle={order.branch.name}
          footer={isOpen(order) && <OrderActions order={order} />}
        >
          <Card gap={4}>
            <OrderDetail order={order} />
          </Card>
        </Screen>
      )}
    </LoadedScreen>
  );
};

export default QueuedOrderScreen;
