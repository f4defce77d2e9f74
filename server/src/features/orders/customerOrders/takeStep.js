import { leavesUnseenBadNews } from '@ambervial/domain/orders/news';
import { CLOSED_STATUSES, statusAfter } from '@ambervial/domain/orders/orderSteps';
import { queryRow, sql } from '../../../db/query.js';
import { publish } from '../../../realtime/publish.js';
import { audit } from '../../identity/audit/audit.js';
import { releaseStock } from '../../stock/ledger/reservations.js';
import { forgetSnapshot } from '../sharedHealthDetails/forgetSnapshot.js';
import { startBag } from './bag.js';
import { mailCustomerLater } from './mailCustomer.js';

// A review is audited line by line, and a handover is on record as its sale.
const AUDITED_AS = {
  confirm: 'order.confirmed',
  reject: 'order.rejected',
  dispatch: 'order.dispatched',
  deliver: 'order.delivered',
  failDelivery: 'order.deliveryFailed',
  cancelByPharmacy: 'order.cancelled',
};

export const announceOrder = ({ id, status, profileId, branchId, submittedAt }) =>
  publish(
    { type: 'order.updated', orderId: id, status },
    {
      profileIds: profileId ? [profileId] : [],
      ...(submittedAt && { branchId, modules: ['orders'] }),
    },
  );

/** The only code that changes an order's status. The order is locked. */
export const takeStep = async (order, step, { outcome, staff, reason } = {}) => {
  const status = statusAfter(order, step, outcome);

  const moved = await queryRow(sql`
    WITH moved AS (
      UPDATE orders SET status = ${status}, status_at = clock_timestamp(), version = version + 1,
        unseen_bad_news = ${leavesUnseenBadNews(order, step, status)}
      WHERE id = ${order.id} RETURNING id, version, status, status_at
    )
    INSERT INTO order_events (order_id, version, status, at, step, reason, membership_id)
    SELECT moved.*, ${step}, ${reason}, ${staff?.id}::uuid FROM moved RETURNING status, version`);
  if (status === 'ready') {
    await startBag(order.id);
  }
  if (CLOSED_STATUSES.includes(status)) {
    await releaseStock(order.id);
    await forgetSnapshot(order.id);
  }
  if (staff && AUDITED_AS[step]) {
    await audit(staff, AUDITED_AS[step], order, { number: order.number });
  }
  await announceOrder({ ...order, status });
  await mailCustomerLater(order, step, moved);
};
