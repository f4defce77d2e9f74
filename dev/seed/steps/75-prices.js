import { randomUUID } from 'node:crypto';
import { addDays } from '@ambervial/domain/time';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';
import { addStock } from '../../../server/src/features/stock/ledger/ledger.js';
import { applyRepricing } from '../../../server/src/features/stock/prices/applyRepricing.js';
import { previewRepricing } from '../../../server/src/features/stock/prices/previewRepricing.js';

export default async ({ harbour, staff, productNamed }) => {
  const [market] = harbour.branches;
  const { id } = await previewRepricing(staff.admin, {
    id: randomUUID(),
    category: 'Skin and eyes',
    method: 'raise',
    percent: '4',
    roundTo: '0.10',
  });
  await applyRepricing(staff.admin, id);

  const dearLot = {
    productId: productNamed('Pseudoephedrine').id,
    batchNo: 'P7730',
    expiry: addDays(todayAt(market), 920),
    qty: 10,
    costPrice: '5.75',
  };
  await addStock(staff.inventory, market, [dearLot], { reason: 'receive' });
};
