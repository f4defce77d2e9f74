import deliveryScreens from '../deliveries/screens';
import ProcurementScreen from './ProcurementScreen';
import PurchaseOrderFormScreen from './PurchaseOrderFormScreen';

export default {
  Procurement: ProcurementScreen,
  PurchaseOrderForm: PurchaseOrderFormScreen,
  ...deliveryScreens,
};
