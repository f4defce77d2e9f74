import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ENTRY_KINDS } from '@ambervial/domain/books/accounts';
import { placesOf } from '@ambervial/domain/money';
import { unitsOf } from '@ambervial/domain/stock/quantity';
import Big from 'big.js';
import fc from 'fast-check';
import { AuditLog } from '../../src/db/models/index.js';
import { readJournal } from '../support/books.js';
import { createPatient } from '../support/patients.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createSupplier } from '../support/procurement.js';
import { createProduct } from '../support/products.js';
import { secondBranch } from '../support/stock.js';
import { MIDDAY_ZONE } from '../support/time.js';
import { withServer } from '../support/withServer.js';
import buying from './trading/buying.js';
import { checkBalances, checkInsurers, checkJournal, checkValue } from './trading/checkMoney.js';
import { checkStock } from './trading/checkStock.js';
import keeping from './trading/keeping.js';
import owing from './trading/owing.js';
import { watchPastDays } from './trading/pastDays.js';
import selling from './trading/selling.js';
import spending, { closeTills } from './trading/spending.js';

withServer();

const FIRST_SEED = 20270107;
const SEEDS = Number(process.env.TRADING_SEEDS ?? 1);
const STEPS = 80;
const STEPS_A_DAY = 30;
const MOST_WAITING = 8;

const PHARMACIES = [
  { currency: 'USD', cashRounding: '0.05' },
  { currency: 'JPY', cashRounding: '10', pricesIncludeTax: false },
  { currency: 'KWD' },
];

const ACTIONS = { ...buying, ...selling, ...keeping, ...owing, ...spending };
const FOLLOW_UPS = [
  'delivery correction',
  'batch correction',
  'return cancelled',
  'payment cancelled',
  'refund',
  'loose refund',
  'handover',
  'delivered',
  'failed delivery',
  'transfer received',
  'transfer short',
  'transfer cancelled',
  'lift',
  'open boxes written off',
  'refund after account',
  'refund after insurance',
  'answer corrected',
  'share moved',
  'share moved back',
  'repayment cancelled',
  'write-off cancelled',
  'remittance cancelled',
  'expense removed',
  'cash move cancelled',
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
// Then each shelf is stocked, and the steps that are often refused are each made once.
const OPENING = [
  { action: 'opening stock', dice: 0 },
  { action: 'opening stock', dice: 1 },
  { action: 'pickup', dice: 0 },
  { action: 'recall', dice: 0 },
  ...[1, 2, 3, 4, 5, 6].map(dice => ({ action: 'invoice', dice, at: dice % 2, item: dice % 3 })),
  ...Object.entries({
    damage: [1],
    return: [0, 3],
    dispatch: [0, 1],
    transfer: [0, 1, 2],
    'sale on account': [6],
    repayment: [1],
    'write-off': [1],
    'insured sale': [1, 2],
    'sale to the wrong insurer': [1, 3],
    remittance: [1],
  }).flatMap(([action, throws]) =>
    throws.map(dice => ({ action, dice, item: 0, count: dice + 1 })),
  ),
].map(step => ({ at: 0, from: 0, item: 1, count: 9, packs: 0, tablets: 0, ...step }));

const openMarket = async settings => {
  const branch = { timeZone: MIDDAY_ZONE };
  const pharmacy = await createPharmacy({
    ...settings,
    deliveryEnabled: true,
    shiftsEnabled: true,
    branch,
  });
  const { currency } = settings;
  const coins = count => Big(count).div(10 ** placesOf(currency));
  const list = details => createProduct(pharmacy, { ...details, price: coins(243).toFixed() });
  return {
    ...pharmacy,
    currency,
    coins,
    shops: [pharmacy, await secondBranch(pharmacy, branch)],
    products: [
      await list({ packSize: 28, sellLoose: true, taxRate: '8.875' }),
      await list({ name: 'Zinc', taxRate: '20' }),
      await list({ name: 'Masks', tracking: 'count', sellLoose: true }),
    ],
    suppliers: [await createSupplier(pharmacy), await createSupplier(pharmacy, 'Southline')],
    customer: await createPerson(),
    patient: await createPatient(pharmacy, { creditLimit: '1000' }),
    insurer: await pharmacy.finance.post('/insurers', { name: 'Casco Mutual' }),
    otherInsurer: await pharmacy.finance.post('/insurers', { name: 'Pine State' }),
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

/** Checks the stock after every step and the books every day. Gives the names of the steps that were not refused. */
const trade = async (market, seed) => {
  const endDay = watchPastDays(market);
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
      // Every other day is left open, as a busy shop does.
      if (step.number % (2 * STEPS_A_DAY) === 0) {
        await closeTills(market);
      }
      await Promise.all([checkBalances(market), checkInsurers(market), checkJournal(market)]);
      await endDay();
    }
  }
  while (waiting.length > 0) {
    await run(...waiting.shift());
  }
  await Promise.all([checkBalances(market), checkInsurers(market), checkJournal(market)]);
  await endDay();
  return succeeded;
};

test('through random trading and its corrections in three currencies, stock equals its moves, no value is lost, the journal agrees with every balance and report, and past days stay', async () => {
  const [succeeded, booked] = [[], []];
  for (let round = 0; round < SEEDS * PHARMACIES.length; round += 1) {
    const market = await openMarket(PHARMACIES[round % PHARMACIES.length]);
    succeeded.push(...(await trade(market, FIRST_SEED + round)));
    booked.push(...(await readJournal(market.admin)));
  }
  assert.deepEqual(new Set(succeeded), new Set([...Object.keys(ACTIONS), ...FOLLOW_UPS]));
  // An expense is seldom removed a day later, so that has a test of its own.
  const kinds = new Set([...booked.map(line => line.kind), 'expense_removed']);
  assert.deepEqual(kinds, new Set(ENTRY_KINDS));
  assert.ok(booked.some(line => line.account === 'rounding'));
  assert.ok(await AuditLog.findOne({ where: { action: 'order.repacked' } }));
});
