import { Conflict } from '@ambervial/domain/errors';
import { checkReviewed } from '@ambervial/domain/orders/offer';
import { suppliedLines, suppliedProductIds } from '@ambervial/domain/orders/suppliedLines';
import { withOrder } from '../core/lockOrder.js';
import { takeStep } from '../core/takeStep.js';
import { reworkOrders } from '../packing/reworkOrders.js';
import { readOrder } from '../tracking/readOrder.js';
import { customerOrderReply } from '../tracking/replies.js';

/** Accepts the offer that the customer saw, and no other. */
export const acceptOffer = async ({ person }, id, { version }) => {
  // Stock may have expired since the offer was last worked out.
  const offer = await readOrder({ person }, id);
  await reworkOrders(offer.branch, suppliedProductIds(offer));

  await withOrder({ person }, id, 'accept', async order => {
    if (order.version !== version) {
      const details = { order: customerOrderReply.parse(await readOrder({ person }, id)) };
      throw new Conflict('orders.refusal.offerChanged', {}, { details });
    }
    if (suppliedLines(order).length === 0) {
      throw new Conflict('orders.refusal.nothingAvailable');
    }
    checkReviewed(order, 'orders.refusal.orderAgain');
    await takeStep(order, 'accept');
  });
};
