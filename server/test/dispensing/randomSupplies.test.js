import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unitsOf } from '@ambervial/domain/stock/quantity';
import fc from 'fast-check';
import { backdateSupply, handOver, openDispensary, reloadItem } from '../support/prescriptions.js';
import { loose, refund, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';
import { attemptSupply, correct, sellableOf } from './oneItem.js';

withServer();

const PACK_SIZE = 10;
const BOXES = 12;

const sumOf = bags => bags.reduce((sum, bag) => sum + bag.units, 0);

const suppliedIn = ({ waiting, collected }) => sumOf([...waiting, ...collected]);

const allowedIn = ({ item }) => item.units * (item.repeats + 1);

const freeIn = book => book.onShelf - sumOf(book.waiting);

// Each acts on the server, and on a `book` that is kept beside it.
const EVENTS = {
  dispense: async (shop, book, { amount }) => {
    const given = Math.min(amount, freeIn(book));
    const isAllowed = given > 0 && suppliedIn(book) + amount <= allowedIn(book);
    const { status, body: order } = await attemptSupply(shop, amount);
    assert.equal(status < 300, isAllowed, order.code);
    if (isAllowed) {
      await backdateSupply(order, 400);
      book.waiting.push({ order, units: given });
    }
  },
  cancel: async ({ cashier }, book) => {
    for (const { order } of book.waiting.splice(-1)) {
      await cashier.post(`/orders/${order.id}/cancel`, { reason: 'Not wanted' });
    }
  },
  collect: async ({ cashier }, book) => {
    for (const bag of book.waiting.splice(0, 1)) {
      book.collected.push({ ...bag, sale: await handOver(cashier, bag.order) });
      book.onShelf -= bag.units;
      await backdateSupply(bag.order, 400);
    }
  },
  refund: async ({ pharmacist, product }, book) => {
    const bag = book.collected.find(({ wasRefunded }) => !wasRefunded);
    if (bag) {
      const line = bag.sale.items[0].qty > 0 ? units(product) : loose(product, 1);
      await refund(pharmacist, bag.sale, [line]);
      Object.assign(bag, { wasRefunded: true, units: bag.units - unitsOf(line, PACK_SIZE) });
    }
  },
  correct: async (shop, book, { item }) => {
    await correct(shop, item);
    if (item.units !== book.item.units || allowedIn({ item }) < suppliedIn(book)) {
      book.waiting = [];
    }
    book.item = item;
  },
};

const items = fc.record({ units: fc.constantFrom(25, 30), repeats: fc.nat(4) });

const stories = fc.sample(
  fc.record({
    item: items,
    steps: fc.array(
      fc.record({
        event: fc.constantFrom('dispense', 'dispense', 'collect', ...Object.keys(EVENTS)),
        amount: fc.integer({ min: 1, max: 45 }),
        item: items,
      }),
      { minLength: 20, maxLength: 20 },
    ),
  }),
  { seed: 20270110, numRuns: 6, unbiased: true },
);

for (const [number, { item, steps }] of stories.entries()) {
  test(`story ${number + 1}: a dispensing never takes the supply past what is prescribed`, async () => {
    const shop = await openDispensary(item, { packSize: PACK_SIZE, qty: BOXES });
    const book = { item, waiting: [], collected: [], onShelf: PACK_SIZE * BOXES };

    for (const step of steps) {
      await EVENTS[step.event](shop, book, step);
      const { suppliedUnits, unitsLeft, owedUnits } = await reloadItem(
        shop,
        shop.patient,
        shop.item,
      );
      const [qty, looseQty] = await sellableOf(shop);

      assert.equal(suppliedUnits, suppliedIn(book));
      assert.equal(unitsLeft, Math.max(allowedIn(book) - suppliedUnits, 0));
      assert.ok(owedUnits <= unitsLeft);
      assert.equal(unitsOf({ qty, looseQty }, PACK_SIZE), freeIn(book));
    }
  });
}
