import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openAccount } from '../support/credit.js';
import { deliveryNear, readyOrder } from '../support/orders.js';
import { createPerson } from '../support/people.js';
import { openCounter, refund, units } from '../support/sales.js';
import {
  cancelCashMove,
  correctShift,
  countShift,
  moveCash,
  openShifts,
  startShift,
} from '../support/shifts.js';
import { withServer } from '../support/withServer.js';

withServer();

const statusesOf = async attempts =>
  (await Promise.all(attempts)).map(({ status }) => status).sort();

test('shifts are off until a pharmacy turns them on, and stay on while one is open', async () => {
  const { admin, cashier, finance } = await openCounter();
  await assertRefused(startShift(cashier.attempt), 409, 'shifts.turnedOff');
  assert.equal((await finance.get('/till')).shifts, undefined);

  await admin.patch('/tenant', { shiftsEnabled: true });
  const shift = await startShift(cashier);
  const off = { shiftsEnabled: false };
  await assertRefused(admin.attempt.patch('/tenant', off), 409, 'shifts.endBeforeTurningOff');

  await countShift(cashier, shift, '0');
  await admin.patch('/tenant', off);
  assert.equal((await finance.post('/day-closes', { countedCash: '0' })).shifts.items.length, 1);
});

test('a shift counts every cash flow of its drawer, and no other', async () => {
  const shop = await openShifts();
  const { admin, pharmacist, cashier, finance, product, take } = shop;
  await admin.patch('/tenant', { deliveryEnabled: true });
  const { id: supplierId } = await admin.post('/suppliers', { name: 'Northwind' });
  const order = await readyOrder(
    await createPerson(),
    shop,
    [units(product, 3)],
    deliveryNear(shop),
  );
  const shift = await startShift(pharmacist, '50');

  await refund(pharmacist, await take(pharmacist, 20), [units(product, 2)]);
  await take(pharmacist, 10, {
    payments: [
      { method: 'card', amount: '6' },
      { method: 'cash', amount: '5' },
    ],
  });
  await pharmacist.post(`/orders/${order.id}/dispatch`);
  await pharmacist.post(`/orders/${order.id}/deliver`, {
    payments: [{ method: 'cash', amount: '5' }],
  });
  await moveCash(pharmacist, shift, 'in', '15');
  await moveCash(pharmacist, shift, 'out', '30');
  await finance.post('/expenses', { category: 'supplies', amount: '4.50', shiftId: shift.id });
  await finance.post('/supplier-payments', { supplierId, amount: '8', shiftId: shift.id });
  await take(cashier, 7);
  await finance.post('/expenses', { category: 'other', amount: '1' });

  const { cash, expectedCash, diff } = await countShift(pharmacist, shift, '47');
  assert.deepEqual(cash, {
    taken: '27.00',
    refunded: '2.00',
    spent: '4.50',
    paidToSuppliers: '8.00',
    putIn: '15.00',
    takenOut: '30.00',
  });
  assert.deepEqual([expectedCash, diff], ['47.50', '-0.50']);
  assert.equal((await finance.get('/till')).shifts.cashOutside, '6.00');
});

test('a debt repaid in cash counts in the shift that took it, and the sale on account does not', async () => {
  const { cashier, patient, owe } = await openAccount({}, { shiftsEnabled: true });
  const shift = await startShift(cashier);
  await owe(40);
  await cashier.post('/patient-payments', { patientId: patient.id, amount: '25', method: 'cash' });

  assert.equal((await countShift(cashier, shift, '25')).diff, '0.00');
});

test('a payment comes from the payer’s own drawer unless it names none, and its cancellation follows it', async () => {
  const { admin } = await openShifts();
  const { id: supplierId } = await admin.post('/suppliers', { name: 'Northwind' });
  const shift = await startShift(admin, '50');
  for (const extra of [{}, { shiftId: null }, { fromDrawer: false }, { method: 'card' }]) {
    await admin.post('/expenses', { category: 'other', amount: '5', ...extra });
  }
  const payment = await admin.post('/supplier-payments', { supplierId, amount: '8' });
  await admin.post(`/supplier-payments/${payment.id}/cancel`, { reason: 'Never paid' });

  assert.equal((await countShift(admin, shift, '45')).diff, '0.00');
});

test('no reply or refusal gives away what an open shift should hold', async () => {
  const { cashier, finance, take } = await openShifts();
  const shift = await startShift(cashier, '50');
  await take(cashier, 23);

  const replies = [
    await cashier.get('/open-shift'),
    await cashier.get('/shifts'),
    await cashier.get(`/shifts/${shift.id}`),
    await finance.get(`/shifts/${shift.id}`),
    (await finance.get('/till')).shifts,
    await moveCash(cashier, shift, 'out', '500'),
  ];
  assert.doesNotMatch(JSON.stringify(replies), /"-?(23|73|427)\.00"/);
});

