import { randomUUID } from 'node:crypto';
import { refundSale } from '../../../server/src/features/sales/refunds/refundSale.js';
import { makeSale } from '../../../server/src/features/sales/till/makeSale.js';

/** Today's sales of loose tablets, a service and goods without a lot. They leave an open box on the shelf. */
export default async ({ staff: { admin, cashier }, productNamed }) => {
  const sell = lines =>
    makeSale(cashier, {
      id: randomUUID(),
      lines,
      scanned: [],
      payments: [{ method: 'cash', amount: '50' }],
      position: cashier.branches[0],
    });
  const tablets = looseQty => ({ productId: productNamed('Paracetamol').id, qty: 0, looseQty });
  const oneOf = name => ({ productId: productNamed(name).id, qty: 1 });

  await sell([oneOf('Walking stick')]);
  await sell([tablets(6), oneOf('Blood pressure check')]);
  const sale = await sell([tablets(10)]);
  await refundSale(admin, sale.id, {
    id: randomUUID(),
    lines: [tablets(4)],
    reason: 'Asked for too many',
  });
};
