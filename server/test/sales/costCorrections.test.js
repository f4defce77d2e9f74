import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@ambervial/domain/time';
import { inTransaction } from '../../src/db/connection.js';
import { correctBatches } from '../../src/features/stock/ledger/correctBatches.js';
import { openCounter, sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a corrected cost of goods already sold is a line of its own, on the day of the correction', async () => {
  const { admin, product, tenant } = await openCounter();
  const { allocations, businessDate } = await sell(admin, [units(product, 4)]);
  await inTransaction(() =>
    correctBatches(
      { tenantId: tenant.id },
      [{ batchId: allocations[0].batchId, costPrice: '1.50' }],
      {},
    ),
  );

  const { items, totals } = await admin.get('/reports/sales');
  assert.deepEqual(
    items.map(row => [row.kind, row.date, row.productName, row.cost, row.margin]),
    [
      ['cost_correction', businessDate, 'Paracetamol', '2.00', '-2.00'],
      ['sale', businessDate, null, '4.00', '5.60'],
    ],
  );
  assert.deepEqual([totals.saleCount, totals.cost, totals.margin], [1, '6.00', '3.60']);

  const dayBefore = addDays(businessDate, -1);
  const earlier = await admin.get(`/reports/sales?from=${dayBefore}&to=${dayBefore}`);
  assert.deepEqual([earlier.items, earlier.totals.cost], [[], '0.00']);
});
