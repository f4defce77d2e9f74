import OrderQueueScreen from './OrderQueueScreen';

export default { OrderQueue: OrderQueueScreen };
