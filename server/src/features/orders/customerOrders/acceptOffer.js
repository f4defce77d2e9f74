import { Conflict } from '@ambervial/domain/errors';
import { checkReviewed } from '@ambervial/domain/orders/offer';
import { suppliedLines, suppliedProductIds } from '@ambervial/domain/orders/suppliedLines';
import { withOrder } from './findOrder.js';
import { readOrder } from './readOrder.js';
import { reworkOrders } from './reworkOrders.js';
import { takeStep } from './takeStep.js';

/** Accepts the offer that the customer saw, and no other. */
export const acceptOffer = async ({ person }, id, { version }) => {
  // Stock may have expired since the offer was last worked out.
  const offer = await readOrder({ person }, id);
  await reworkOrders(offer.branch, suppliedProductIds(offer));

  await withOrder({ person }, id, 'accept', async order => {
    if (order.version !== version) {
      const details = { order: await readOrder({ person }, id) };
      throw new Conflict('orders.refusal.offerChanged', {}, { details });
    }
    if (suppliedLines(order).length === 0) {
      throw new Conflict('orders.refusal.nothingAvailable');
    }
    checkReviewed(order, 'orders.refusal.orderAgain');
    await takeStep(order, 'accept');
  });
};
