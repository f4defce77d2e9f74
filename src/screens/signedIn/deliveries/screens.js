import CorrectDeliveryScreen from './CorrectDeliveryScreen';
import DeliveryScreen from './DeliveryScreen';
import ReceiveDeliveryScreen from './ReceiveDeliveryScreen';

export default {
  Delivery: DeliveryScreen,
  ReceiveDelivery: ReceiveDeliveryScreen,
  CorrectDelivery: CorrectDeliveryScreen,
};
