import { randomUUID } from 'node:crypto';
import { toMoney } from '@ambervial/domain/money';
import { priceSale } from '@ambervial/domain/sales/priceSale';
import { likelyNotes, owedAfter } from '@ambervial/domain/sales/settle';
import { termsOf } from '@ambervial/domain/sales/termsOf';
import { quantitiesByProduct } from '@ambervial/domain/stock/quantity';
import { DAY_MS, HOUR_MS, inZone } from '@ambervial/domain/time';
import Big from 'big.js';
import { refundSale } from '../../../server/src/features/sales/refunds/refundSale.js';
import { recordSale } from '../../../server/src/features/sales/till/recordSale.js';
import { moveStock } from '../../../server/src/features/stock/ledger/ledger.js';
import { lockStock } from '../../../server/src/features/stock/ledger/lockStock.js';
import { createRandom } from '../random.js';

const DAYS = 60;
const SALES_A_DAY = [9, 4, 3];
const BUSYNESS_BY_WEEKDAY = [1.2, 1, 1, 1, 1.2, 0.9, 0.5];
const SALES_PER_REFUND = 130;

const BEST_SELLERS = [
  'Paracetamol',
  'Ibuprofen',
  'Amlodipine',
  'Metformin',
  'Cetirizine',
  'Rehydration salts',
  'Omeprazole',
  'Vitamin D3',
  'Loratadine',
  'Saline nasal spray',
  'Zinc',
];
const METHODS = ['cash', 'card', 'mobile_money', 'cash', 'insurance', 'card', 'cash'];
const REFERENCE_PREFIXES = { card: 'AUTH', mobile_money: 'MM', insurance: 'CLM' };
const REFUND_REASONS = ['Bought the wrong strength', 'Damaged pack', 'Already had some at home'];

const random = createRandom(40);

const saleTimes = (branch, salesADay) =>
  Array.from({ length: DAYS + 1 }, (_, index) => {
    const day = inZone(Date.now(), branch.timeZone)
      .startOf('day')
      .minus({ days: DAYS - index });
    const closes = Math.min(day.set({ hour: 19 }), Date.now());
    const opens = Math.max(Math.min(day.set({ hour: 8 }), closes - HOUR_MS), day);
    const count =
      salesADay * BUSYNESS_BY_WEEKDAY[day.weekday - 1] * (0.75 + index / 300 + random.next() / 3);
    return Array.from({ length: Math.round(count) }, () => random.between(opens, closes)).sort();
  }).flat();

const fillBasket = (bestSellers, others, currency) => {
  const pickProduct = () =>
    random.next() < 0.6
      ? bestSellers[Math.floor(random.next() ** 1.6 * bestSellers.length)]
      : random.pick(others);
  return [...new Set(Array.from({ length: random.between(1, 4) }, pickProduct))].map(product => ({
    ...termsOf(product, currency),
    qty: random.pick([1, 1, 1, 2, 2, 3]),
    rxRequired: product.rxRequired,
  }));
};

/** An insurer pays four fifths, and the customer the rest in cash. */
const paymentsFor = (total, method, currency) => {
  if (method === 'cash') {
    return [{ method, amount: random.pick([total, ...likelyNotes(total, currency).slice(0, 2)]) }];
  }
  const payment = {
    method,
    amount: toMoney(Big(total).times(method === 'insurance' ? 0.8 : 1), currency),
    paymentRef: `${REFERENCE_PREFIXES[method]}-${random.between(100000, 999999)}`,
  };
  return [payment, { method: 'cash', amount: owedAfter(total, [payment]) }];
};

const trade = async ({ cashier, admin }, branch, salesADay, { products, productNamed }) => {
  const { currency } = admin.tenant;
  const stock = await lockStock(
    branch,
    products.map(product => product.id),
  );
  const batchOf = productId => stock.get(productId).batches[0];
  const stocked = products.filter(product => batchOf(product.id));
  const baskets = saleTimes(branch, salesADay).map(time => ({
    id: randomUUID(),
    at: new Date(time),
    lines: fillBasket(BEST_SELLERS.map(productNamed), stocked, currency),
    discountPercent: random.next() < 0.1 ? random.pick(['5', '10']) : null,
  }));

  // What will be sold arrives first, so that the shelves end as the products step left them.
  await moveStock(
    admin,
    [...quantitiesByProduct(baskets.flatMap(basket => basket.lines))].map(
      ([productId, { qty }]) => ({
        batchId: batchOf(productId).id,
        delta: qty,
      }),
    ),
    { reason: 'receive', at: new Date(Date.now() - (DAYS + 2) * DAY_MS) },
  );

  for (const [index, basket] of baskets.entries()) {
    const { id, at, lines } = basket;
    const moves = await moveStock(
      cashier,
      lines.map(({ productId, qty }) => ({ batchId: batchOf(productId).id, delta: -qty })),
      { reason: 'sale', refId: id, at },
    );
    const allocations = lines.map(({ productId, qty }) => {
      const { id: batchId, costPrice } = batchOf(productId);
      const { value } = moves.find(move => move.batchId === batchId);
      return { productId, batchId, costPrice, qty, value: Big(value).abs().toFixed() };
    });
    await recordSale(cashier, branch, {
      ...basket,
      allocations,
      payments: paymentsFor(
        priceSale(basket, currency).total,
        METHODS[index % METHODS.length],
        currency,
      ),
      prescriptionRef: lines.some(line => line.rxRequired)
        ? `RX-${random.between(10000, 99999)}`
        : null,
      verifiedLocation: true,
    });
    if ((baskets.length - index) % SALES_PER_REFUND === 4) {
      await refundSale(admin, id, {
        id: randomUUID(),
        lines: [{ productId: lines[0].productId, qty: 1 }],
        reason: random.pick(REFUND_REASONS),
        at: new Date(Math.min(Number(at) + HOUR_MS / 4, Date.now())),
      });
    }
  }
};

export default async world => {
  const { admin, cashier } = world.staff;
  for (const [index, branch] of world.harbour.branches.entries()) {
    const staff = { admin, cashier: branch.id === cashier.branchId ? cashier : admin };
    await trade(staff, branch, SALES_A_DAY[index], world);
  }
};
