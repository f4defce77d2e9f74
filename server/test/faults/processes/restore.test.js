import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { createScratchDatabase } from '../../../../dev/database.js';
import { inviteCodeMailedTo } from '../../support/admin.js';
import { createLongtimeCustomer } from '../../support/longtimeCustomer.js';
import { placeOrder } from '../../support/orders.js';
import { createStockedProduct } from '../../support/products.js';
import { openCounter, sell, units } from '../../support/sales.js';
import { withServer } from '../../support/withServer.js';
import { startProcess } from './startProcess.js';

const run = promisify(execFile);
const testServer = withServer();

const copyDatabase = async (from, to) => {
  const { stdout: dump } = await run('pg_dump', ['--format=custom', from], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  const restoring = run('pg_restore', ['--no-owner', '--single-transaction', '--dbname', to]);
  restoring.child.stdin.end(dump);
  await restoring;
};

test('a dump restored into a new database gives the same reports and images, and work goes on there', async context => {
  const counter = await openCounter({ name: 'Ibuprofène' }, { deliveryEnabled: true });
  const customer = await createLongtimeCustomer(counter);
  const rxProduct = await createStockedProduct(counter, { rxRequired: true });
  const { prescriptionPath } = await placeOrder(customer, counter, [units(rxProduct)]);
  const lastSale = await sell(counter.cashier, counter.lines);
  const paths = [
    ...['sales', 'stock-valuation', 'expiring-batches'].map(
      name => `/reports/${name}?from=2020-01-01&to=2100-01-01&format=csv`,
    ),
    '/products?q=ibuprofene',
    prescriptionPath,
  ];
  const readAll = admin => Promise.all(paths.map(path => admin.get(path)));

  const copy = await createScratchDatabase();
  context.after(copy.drop);
  await copyDatabase(testServer.config.databaseUrl, copy.url);
  const restored = (await startProcess(context, { DATABASE_URL: copy.url })).reach(counter.admin);

  const [before, after] = await Promise.all([counter.admin, restored].map(readAll));
  assert.deepEqual(after, before);
  assert.match(String(after[1]), /Ibuprofène/);
  assert.equal(after[3].items.length, 1);

  assert.equal((await sell(restored, counter.lines)).receiptNo, lastSale.receiptNo + 1);
  await restored.post('/invites', { email: 'restored@example.test', role: 'cashier' });
  await inviteCodeMailedTo('restored@example.test');
});
