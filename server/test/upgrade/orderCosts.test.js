import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { staffAs, withRelease } from './support/withRelease.js';

const tables = withRelease('0.2.0', () =>
  queryRows(sql`UPDATE purchase_order_lines SET unit_cost = 0 WHERE received > 0`),
);

test('an open order’s cost of 0 counts as unknown, and its other costs stay', async () => {
  const { items } = await (await staffAs('admin')).get('/purchase-orders?open=true');

  assert.deepEqual(tables.changed, []);
  assert.deepEqual(
    items.map(({ lines }) => lines[0].unitCost),
    ['1.00', null],
  );
});
