import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CashMove, Shift } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { pdfText } from '../support/pdfText.js';
import { sellAt } from '../support/sellAt.js';
import {
  cancelCashMove,
  correctShift,
  countShift,
  moveCash,
  openShifts,
  startShift,
} from '../support/shifts.js';
import { daysAgo } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a drawer that is handed on counts its float once, and the close and its PDF say whose shift was short', async () => {
  const { cashier, pharmacist, finance, take } = await openShifts();
  await finance.patch('/till', { openingFloat: '100' });
  const morning = await startShift(cashier, '100');
  await take(cashier, 30);
  await countShift(cashier, morning, '128');
  const afternoon = await startShift(pharmacist, '128');
  await take(pharmacist, 20);
  await moveCash(pharmacist, afternoon, 'out', '40');
  await countShift(pharmacist, afternoon, '108.50');

  const close = await finance.post('/day-closes', { countedCash: '108.25' });
  assert.deepEqual(
    [close.expectedCash, close.diff, close.shifts.diff],
    ['110.00', '-1.75', '-1.50'],
  );
  assert.deepEqual(
    close.shifts.items.map(({ id, diff }) => [id, diff]),
    [
      [morning.id, '-2.00'],
      [afternoon.id, '0.50'],
    ],
  );
  assert.match(
    await pdfText(await finance.get(`/day-closes/${close.id}?format=pdf`)),
    /Cash taken out\s−\$40\.00.*−\$2\.00.*\$0\.50.*in shifts\s−\$1\.50.*outside shifts\s−\$0\.25/s,
  );
});

test('floats beyond the branch’s own raise the expected cash, until that float covers them', async () => {
  const { cashier, pharmacist, finance, expectedOn } = await openShifts();
  await finance.patch('/till', { openingFloat: '100' });
  await startShift(cashier, '100');
  await startShift(pharmacist, '60');
  assert.equal(await expectedOn(0), '160.00');

  const { expectedCash, shifts } = await finance.patch('/till', { openingFloat: '160' });
  assert.deepEqual([expectedCash, shifts.furtherFloats], ['160.00', '0.00']);
});

test('floats that are fresh from the safe all count, and a wrong answer about one is put right', async () => {
  const { cashier, pharmacist, finance, take, expectedOn } = await openShifts();
  await finance.patch('/till', { openingFloat: '100' });
  const morning = await startShift(cashier, '100', { floatSource: 'safe' });
  await take(cashier, 30);
  await countShift(cashier, morning, '130');
  const afternoon = await startShift(pharmacist, '100');
  await countShift(pharmacist, afternoon, '100');
  assert.equal(await expectedOn(0), '130.00');

  const { corrections } = await finance.post(`/shifts/${afternoon.id}/corrections`, {
    figure: 'openingFloat',
    amount: '100',
    floatSource: 'safe',
    reason: 'Not handed on',
  });
  assert.equal(corrections[0].floatSource, 'safe');
  assert.equal((await finance.post('/day-closes', { countedCash: '230' })).diff, '0.00');
});

test('cash taken before a shift began, and found in its float, counts once', async () => {
  const { cashier, take, expectedOn } = await openShifts({ takenYesterday: 9 });
  await take(cashier, 6);
  await startShift(cashier, '15');

  assert.equal(await expectedOn(0), '15.00');
});

test('Finance counts a shift left open overnight by someone who has gone, and each day keeps its cash', async () => {
  const shop = await openShifts();
  const { admin, cashier, pharmacist, finance, take, day } = shop;
  const night = await startShift(cashier, '50');
  await Shift.update({ tillDate: day(-1), startedAt: daysAgo(1) }, { where: { id: night.id } });
  await sellAt(shop, daysAgo(1), shop.product, 10);
  await take(cashier, 4);
  await admin.patch(`/memberships/${cashier.membershipId}`, { active: false });

  const count = { date: day(-1), countedCash: '60' };
  await assertRefused(finance.attempt.post('/day-closes', count), 409, 'shifts.stillOpen');
  assert.equal((await countShift(finance, night, '64')).diff, '0.00');
  const { diff, shifts } = await finance.post('/day-closes', count);
  assert.deepEqual([diff, shifts.cashOfLaterDays], ['0.00', '4.00']);

  await startShift(pharmacist, '64');
  const today = await finance.get('/till');
  assert.deepEqual([today.expectedCash, today.shifts.cashOutside], ['64.00', '4.00']);
});

test('slips found after the close put the shift right, and change neither that close nor the next', async () => {
  const { cashier, finance, day } = await openShifts({ takenYesterday: 1 });
  const shift = await startShift(cashier, '50');
  const [move] = (await moveCash(cashier, shift, 'in', '20')).cashMoves;
  await countShift(cashier, shift, '4');
  await Shift.update({ tillDate: day(-1) }, { where: { id: shift.id } });
  await CashMove.update({ tillDate: day(-1) }, { where: { id: move.id } });
  const close = await finance.post('/day-closes', { date: day(-1), countedCash: '40' });

  const expense = { category: 'other', amount: '3', shiftId: shift.id };
  await assertRefused(finance.attempt.post('/expenses', expense), 422, 'shifts.ofAnotherDay');
  await finance.post('/expenses', { ...expense, date: day(-1) });
  await cancelCashMove(finance, move);
  await moveCash(finance, shift, 'out', '7');
  assert.equal((await correctShift(finance, shift, 'countedCash', '40')).diff, '0.00');

  assert.deepEqual(await finance.get(`/day-closes/${close.id}`), close);
  assert.equal((await finance.get('/till')).expectedCash, '0.00');
  const offeredOn = async days => (await finance.get(`/shifts?paidOn=${day(days)}`)).items.length;
  assert.deepEqual([await offeredOn(-1), await offeredOn(0)], [1, 0]);
});
