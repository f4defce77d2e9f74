import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS } from '@ambervial/domain/time';
import { WRITE_KEPT_MS } from '@ambervial/domain/writes';
import { Write } from '../../src/db/models/index.js';
import jobs from '../../src/features/identity/writeOutcomes/jobs.js';
import { HEARTBEAT_MS } from '../../src/features/identity/writeOutcomes/recordWrite.js';
import { assertRefused } from '../support/client.js';
import { interruptAt } from '../support/interruptAt.js';
import { createPharmacy } from '../support/people.js';
import { createSupplier } from '../support/procurement.js';
import { eventually } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

/** A `sender` whose calls carry one write id, and the question after their `outcome`. */
const nameWrite = async () => {
  const pharmacy = await createPharmacy();
  const id = randomUUID();
  return {
    pharmacy,
    sender: pharmacy.admin.with({ headers: { 'X-Write-Id': id } }),
    outcome: (client = pharmacy.admin) => client.post(`/writes/${id}/outcome`),
    leaveAs: record => Write.update(record, { where: { id } }),
    suppliers: async () => (await pharmacy.admin.get('/suppliers')).items,
  };
};

test('a create that was saved is told with its id, and only to the session that sent it', async () => {
  const { pharmacy, sender, outcome } = await nameWrite();
  const { id } = await sender.post('/suppliers', { name: 'Northline' });

  assert.deepEqual(await outcome(pharmacy.finance), { outcome: 'not_saved', createdId: null });
  assert.deepEqual(await outcome(), { outcome: 'saved', createdId: id });
});

test('a refused write was not saved', async () => {
  const { sender, outcome } = await nameWrite();
  await assertRefused(sender.attempt.patch(`/suppliers/${randomUUID()}`, { name: 'X' }), 404);

  assert.equal((await outcome()).outcome, 'not_saved');
});

test('a write that was said to be unsaved is refused if it arrives after all', async () => {
  const { sender, outcome, suppliers } = await nameWrite();
  assert.equal((await outcome()).outcome, 'not_saved');

  const late = sender.attempt.post('/suppliers', { name: 'Northline' });
  await assertRefused(late, 409, 'errors.writeWithdrawn');
  assert.deepEqual(await suppliers(), []);
});

test('a write that is still running is pending', async () => {
  const { sender, outcome } = await nameWrite();
  await interruptAt(
    'suppliers',
    () => sender.post('/suppliers', { name: 'Northline' }),
    async () => assert.equal((await outcome()).outcome, 'pending'),
  );

  assert.equal((await outcome()).outcome, 'saved');
});

test('a long write stays pending for as long as its server works on it', async context => {
  const { sender, outcome, leaveAs } = await nameWrite();
  context.mock.timers.enable({ apis: ['setInterval'] });
  await interruptAt(
    'suppliers',
    () => sender.post('/suppliers', { name: 'Northline' }),
    async () => {
      await leaveAs({ startedAt: new Date(Date.now() - 4 * MINUTE_MS) });
      assert.equal((await outcome()).outcome, 'unknown');
      context.mock.timers.tick(HEARTBEAT_MS);
      await eventually(async () => (await outcome()).outcome === 'pending');
    },
  );

  assert.equal((await outcome()).outcome, 'saved');
});

test('a decision that the network delivers twice stays saved', async () => {
  const { pharmacy, sender, outcome } = await nameWrite();
  const path = `/stocktakes/${(await pharmacy.admin.post('/stocktakes')).id}/cancel`;
  await sender.post(path);
  await assertRefused(sender.attempt.post(path), 409);

  assert.equal((await outcome()).outcome, 'saved');
});

test('when a server dies before it replies, a create is found and a change is not guessed at', async () => {
  const died = { status: 'running', startedAt: new Date(Date.now() - MINUTE_MS) };
  const [create, change] = [await nameWrite(), await nameWrite()];
  await create.sender.post('/suppliers', { name: 'Northline' });
  await change.sender.patch(`/suppliers/${(await createSupplier(change.pharmacy)).id}`, {});
  await Promise.all([create.leaveAs(died), change.leaveAs(died)]);

  assert.equal((await create.outcome()).outcome, 'saved');
  assert.equal((await change.outcome()).outcome, 'unknown');
});

test('a create that failed in the server was saved only if its row was committed', async () => {
  const { sender, outcome, leaveAs } = await nameWrite();
  await sender.post('/suppliers', { name: 'Northline' });

  await leaveAs({ status: 'failed' });
  assert.equal((await outcome()).outcome, 'saved');
  await leaveAs({ createdId: randomUUID() });
  assert.deepEqual(await outcome(), { outcome: 'not_saved', createdId: null });
});

test('a write id that is no UUID is refused before anything is saved', async () => {
  const { pharmacy, suppliers } = await nameWrite();
  const sender = pharmacy.admin.with({ headers: { 'X-Write-Id': 'first' } });

  await assertRefused(sender.attempt.post('/suppliers', { name: 'Northline' }), 422);
  assert.deepEqual(await suppliers(), []);
});

test('only old writes are forgotten', async () => {
  const [old, recent] = [await nameWrite(), await nameWrite()];
  const ids = [];
  for (const { sender } of [old, recent]) {
    ids.push((await sender.post('/suppliers', { name: 'Northline' })).id);
  }
  await old.leaveAs({ startedAt: new Date(Date.now() - WRITE_KEPT_MS - MINUTE_MS) });
  await jobs[0].run();

  const kept = await Write.findAll({ where: { createdId: ids } });
  assert.deepEqual(
    kept.map(write => write.createdId),
    [ids[1]],
  );
});
