import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../../api/orders';
import { Card, Panes, QueryView, Screen } from '../../../components';
import OrderStatusBadge from '../../../components/orders/OrderStatusBadge';
import OrderActions from './components/OrderActions';
import OrderContents from './components/OrderContents';
import OrderProgress from './components/OrderProgress';
import OrderSharing from './components/OrderSharing';

const OrderScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useOrderQuery(route.params.id);
  const order = query.currentData;

  return (
    <Screen
      title={order?.number ? t('orders.number', { number: order.number }) : t('orders.yourOrder')}
      badge={order && <OrderStatusBadge order={order} />}
      footer={order && <OrderActions order={order} />}
    >
      <QueryView query={query}>
        {() => (
          <Panes gap={4} weights={[3, 2]}>
            <Card gap={4}>
              <OrderContents order={order} />
              <OrderSharing order={order} />
            </Card>
            <Card>
              <OrderProgress order={order} />
            </Card>
          </Panes>
        )}
      </QueryView>
    </Screen>
  );
};

export default OrderScreen;
