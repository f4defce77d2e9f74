import { found } from '@ambervial/domain/errors';
import { Order } from '../../../db/models/index.js';
import { publishOrder } from '../core/publishOrder.js';

/** Records that the customer has seen an order's bad news, unless the order has moved on from what they saw. */
export const markOrderSeen = async ({ id: profileId }, id, { version }) => {
  const { status } = found(await Order.findOne({ where: { id, profileId } }));
  const [marked] = await Order.update(
    { unseenBadNews: false },
    { where: { id, version, unseenBadNews: true } },
  );
  if (marked) {
    await publishOrder({ id, status, profileId });
  }
};
