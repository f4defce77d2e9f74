import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setListed } from '../../src/features/pharmacy/directory/listing.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { listenAs } from '../support/sockets.js';
import { withServer } from '../support/withServer.js';

withServer();

const CHANGES = {
  'turns a program off': ({ admin }) => admin.patch('/tenant', { programsEnabled: ['bp'] }),
  'turns delivery on': ({ admin }) => admin.patch('/tenant', { deliveryEnabled: true }),
  'hides a branch': ({ admin, branch }) =>
    admin.patch(`/branches/${branch.id}`, { participating: false }),
  'is unlisted': ({ tenant }) => setListed(tenant.id, false),
  closes: ({ admin }) => admin.post('/tenant/closure', { password: admin.password }),
};

for (const [change, make] of Object.entries(CHANGES)) {
  test(`when a pharmacy ${change}, its own customers hear of it, and nobody else`, async () => {
    const pharmacy = await createPharmacy();
    const customer = await listenAs(await createPerson({ homeBranchId: pharmacy.branch.id }));
    const stranger = await listenAs(await createPerson());
    await make(pharmacy);

    assert.deepEqual(await customer.drain(), [
      { type: 'pharmacy.updated' },
      { type: 'me.updated' },
    ]);
    assert.deepEqual(await stranger.drain(), []);
  });
}
