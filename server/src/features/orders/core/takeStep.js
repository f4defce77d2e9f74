import { leavesUnseenBadNews } from '@ambervial/domain/orders/news';
import { CLOSED_STATUSES, statusAfter } from '@ambervial/domain/orders/orderSteps';
import { fn } from 'sequelize';
import { Order, OrderEvent } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { endConsents } from '../../patients/consents/consents.js';
import { releaseStock } from '../../stock/ledger/reservations.js';
import { abandonBag, startBag } from './bag.js';
import { mailCustomerLater } from './mailCustomer.js';
import { publishOrder } from './publishOrder.js';

// A review is audited line by line, and a handover is on record as its sale.
const AUDITED_AS = {
  dispense: 'order.dispensed',
  confirm: 'order.confirmed',
  reject: 'order.rejected',
  dispatch: 'order.dispatched',
  deliver: 'order.delivered',
  failDelivery: 'order.deliveryFailed',
  cancelByPharmacy: 'order.cancelled',
  withdraw: 'order.cancelled',
};

/** Puts the step that made `moved` of an order on its timeline, and tells whoever should hear of it. */
export const recordStep = async (order, step, moved, { staff, reason }) => {
  const { version, status, statusAt: at } = moved;
  await OrderEvent.bulkCreate(
    [{ orderId: order.id, version, at, step, status, reason, membershipId: staff?.id }],
    { returning: false },
  );
  if (staff && AUDITED_AS[step]) {
    await audit(staff, AUDITED_AS[step], order, { number: order.number });
  }
  await publishOrder(moved);
  if (order.profileId) {
    await mailCustomerLater(order, step, moved);
  }
};

/** The only code that changes an order's status. The order is locked. */
export const takeStep = async (order, step, { outcome, staff, reason } = {}) => {
  const status = statusAfter(order, step, outcome);

  const [, [moved]] = await Order.update(
    {
      status,
      statusAt: fn('clock_timestamp'),
      version: order.version + 1,
      unseenBadNews: leavesUnseenBadNews(order, step, status),
    },
    { where: { id: order.id }, returning: true },
  );
  if (status === 'ready') {
    await startBag(order.id);
  }
  if (CLOSED_STATUSES.includes(status)) {
    await (status === 'cancelled' ? abandonBag : releaseStock)(order.id);
    await endConsents({ orderId: order.id });
  }
  await recordStep(order, step, moved, { staff, reason });
};
