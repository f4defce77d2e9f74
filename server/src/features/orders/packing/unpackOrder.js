import { HeldLot } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { withOrder } from '../core/lockOrder.js';
import { publishOrder } from '../core/publishOrder.js';

export const unpackOrder = ({ staff }, orderId) =>
  withOrder({ staff }, orderId, 'unpack', async order => {
    if ((await HeldLot.destroy({ where: { orderId } })) > 0) {
      await audit(staff, 'order.unpacked', order, { number: order.number });
      await publishOrder(order);
    }
  });
