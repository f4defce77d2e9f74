import ProcurementScreen from './ProcurementScreen';
import PurchaseOrderFormScreen from './PurchaseOrderFormScreen';
import ReceiveDeliveryScreen from './ReceiveDeliveryScreen';

export default {
  Procurement: ProcurementScreen,
  PurchaseOrderForm: PurchaseOrderFormScreen,
  ReceiveDelivery: ReceiveDeliveryScreen,
};
