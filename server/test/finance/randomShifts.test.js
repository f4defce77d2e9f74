import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf, toMoney } from '@ambervial/domain/money';
import Big from 'big.js';
import fc from 'fast-check';
import { approvalBy, openCounter, refund, sell, units } from '../support/sales.js';
import {
  cancelCashMove,
  correctShift,
  countShift,
  moveCash,
  startShift,
} from '../support/shifts.js';
import { MIDDAY_ZONE } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const PRICES = { JPY: '137', USD: '1.37', KWD: '0.137' };

/** A day's trade, beside a model of where the cash lies: in an open shift's drawer, or set `aside`. */
const beginDay = async currency => {
  const price = PRICES[currency];
  const shop = await openCounter(
    { price },
    { currency, shiftsEnabled: true, branch: { timeZone: MIDDAY_ZONE } },
  );
  const { finance, product } = shop;
  const money = prices => toMoney(Big(price).times(prices), currency);
  const aside = { cash: 0 };
  const drawers = new Map();
  const diffs = new Map();
  const drawerOf = client => drawers.get(client) ?? aside;

  const start = async (client, size) => {
    const float = size * 3;
    const floatSource = size === 2 ? 'safe' : 'drawer';
    const { id } = await startShift(client, money(float * 10), { floatSource });
    await correctShift(client, { id }, 'openingFloat', money(float));
    // What is not lying aside comes from the safe.
    aside.cash = floatSource === 'safe' ? aside.cash : Math.max(aside.cash - float, 0);
    drawers.set(client, { id, cash: float });
  };
  const count = async (client, size) => {
    const drawer = drawerOf(client);
    const found = Math.max(drawer.cash + size - 2, 0);
    await countShift(client, drawer, money(found));
    diffs.set(drawer.id, money(found - drawer.cash));
    aside.cash += found;
    drawers.delete(client);
  };
  const inShift = act => (client, size) => (drawers.has(client) ? act : start)(client, size);
  const paying = act => async (client, size) => {
    if (drawerOf(client).cash >= size) {
      await act(client, drawerOf(client), money(size));
      drawerOf(client).cash -= size;
    }
  };

  const acts = {
    sell: async (client, size) => {
      await sell(client, [units(product, size)]);
      drawerOf(client).cash += size;
    },
    refund: async (client, size) => {
      const sale = await sell(client, [units(product, size)]);
      await refund(
        client,
        sale,
        [units(product)],
        client === shop.cashier && { approval: approvalBy(shop.admin) },
      );
      drawerOf(client).cash += size - 1;
    },
    spend: paying((client, { id }, amount) =>
      finance.post('/expenses', { category: 'other', amount, shiftId: id }),
    ),
    putIn: inShift(async (client, size) => {
      await moveCash(client, drawerOf(client), 'in', money(size));
      drawerOf(client).cash += size;
    }),
    takeOut: inShift(paying((client, drawer, amount) => moveCash(client, drawer, 'out', amount))),
    slip: inShift(async (client, size) => {
      const { cashMoves } = await moveCash(client, drawerOf(client), 'out', money(size));
      await cancelCashMove(client, cashMoves.at(-1));
    }),
    count: inShift(count),
  };
  return { shop, acts, drawers, diffs, cashInHand: () => money(aside.cash) };
};

const step = fc.record({
  act: fc.constantFrom('sell', 'refund', 'spend', 'putIn', 'takeOut', 'slip', 'count', 'count'),
  role: fc.constantFrom('cashier', 'pharmacist', 'admin'),
  size: fc.integer({ min: 1, max: 3 }),
});

for (const [index, currency] of Object.keys(PRICES).entries()) {
  test(`after a random day in ${currency}, the shifts’ differences add up to that of the close`, () =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 24, maxLength: 30 }), async steps => {
        const { shop, acts, drawers, diffs, cashInHand } = await beginDay(currency);
        for (const { act, role, size } of steps) {
          await acts[act](shop[role], size);
        }
        for (const client of [...drawers.keys()]) {
          await acts.count(client, 1);
        }

        const close = await shop.finance.post('/day-closes', { countedCash: cashInHand() });
        const total = toMoney(sumOf([...diffs.values()]), currency);
        assert.deepEqual(new Map(close.shifts.items.map(({ id, diff }) => [id, diff])), diffs);
        assert.deepEqual([close.shifts.diff, close.diff], [total, total]);
      }),
      { seed: 20270110 + index, numRuns: 2, endOnFailure: true },
    ));
}
