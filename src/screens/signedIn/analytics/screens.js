import AnalyticsScreen from './AnalyticsScreen';
import OrderFillsScreen from './OrderFillsScreen';
import StockOutsScreen from './StockOutsScreen';

export default {
  Analytics: AnalyticsScreen,
  OrderFills: OrderFillsScreen,
  StockOuts: StockOutsScreen,
};
