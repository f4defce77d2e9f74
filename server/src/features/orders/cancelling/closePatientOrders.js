import { Order, OrderEvent, OrderLine } from '../../../db/models/index.js';
import { clearDoorReferences } from '../core/doorReferences.js';
import { cancelOpenOrders } from './cancelOpenOrders.js';

/** Cancels what waits for a patient who is being erased, and clears the typed text of all their orders. */
export const closePatientOrders = async ({ id: patientId }) => {
  await cancelOpenOrders({ patientId });
  const orders = await Order.findAll({ where: { patientId }, attributes: ['id'] });
  const where = { orderId: orders.map(({ id }) => id) };
  await Order.update({ recipientName: null, recipientDob: null }, { where: { patientId } });
  await OrderLine.update({ reviewNote: null }, { where });
  await OrderEvent.update({ reason: null }, { where });
  await clearDoorReferences(where);
};
