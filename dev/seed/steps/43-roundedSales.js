import { randomUUID } from 'node:crypto';
import { Product } from '../../../server/src/db/models/index.js';
import { refundSale } from '../../../server/src/features/sales/refunds/refundSale.js';
import { makeSale } from '../../../server/src/features/sales/till/makeSale.js';

/** Today's sales at the pharmacy that adds tax and rounds cash. */
export default async ({ maple: { admin } }) => {
  const product = await Product.ofTenant(admin).findOne({
    where: { name: 'Paracetamol' },
    order: ['sku'],
  });
  const packs = qty => [{ productId: product.id, qty }];
  const sell = qty =>
    makeSale(admin, {
      id: randomUUID(),
      lines: packs(qty),
      scanned: [],
      payments: [{ method: 'cash', amount: '20' }],
    });

  await sell(1);
  const sale = await sell(3);
  await refundSale(admin, sale.id, {
    id: randomUUID(),
    lines: packs(1),
    reason: 'Bought one too many',
  });
};
