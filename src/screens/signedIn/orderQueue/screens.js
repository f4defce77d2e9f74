import OrderQueueScreen from './OrderQueueScreen';
import QueuedOrderScreen from './QueuedOrderScreen';

export default { OrderQueue: OrderQueueScreen, QueuedOrder: QueuedOrderScreen };
