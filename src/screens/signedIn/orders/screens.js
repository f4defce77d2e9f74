import OrderScreen from './OrderScreen';
import OrdersScreen from './OrdersScreen';
import SupplyScreen from './SupplyScreen';

export default { Orders: OrdersScreen, Order: OrderScreen, Supply: SupplyScreen };
