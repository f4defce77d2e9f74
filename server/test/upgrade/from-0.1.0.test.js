import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { sequelize } from '../../src/db/connection.js';
import { migrate } from '../../src/db/migrate.js';
import { Membership } from '../../src/db/models/Membership.js';
import { queryRow, queryRows, raw, sql } from '../../src/db/query.js';
import { startSession } from '../../src/features/auth/sessions.js';
import { createClient } from '../support/client.js';
import { sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

const rowsOf = table => sql`(SELECT jsonb_agg(stored) FROM ${raw(table)} stored)`;

const isKeptWhole = {};

const upgrade = async () => {
  await sequelize.query(await readFile(new URL('releases/0.1.0.sql', import.meta.url), 'utf8'));
  const tables = await queryRows(
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  for (const table of tables) {
    Object.assign(table, await queryRow(sql`SELECT ${rowsOf(table.name)}::text AS rows`));
  }
  await migrate();
  for (const { name, rows } of tables.filter(table => table.rows)) {
    const { kept } = await queryRow(sql`SELECT ${rowsOf(name)} @> ${rows}::jsonb AS kept`);
    isKeptWhole[name] = kept;
  }
};

withServer({ lastMigration: '094-finance.sql', prepare: upgrade });

const clientAs = async role => {
  const { id, profileId } = await Membership.findOne({ where: { role } });
  return createClient({ ...(await startSession(profileId)), membershipId: id });
};
const itemsOf = async path => (await (await clientAs('pharmacist')).get(path)).items;

test('every row keeps every value', () => {
  assert.equal(Object.keys(isKeptWhole).length, 47);
  assert.deepEqual(
    Object.keys(isKeptWhole).filter(table => !isKeptWhole[table]),
    [],
  );
});

test('sales are listed with their items and refunds, and orders with their lines', async () => {
  const firstSale = (await itemsOf('/sales')).find(sale => sale.receiptNo === 1);
  assert.deepEqual(
    [firstSale.itemNames, firstSale.refunded],
    [['Paracetamol 500 mg', 'Amoxicilline 500 mg'], '4.80'],
  );
  const [{ lines }] = await itemsOf('/orders?status=in_review');
  assert.deepEqual(
    lines.map(({ name, qty, reviewStatus }) => `${qty} ${name}, ${reviewStatus}`),
    ['1 Amoxicilline 500 mg, pending', '2 Paracetamol 500 mg, not_needed'],
  );
});

test('what was never stocked is out, and what sells is suggested', async context => {
  const officer = await clientAs('procurement');
  assert.ok((await itemsOf('/stock-levels?show=out')).some(({ name }) => name === 'Zinc'));

  context.mock.method(Date, 'now', () => Date.parse('2027-01-08T12:00Z'));
  const [{ name, qty }] = (await officer.get('/suggested-orders?daysOfCover=10')).items;
  assert.deepEqual([name, qty], ['Amoxicilline', 17]);
});

test('a product is found despite a typo, and sells under the next receipt number', async () => {
  const [product] = await itemsOf('/products?q=amoxiciline 500 gm');
  assert.equal(product.name, 'Amoxicilline');
  const sale = await sell(await clientAs('pharmacist'), [units(product)], {
    prescriptionRef: 'RX-2',
  });
  assert.equal(sale.receiptNo, 3);
});
