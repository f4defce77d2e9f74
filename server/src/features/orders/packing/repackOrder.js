import { Conflict, Refusal } from '@ambervial/domain/errors';
import { areSamePicks, needsRepack } from '@ambervial/domain/orders/heldLots';
import { mayRepack } from '@ambervial/domain/orders/mayRepack';
import { audit } from '../../identity/audit/audit.js';
import { heldLotsOf } from '../../stock/ledger/reservations.js';
import { markRepacked } from '../core/bag.js';
import { withSeenOrder } from '../core/lockOrder.js';
import { publishOrder } from '../core/publishOrder.js';
import { reworkOrder } from './reworkOrders.js';

/** Records that the bag holds the pick list, unless that is not the list of `picks` that the packer saw. */
export const repackOrder = async ({ staff }, id, { version, picks } = {}) => {
  const seen = picks ?? (await heldLotsOf(id));
  await reworkOrder(staff, id);

  await withSeenOrder({ staff }, { id, version }, 'repack', async order => {
    if (!mayRepack(staff.role, order)) {
      throw new Refusal('prescriptions.refusal.pharmacistRepacks');
    }
    const lots = await heldLotsOf(id);
    if (!areSamePicks(seen, lots)) {
      throw new Conflict('orders.refusal.picksChanged');
    }
    if (needsRepack(lots)) {
      await markRepacked(id);
      await audit(staff, 'order.repacked', order, { number: order.number });
      await publishOrder(order);
    }
  });
};
