import { LIMITS } from '@ambervial/domain/limits';
import { Order } from '../../../db/models/index.js';
import { prune } from '../../../jobs/prune.js';
import { lockQuota } from '../../identity/quotas/queries.js';

/**
 * Holds a person's unsent orders to the limit, by deleting those left alone the longest. The app lists no drafts, so a
 * refusal would leave no way on. Call it last in the transaction, as for `checkQuota`.
 */
export const dropOldestDrafts = async person => {
  await lockQuota('unsentOrders', person.id);
  const surplus = await Order.ofPerson(person).findAll({
    attributes: ['id'],
    where: { submittedAt: null },
    order: [['statusAt', 'DESC']],
    offset: LIMITS.unsentOrders,
  });
  if (surplus.length > 0) {
    await prune(Order, { id: surplus.map(({ id }) => id), submittedAt: null });
  }
};
