import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openBooks } from '../support/finance.js';
import { withServer } from '../support/withServer.js';

withServer();

test('today’s float leaves the expected cash of yesterday’s open day as it was', async () => {
  const { finance, day, expectedOn } = await openBooks({ takenYesterday: 20 });
  await finance.patch('/till', { openingFloat: '100' });

  const close = await finance.post('/day-closes', { date: day(-1), countedCash: '20' });
  assert.deepEqual([close.diff, await expectedOn(0)], ['0.00', '100.00']);
});

test('an open day’s float can be put right, and holds until the next one that was set', async () => {
  const { finance, day, expectedOn } = await openBooks({ takenYesterday: 20 });
  const setFloat = async (openingFloat, date) => {
    await finance.patch('/till', { openingFloat, date });
    return [await expectedOn(-1), await expectedOn(0)];
  };

  assert.deepEqual(await setFloat('500', day(-1)), ['520.00', '520.00']);
  assert.deepEqual(await setFloat('100'), ['520.00', '120.00']);
  assert.deepEqual(await setFloat('50', day(-1)), ['70.00', '120.00']);
});

test('a float that is set after the close is the next day’s, and a closed day takes none', async () => {
  const { finance, day } = await openBooks();
  await finance.post('/day-closes', { countedCash: '0' });
  const attempt = date => finance.attempt.patch('/till', { openingFloat: '80', date });

  await assertRefused(attempt(day(0)), 409, 'finance.alreadyClosed');
  await assertRefused(attempt(day(2)), 422, 'finance.futureDate');
  const { body } = await attempt();
  assert.deepEqual([body.date, body.expectedCash], [day(1), '80.00']);
});

test('a day before the branch existed takes neither a close nor a float', async () => {
  const { finance, day } = await openBooks();
  const body = { date: day(-1), countedCash: '0', openingFloat: '50' };

  await assertRefused(finance.attempt.post('/day-closes', body), 422, 'finance.beforeOpening');
  await assertRefused(finance.attempt.patch('/till', body), 422, 'finance.beforeOpening');
});
