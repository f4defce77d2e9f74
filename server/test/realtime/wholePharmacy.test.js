import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publish } from '../../src/realtime/publish.js';
import { createBranch, createPharmacy, createStaff } from '../support/people.js';
import { listenAs } from '../support/sockets.js';
import { withServer } from '../support/withServer.js';

withServer();

test('an event for a whole pharmacy reaches those who may read it once, at every branch', async () => {
  const [pharmacy, rival] = await Promise.all([createPharmacy(), createPharmacy()]);
  const { tenant, admin, procurement, cashier } = pharmacy;
  const branch = await createBranch(tenant, { name: 'Hillside' });
  const readers = [admin, procurement, await createStaff({ tenant, branch }, 'procurement')];
  const sockets = await Promise.all([...readers, cashier, rival.admin].map(who => listenAs(who)));
  const event = { type: 'supplier.updated' };

  await publish(event, { tenantId: tenant.id, modules: ['procurement'] });

  const heard = await Promise.all(sockets.map(socket => socket.drain()));
  assert.deepEqual(heard, [[event], [event], [event], [], []]);
});
