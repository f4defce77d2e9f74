import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { queryRows, sql } from '../../src/db/query.js';
import buying from '../stock/trading/buying.js';
import keeping from '../stock/trading/keeping.js';
import { oneOf, someBatch, tryTo } from '../stock/trading/steps.js';
import { createPatient } from '../support/patients.js';
import { createPharmacy } from '../support/people.js';
import { drawOf, itemOf, prescribe } from '../support/prescriptions.js';
import { createSupplier } from '../support/procurement.js';
import { createBatch, createProduct } from '../support/products.js';
import { COLLECTOR, entriesOf, MORPHINE } from '../support/register.js';
import { refundOf, saleOf } from '../support/sales.js';
import { secondBranch } from '../support/stock.js';
import { MIDDAY_ZONE } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const FIRST_SEED = 20270110;
const SEEDS = Number(process.env.TRADING_SEEDS ?? 1);
const STEPS = 120;
const MOST_WAITING = 4;

const reason = 'A slip';

const correct = ({ pharmacist }, entry, units) =>
  tryTo(pharmacist, `/controlled-register/${entry.id}/corrections`, { units, reason });

const ACTIONS = {
  ...buying,
  transfer: keeping.transfer,
  stocktake: keeping.count,
  recall: keeping.recall,

  supply: async ({ shop, patient, product, count, dice, later }) => {
    const { pharmacist } = shop;
    const units = count * 5;
    const { items } = await prescribe(shop, patient, [itemOf(product, { units })]);
    const asked = { patientId: patient.id, lines: [drawOf(items[0])] };
    const order = await tryTo(pharmacist, '/dispensings', asked);
    const handover = order && saleOf(undefined, { orderId: order.id, ...COLLECTOR });
    const sale = handover && (await tryTo(pharmacist, '/sales', handover));
    const entry = (await entriesOf(pharmacist, product)).at(-1);
    if (sale) {
      const back = refundOf([{ productId: product.id, looseQty: 1 }]);
      later('put right', () =>
        dice % 2
          ? correct(shop, entry, units - 1)
          : tryTo(pharmacist, `/sales/${sale.id}/refunds`, back),
      );
    }
  },

  destroy: async step => {
    const { shop, count: units, later } = step;
    const batch = await someBatch(step);
    const destruction = { batchId: batch?.id, units, reason, witnessName: 'Inspector Reyes' };
    const entry =
      batch && (await tryTo(shop.pharmacist, '/controlled-register/destructions', destruction));
    if (entry) {
      later('put right', () => correct(shop, entry, units - 1));
    }
  },

  check: ({ shop, product, dice }) =>
    tryTo(shop.pharmacist, '/controlled-register/checks', {
      productId: product.id,
      countedUnits: dice % 300,
      putRight: dice % 3 ? { reason } : undefined,
    }),

  lift: async ({ admin, product, later }) => {
    await admin.patch(`/products/${product.id}`, { controlled: false });
    later('control again', () => admin.patch(`/products/${product.id}`, { controlled: true }));
  },
};

const anyStep = fc.record({
  action: fc.constantFrom('invoice', 'supply', 'supply', 'transfer', ...Object.keys(ACTIONS)),
  at: fc.nat(1),
  item: fc.nat(1),
  count: fc.integer({ min: 1, max: 9 }),
  quantity: fc.record({ qty: fc.integer({ min: 1, max: 3 }), looseQty: fc.nat(20) }),
  dice: fc.nat(999),
});

const findFaults = ({ id }) =>
  queryRows(sql`
    SELECT 'differs from stock' AS fault FROM stock_levels l JOIN products p ON p.id = product_id
    WHERE p.tenant_id = ${id} AND controlled AND
      coalesce((SELECT sum(qty * pack_size + loose_qty) FROM stock_batches WHERE (branch_id, product_id) = (l.branch_id, p.id)), 0) <>
      coalesce((SELECT balance FROM register_entries WHERE (branch_id, product_id) = (l.branch_id, p.id) ORDER BY number DESC LIMIT 1), 0)
    UNION ALL
    SELECT 'does not run on' FROM (
      SELECT balance = sum(units) OVER so_far AND number = count(*) OVER so_far AS runs_on FROM register_entries
      WINDOW so_far AS (PARTITION BY branch_id, product_id ORDER BY number)
    ) entries WHERE NOT runs_on`);

/** Each step races the follow-up of an earlier one. */
const trade = async seed => {
  const branch = { timeZone: MIDDAY_ZONE };
  const pharmacy = await createPharmacy({ branch });
  const shops = [pharmacy, await secondBranch(pharmacy, branch)];
  const suppliers = [await createSupplier(pharmacy), await createSupplier(pharmacy, 'Southline')];
  const products = [];
  for (const name of ['Morphine', 'Oxycodone']) {
    const product = await createProduct(pharmacy, { ...MORPHINE, name, sellLoose: true });
    await createBatch(pharmacy, product);
    await pharmacy.admin.patch(`/products/${product.id}`, { packSize: 30 });
    products.push(await product.reload());
  }
  const waiting = [];
  const market = {
    ...{ ...pharmacy, shops, suppliers, products },
    papers: new Map(),
    coins: count => Big(count).div(100),
    first: (name, preparation) => preparation(),
    later: (name, followUp) => waiting.push(followUp),
  };

  const steps = fc.sample(anyStep, { seed, numRuns: STEPS, unbiased: true });
  for (const [number, { action, at, item, ...drawn }] of steps.entries()) {
    const step = {
      ...{ ...market, ...drawn, number },
      id: randomUUID(),
      shop: shops[at],
      otherShop: shops[1 - at],
      supplier: oneOf(suppliers, drawn.dice),
      product: products[item],
      line: { productId: products[item].id, ...drawn.quantity },
      patient: action === 'supply' && (await createPatient(pharmacy)),
    };
    await Promise.all([ACTIONS[action](step), waiting.length > MOST_WAITING && waiting.shift()()]);
    assert.deepEqual(
      await findFaults(pharmacy.tenant),
      [],
      `Seed ${seed}, step ${number}: ${action}`,
    );
  }
};

test('through random trading and its corrections, the running balance is the stock on hand', async () => {
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed += 1) {
    await trade(seed);
  }
  const kinds = await queryRows(sql`SELECT DISTINCT kind FROM register_entries ORDER BY kind`);
  assert.equal(
    kinds.map(({ kind }) => kind).join(' '),
    'checked closed correction destroyed found missing opening pack_size received refunded sent_back supplied transfer_in transfer_out',
  );
});
