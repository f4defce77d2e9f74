import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { staffAs, withRelease } from './support/withRelease.js';

const FOUND_BY = { b12: 'Vitamin B-12', nospa: 'No-Spa', ors: 'O.R.S.', 'd-3': 'Vitamin D3' };

withRelease('0.2.0', () =>
  queryRows(sql`
    INSERT INTO products (tenant_id, name, price, rx_required)
    SELECT id, unnest(${Object.values(FOUND_BY)}::text[]), 1, false FROM tenants`),
);

test('stored names are found with or without their marks, and with a typo', async () => {
  const admin = await staffAs('admin');

  for (const [q, name] of Object.entries({ ...FOUND_BY, nospaa: 'No-Spa' })) {
    const { items } = await admin.get(`/products?q=${q}`);
    assert.deepEqual([q, ...items.map(item => item.name)], [q, name]);
  }
});
