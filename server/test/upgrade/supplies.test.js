import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { personNamed, withRelease } from './support/withRelease.js';

// Anna was given two substitutes for her warfarin. She made a new medicine of one, and the other has no pack size.
const tables = withRelease('0.2.0', () =>
  queryRows(sql`
    WITH warfarin AS (SELECT * FROM medicines WHERE name = 'Warfarin'),
    her_order AS (SELECT o.* FROM orders o JOIN warfarin USING (profile_id) LIMIT 1),
    substitutes AS (
      INSERT INTO products (id, tenant_id, name, price, rx_required, pack_size)
      SELECT gen_random_uuid(), tenant_id, given.name, 1, true, given.pack_size
      FROM her_order, (VALUES ('Coumadin', 30), ('Marevan', 1)) given (name, pack_size) RETURNING *),
    supplied AS (
      INSERT INTO supplies (profile_id, order_id, ordered_product_id, product_id, units, medicine_id, at)
      SELECT o.profile_id, o.id, p.id, p.id, p.pack_size, warfarin.id, now() - interval '1 day'
      FROM her_order o, substitutes p, warfarin)
    INSERT INTO medicines
    SELECT copy.* FROM medicines m, substitutes p, jsonb_populate_record(m, jsonb_build_object(
      'id', gen_random_uuid(), 'name', p.name, 'product_id', p.id, 'created_at', now())) copy
    WHERE m.name = 'Warfarin' AND p.name = 'Coumadin'`),
);

test('a supply that had become a medicine is not asked about, and one without a pack size is marked', async () => {
  const { items } = await (await personNamed('Anna Dvořák')).get('/supplies');

  assert.deepEqual(tables.changed, []);
  assert.deepEqual(
    items.map(({ name, hasPackSize }) => [name, hasPackSize]),
    [['Marevan', false]],
  );
});
