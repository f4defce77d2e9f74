import { everyRow } from '../../../db/everyRow.js';
import { DoorPayments, Order, OrderEvent, OrderLine } from '../../../db/models/index.js';
import { clearDoorReferences } from './doorReferences.js';

const ofOwnOrders = async profileId => {
  const orders = await Order.findAll({ where: { profileId }, attributes: ['id'] });
  return { orderId: orders.map(({ id }) => id) };
};

// The pharmacy keeps the orders that it received, without the customer's place or any free text.
export default [
  {
    name: 'orders',
    async *read(profileId) {
      const attributes = ['orderId', ...OrderLine.BRIEF];
      const orders = everyRow(Order, {
        where: { profileId },
        include: { association: 'lines', attributes, separate: true, order: ['position'] },
        order: ['createdAt', 'id'],
      });
      for await (const { lines, ...order } of orders) {
        yield { ...order, lines: lines.map(({ orderId, ...line }) => line) };
      }
    },
    erase: async profileId => {
      await Order.destroy({ where: { profileId, submittedAt: null } });
      await Order.update(
        {
          deliveryLat: null,
          deliveryLng: null,
          deliveryNote: null,
          recipientName: null,
          recipientDob: null,
        },
        { where: { profileId } },
      );
    },
  },
  {
    name: 'orderLines',
    read: async profileId =>
      everyRow(OrderLine, {
        where: await ofOwnOrders(profileId),
        attributes: { exclude: ['suppliedQty', 'suppliedLooseQty'] },
        order: ['orderId', 'position'],
      }),
    erase: async profileId =>
      OrderLine.update({ reviewNote: null }, { where: await ofOwnOrders(profileId) }),
  },
  {
    name: 'orderEvents',
    read: async profileId =>
      everyRow(OrderEvent, { where: await ofOwnOrders(profileId), order: ['orderId', 'version'] }),
    erase: async profileId =>
      OrderEvent.update({ reason: null }, { where: await ofOwnOrders(profileId) }),
  },
  {
    name: 'doorPayments',
    read: async profileId =>
      everyRow(DoorPayments, { where: await ofOwnOrders(profileId), order: ['orderId'] }),
    erase: async profileId => clearDoorReferences(await ofOwnOrders(profileId)),
  },
];
