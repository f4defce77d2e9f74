import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { fairQueue } from '../../src/fairQueue.js';

test("a caller's backlog is not ahead of another caller's work", async () => {
  const inTurn = fairQueue({ atOnce: 1 });
  const order = [];
  await Promise.all(
    ['chain', 'chain', 'chain', 'kiosk'].map(caller =>
      inTurn(caller, async () => {
        await nextTurn();
        order.push(caller);
      }),
    ),
  );
  assert.deepEqual(order, ['chain', 'kiosk', 'chain', 'chain']);
});

test('work that waits too long, or whose caller leaves, is refused and never runs', async () => {
  const inTurn = fairQueue({ atOnce: 1, waitMs: 20 });
  let failFirst;
  const ran = [];
  const running = inTurn('chain', () => new Promise((resolve, reject) => (failFirst = reject)));
  const leaving = new AbortController();
  const left = inTurn('kiosk', () => ran.push('left'), leaving.signal);
  const late = inTurn('chain', () => ran.push('late'));

  leaving.abort(new Error('left'));
  await assert.rejects(left, /left/);
  await assert.rejects(late, { status: 503, code: 'errors.busy' });
  failFirst(new Error('failed'));
  await assert.rejects(running, /failed/);
  await inTurn('chain', () => ran.push('next'));
  assert.deepEqual(ran, ['next']);
});

test('work that counts against a person and a pharmacy waits for both', async () => {
  const inTurn = fairQueue({ atOnce: 4 });
  const started = [];
  const start = (...callers) =>
    inTurn(callers, async () => {
      started.push(callers.join(' at '));
      await nextTurn();
    });

  await Promise.all([
    start('Ada', 'chain'),
    start('Ada', 'kiosk'),
    start('Ben', 'chain'),
    start('Cy', 'village'),
  ]);
  assert.deepEqual(started.slice(0, 2), ['Ada at chain', 'Cy at village']);
  assert.equal(started.length, 4);
});

test('each stuck caller takes half of the places that are left, and more once the others end', async () => {
  const inTurn = fairQueue({ atOnce: 15, perCaller: 8 });
  const running = { first: [], second: [], third: [] };
  for (const [caller, ends] of Object.entries(running)) {
    for (let sent = 0; sent < 10; sent += 1) {
      inTurn(caller, () => new Promise(resolve => ends.push(resolve)));
    }
    await nextTurn();
  }
  const counts = () => Object.values(running).map(ends => ends.length);
  assert.deepEqual(counts(), [8, 4, 2]);
  assert.equal(await inTurn('kiosk', () => 'sold'), 'sold');

  for (const ends of [
    running.first,
    running.first,
    running.second,
    running.second,
    running.second,
  ]) {
    ends.splice(0).forEach(end => end());
    await nextTurn();
  }
  running.third.shift()();
  await nextTurn();
  assert.deepEqual(counts(), [0, 0, 8]);
});
