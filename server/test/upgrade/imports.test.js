import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { countsOf, refusalsOf } from '../support/imports.js';
import { runJob } from '../support/waiting.js';
import { staffAs, withRelease } from './support/withRelease.js';

const importId = randomUUID();

// An import that the upgrade interrupts after it has saved its first product.
withRelease('0.2.0', () =>
  queryRows(sql`
    WITH saved AS (
      INSERT INTO products (tenant_id, name, price, rx_required)
      SELECT tenant_id, 'Selenium', 2, false FROM product_imports)
    INSERT INTO product_imports (id, tenant_id, branch_id, membership_id, file_name, choices, content, status, parts, parts_saved, created)
    SELECT ${importId}, tenant_id, branch_id, membership_id, file_name, choices,
      ${Buffer.from('name,price,rx\nSelenium,2,no\nBoron,3,no')}, 'running', 2, 1, 1
    FROM product_imports`),
);

test('a finished import keeps its counts and its refused rows', async () => {
  const admin = await staffAs('admin');
  const run = (await admin.get('/product-imports')).items.find(({ id }) => id !== importId);

  assert.deepEqual(countsOf(run), { created: 1, refused: 1 });
  assert.match(String(await refusalsOf(admin, run)), /^3 Price: This is missing/);
});

test('a finished import kept no record of its changes, so it has no Undo', async () => {
  const admin = await staffAs('admin');
  const run = (await admin.get('/product-imports')).items.find(({ id }) => id !== importId);
  const { status } = await admin.attempt.post(`/product-imports/${run.id}/undo`);

  assert.deepEqual([run.canUndo, status], [false, 409]);
});

test('an import under way is finished, with each row saved once', async () => {
  await runJob('import-products', { importId });
  const run = await (await staffAs('admin')).get(`/product-imports/${importId}`);

  assert.deepEqual([run.status, countsOf(run)], ['done', { created: 1, unchanged: 1 }]);
});