test('two tablets start one shift and count it once, and a repeat gets the same answer', async () => {
  const { cashier } = await openShifts();
  assert.deepEqual(
    await statusesOf(['10', '20'].map(float => startShift(cashier.attempt, float))),
    [201, 409],
  );

  const { shift } = await cashier.get('/open-shift');
  const id = randomUUID();
  const [first, repeat] = await Promise.all(
    [1, 2].map(() => countShift(cashier, shift, '9', { id })),
  );
  assert.deepEqual(repeat, first);
  await assertRefused(
    countShift(cashier.attempt, shift, first.expectedCash),
    409,
    'shifts.alreadyCounted',
  );
});

test('a count is refused if cash moved since the counting began', async () => {
  const { cashier, take } = await openShifts();
  const shift = await startShift(cashier);
  await take(cashier, 5);
  await assertRefused(
    countShift(cashier.attempt, shift, '0', { flowCount: shift.flowCount }),
    409,
    'shifts.cashMoved',
  );

  const { flowCount } = await cashier.get(`/shifts/${shift.id}`);
  await take(cashier, 3, { payments: [{ method: 'card', amount: '3' }] });
  assert.equal((await countShift(cashier, shift, '5', { flowCount })).diff, '0.00');
});

test('sales that race the count fall in the shift or outside it, and its figures then stand', async () => {
  const { cashier, finance, take } = await openShifts();
  const shift = await startShift(cashier);
  const sales = Array.from({ length: 12 }, () => take(cashier, 1));
  await Promise.race(sales);
  const counted = await countShift(cashier, shift, '0');
  await Promise.all(sales);

  const { shifts } = await finance.get('/till');
  assert.equal(shifts.items[0].expectedCash, counted.expectedCash);
  assert.equal(Number(counted.expectedCash) + Number(shifts.cashOutside), 12);
});

test('a cashier puts a slip right until the count, and Finance does after it', async () => {
  const { cashier, pharmacist, finance } = await openShifts();
  const shift = await startShift(cashier, '500');
  const [move] = (await moveCash(cashier, shift, 'out', '200')).cashMoves;
  await assertRefused(correctShift(pharmacist.attempt, shift, 'openingFloat', '50'), 404);
  await assertRefused(
    correctShift(finance.attempt, shift, 'countedCash', '50'),
    409,
    'shifts.notCounted',
  );
  await correctShift(cashier, shift, 'openingFloat', '50');
  assert.deepEqual(
    await statusesOf([cashier, finance].map(({ attempt }) => cancelCashMove(attempt, move))),
    [200, 409],
  );
  assert.equal((await countShift(cashier, shift, '3')).diff, '-47.00');

  await assertRefused(
    correctShift(cashier.attempt, shift, 'countedCash', '50'),
    409,
    'shifts.askFinance',
  );
  await assertRefused(moveCash(cashier.attempt, shift, 'out', '47'), 409, 'shifts.askFinance');
  await moveCash(finance, shift, 'out', '20');
  const { diff, corrections } = await correctShift(finance, shift, 'countedCash', '30');
  assert.deepEqual(
    [diff, ...corrections.map(each => each.formerAmount)],
    ['0.00', '500.00', '3.00'],
  );
  assert.equal((await finance.get('/till')).expectedCash, '30.00');
});

test('an amount finer than the currency is refused', async () => {
  const { cashier } = await openShifts();
  await assertRefused(startShift(cashier.attempt, '1.005'), 422);
  const shift = await startShift(cashier);
  await assertRefused(moveCash(cashier.attempt, shift, 'in', '1.005'), 422);
  await assertRefused(correctShift(cashier.attempt, shift, 'openingFloat', '1.005'), 422);
  await assertRefused(countShift(cashier.attempt, shift, '1.005'), 422);
});

test('each opening of the drawer is logged once, and one for a count stays on its shift', async () => {
  const { admin, cashier, pharmacist } = await openShifts();
  await cashier.post('/drawer-openings', {});
  const shift = await startShift(cashier);
  const opening = { id: randomUUID(), shiftId: shift.id };
  await Promise.all([1, 2].map(() => cashier.post('/drawer-openings', opening)));
  const ofAnother = { shiftId: shift.id };
  assert.equal((await pharmacist.attempt.post('/drawer-openings', ofAnother)).status, 404);

  const { drawerOpenings } = await countShift(admin, shift, '0');
  assert.deepEqual(
    drawerOpenings.map(({ staffName }) => staffName),
    [shift.staffName],
  );
  const { items } = await admin.get('/audit-logs?topic=finance');
  assert.deepEqual(
    items.map(({ action }) => action).filter(action => action.endsWith('drawerOpened')),
    ['shift.drawerOpened', 'till.drawerOpened'],
  );
});
