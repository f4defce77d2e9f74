import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { linesWithQuantity } from '../../src/sales/cart.js';
import { packsOf } from '../../src/sales/scannedPacks.js';
import { afterCheck, linesWithUnchecked, uncheckedIn } from '../../src/sales/uncheckedScans.js';

const zinc = { id: 'zinc', name: 'Zinc', price: '1.80', packSize: 10, sellLoose: true };
const recalled = { code: 'sales.packRecalled' };

const stocked = (sellable, sellableLoose = 0) => ({ ...zinc, sellable, sellableLoose });

const cartOf = (...packs) =>
  packs.reduce(
    (cart, pack, id) => ({ lines: linesWithUnchecked(cart, zinc, { id, pack }, '2027-01-10') }),
    { lines: [] },
  );

const checkFirst = (cart, answer) => afterCheck(cart, uncheckedIn(cart)[0], answer);

test('in whatever order the answers come, a line keeps its good packs up to the stock, and says why any went', () => {
  const scans = fc.array(fc.record({ isRecalled: fc.boolean(), delay: fc.nat() }), {
    minLength: 1,
  });
  const property = fc.property(scans, fc.nat(6), (packs, sellable) => {
    let cart = cartOf(...packs.map(({ isRecalled }) => ({ batchNo: isRecalled ? 'BAD' : 'A1' })));
    const told = new Set();
    for (const scan of uncheckedIn(cart).sort((a, b) => packs[a.id].delay - packs[b.id].delay)) {
      const verdict = packs[scan.id].isRecalled ? { refusal: recalled } : { pack: scan.pack };
      cart = afterCheck(cart, scan, { product: stocked(sellable), ...verdict });
      cart.refusals.forEach(({ code }) => told.add(code));
    }

    const good = packs.filter(pack => !pack.isRecalled).length;
    const qty = Math.min(good, sellable);
    assert.deepEqual(cart.lines.flatMap(packsOf), qty ? [{ batchNo: 'A1', qty }] : []);
    assert.equal(cart.lines[0]?.qty ?? 0, qty);
    assert.equal(told.has(recalled.code), good < packs.length);
    assert.equal(told.has('stock.short'), good > sellable);
  });
  fc.assert(property, { seed: 23 });
});

test('a pack whose printed date has passed is refused without the server', () => {
  assert.throws(() => cartOf({ expiry: '2027-01-09' }), { code: 'sales.packExpired' });
});

test('the server’s price and its reading of the lot take the place of the tablet’s', () => {
  const { lines, isRepriced } = checkFirst(cartOf({}), {
    product: { ...stocked(5), price: '2.00' },
    pack: { batchNo: 'K17' },
  });
  assert.deepEqual([lines[0].unitPrice, isRepriced], ['2.00', true]);
  assert.deepEqual(packsOf(lines[0]), [{ batchNo: 'K17', qty: 1 }]);
});

test('where only an open box is left, the pack becomes one loose unit', () => {
  const { lines, refusals } = checkFirst(cartOf(undefined), { product: stocked(0, 4) });
  assert.deepEqual([lines[0].qty, lines[0].looseQty, refusals], [0, 1, []]);
});

test('loose units go with the refused pack that was opened for them', () => {
  const lines = linesWithQuantity(cartOf({ batchNo: 'BAD' }), 'zinc', { qty: 0, looseQty: 4 });
  assert.deepEqual(checkFirst({ lines }, { product: stocked(5), refusal: recalled }).lines, []);
});

test('a line goes if its code is no longer that product’s, or the product is now controlled', () => {
  for (const product of [undefined, { id: 'iron' }, { ...stocked(5), controlled: true }]) {
    const { lines, refusals } = checkFirst(cartOf(undefined), { product });
    assert.deepEqual([lines, refusals[0].code], [[], 'sales.productChanged']);
  }
});

test('a quantity that was raised after a scan goes with its refused pack, and other scanned packs stay', () => {
  for (const raised of [{ qty: 5 }, { qty: 2, looseQty: 3 }]) {
    const lines = linesWithQuantity(cartOf({ batchNo: 'BAD' }, { batchNo: 'A1' }), 'zinc', raised);
    const [line] = checkFirst({ lines }, { product: stocked(9), refusal: recalled }).lines;
    assert.deepEqual([line.qty, line.looseQty, packsOf(line)], [1, 0, [{ batchNo: 'A1', qty: 1 }]]);
  }
});

test('a quantity that was raised after a good scan stays', () => {
  const lines = linesWithQuantity(cartOf({ batchNo: 'A1' }), 'zinc', { qty: 5 });
  const answer = { product: stocked(9), pack: { batchNo: 'A1' } };
  assert.equal(checkFirst({ lines }, answer).lines[0].qty, 5);
});

test('a pack is judged and noted though the tablet did not know that its product is kept by lot', () => {
  const product = stocked(5);
  assert.deepEqual(checkFirst(cartOf(undefined), { product, refusal: recalled }).lines, []);
  const { lines } = checkFirst(cartOf(undefined), { product, pack: { batchNo: 'A1' } });
  assert.deepEqual(packsOf(lines[0]), [{ batchNo: 'A1', qty: 1 }]);
});
