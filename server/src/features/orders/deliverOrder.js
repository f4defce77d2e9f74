import { suppliedLines, suppliedProductIds } from '@ambervial/domain/orders/suppliedLines';
import { createOnce } from '../../db/createOnce.js';
import { Sale } from '../../db/models/Sale.js';
import { recordSale } from '../sales/recordSale.js';
import { moveStock, takeStock } from '../stock/ledger.js';
import { lockStock } from '../stock/lockStock.js';
import { completeOrder } from './completeOrder.js';
import { withOrder } from './findOrder.js';
import { dispatchedAllocations } from './pickList.js';
import { takeStep } from './takeStep.js';

export const dispatchOrder = ({ staff }, id) =>
  withOrder({ staff }, id, 'dispatch', async order => {
    await takeStock(staff, order.branch, suppliedLines(order), {
      reason: 'sale',
      refId: id,
      orderId: id,
    });
    await takeStep(order, 'dispatch', { staff });
  });

/** Makes the sale from what was paid at the door, where no branch check applies. */
export const deliverOrder = ({ staff }, orderId, { id, payments }) =>
  createOnce({
    id,
    sameAs: [staff.tenantId, orderId, payments],
    find: () => Sale.findByPk(id),
    create: () =>
      withOrder({ staff }, orderId, 'deliver', async order =>
        recordSale(staff, order.branch, {
          id,
          orderId,
          payments,
          lines: await completeOrder(staff, order, 'deliver'),
          allocations: await dispatchedAllocations(order),
          customerId: order.profileId,
          verifiedLocation: false,
        }),
      ),
  });

/** Puts every unit back into the batch that it came from. */
export const failDelivery = ({ staff }, id, { reason }) =>
  withOrder({ staff }, id, 'failDelivery', async order => {
    const allocations = await dispatchedAllocations(order);
    await lockStock(order.branch, suppliedProductIds(order));
    await moveStock(
      staff,
      allocations.map(({ batchId, qty }) => ({ batchId, delta: qty })),
      { reason: 'return', refId: id },
    );
    await takeStep(order, 'failDelivery', { staff, reason });
  });
