import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { unitsOf } from '@ambervial/domain/stock/quantity';
import fc from 'fast-check';
import { AuditLog } from '../../src/db/models/index.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createSupplier } from '../support/procurement.js';
import { createProduct } from '../support/products.js';
import { secondBranch } from '../support/stock.js';
import { MIDDAY_ZONE } from '../support/time.js';
import { withServer } from '../support/withServer.js';
import buying from './trading/buying.js';
import { checkBalances, checkValue } from './trading/checkMoney.js';
import { checkStock } from './trading/checkStock.js';
import keeping from './trading/keeping.js';
import { watchValuations } from './trading/pastValuations.js';
import selling from './trading/selling.js';

withServer();

const FIRST_SEED = 20270107;
const SEEDS = Number(process.env.TRADING_SEEDS ?? 1);
const STEPS = 180;
const STEPS_A_DAY = 30;
const MOST_WAITING = 8;

const ACTIONS = { ...buying, ...selling, ...keeping };
const FOLLOW_UPS = [
  'delivery correction',
  'batch correction',
  'return cancelled',
  'payment cancelled',
  'refund',
  'loose refund',
  'handover',
  'failed delivery',
  'transfer received',
  'transfer short',
  'transfer cancelled',
  'lift',
  'open boxes written off',
];

const anyStep = fc.record({
  action: fc.constantFrom(
    'invoice',
    'sale',
    'sale',
    'pickup',
    'transfer',
    'return',
    ...Object.keys(ACTIONS),
  ),
  at: fc.nat(1),
  from: fc.nat(1),
  item: fc.constantFrom(0, 0, 1, 2),
  count: fc.integer({ min: 1, max: 9 }),
  packs: fc.nat(4),
  tablets: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 40 })),
  dice: fc.nat(999),
});

// Chance alone seldom takes a packed order's lot away while another is in stock.
const OPENING = [
  { action: 'opening stock', dice: 0 },
  { action: 'opening stock', dice: 1 },
  { action: 'pickup', dice: 0 },
  { action: 'recall', dice: 0 },
].map(step => ({ ...step, at: 0, from: 0, item: 1, count: 9, packs: 0 }));

const openMarket = async () => {
  const branch = { timeZone: MIDDAY_ZONE };
  const pharmacy = await createPharmacy({ deliveryEnabled: true, branch });
  return {
    ...pharmacy,
    shops: [pharmacy, await secondBranch(pharmacy, branch)],
    products: [
      await createProduct(pharmacy, { packSize: 28, sellLoose: true }),
      await createProduct(pharmacy, { name: 'Zinc' }),
      await createProduct(pharmacy, { name: 'Masks', tracking: 'count', sellLoose: true }),
    ],
    suppliers: [await createSupplier(pharmacy), await createSupplier(pharmacy, 'Southline')],
    customer: await createPerson(),
    papers: new Map(),
  };
};

const stepIn = (market, { at, from, item, packs, tablets, ...drawn }) => {
  const product = market.products[item];
  const looseQty = product.sellLoose ? tablets : 0;
  const quantity = { qty: looseQty > 0 ? packs % 2 : packs + 1, looseQty };
  return {
    ...market,
    ...drawn,
    id: randomUUID(),
    shop: market.shops[at],
    otherShop: market.shops[1 - at],
    supplier: market.suppliers[from],
    product,
    quantity,
    line: { productId: product.id, ...quantity },
  };
};

/** Checks the books after every step, and gives the names of the steps that were not refused. */
const trade = async seed => {
  const market = await openMarket();
  const endDay = watchValuations(market);
  const units = new Map(market.products.map(({ id }) => [id, 0]));
  const waiting = [];
  const succeeded = [];

  const run = async ({ product, number }, name, action) => {
    try {
      const change = await action();
      if (change) {
        succeeded.push(name);
        units.set(product.id, units.get(product.id) + unitsOf(change, product.packSize));
      }
      await Promise.all([checkStock(units), checkValue(market)]);
    } catch (cause) {
      throw new Error(`Seed ${seed}, step ${number}: ${name} of ${product.name}`, { cause });
    }
  };

  const steps = [...OPENING, ...fc.sample(anyStep, { seed, numRuns: STEPS, unbiased: true })];
  for (const [index, drawn] of steps.entries()) {
    const step = stepIn(market, { ...drawn, number: index + 1 });
    const later = (...followUp) => waiting.push([step, ...followUp]);
    const first = (...preparation) => run(step, ...preparation);
    await run(step, step.action, () => ACTIONS[step.action]({ ...step, first, later }));
    if (waiting.length > MOST_WAITING) {
      await run(...waiting.splice(step.dice % waiting.length, 1)[0]);
    }
    if (step.number % STEPS_A_DAY === 0) {
      await checkBalances(market);
      await endDay();
    }
  }
  return succeeded;
};

test('through random trading and its corrections, stock equals its moves, no value is lost, past valuations stay, and suppliers are owed what their papers say', async () => {
  const succeeded = [];
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed += 1) {
    succeeded.push(...(await trade(seed)));
  }
  assert.deepEqual(new Set(succeeded), new Set([...Object.keys(ACTIONS), ...FOLLOW_UPS]));
  assert.ok(await AuditLog.findOne({ where: { action: 'order.repacked' } }));
});
