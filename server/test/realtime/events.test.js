import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { inTransaction } from '../../src/db/connection.js';
import { publish } from '../../src/realtime/publish.js';
import { createBranch, createPerson, createPharmacy, createStaff } from '../support/people.js';
import { connectSocket, listenAs } from '../support/sockets.js';
import { withServer } from '../support/withServer.js';

withServer();

const EVENT = { type: 'order.updated', orderId: 'one', status: 'ready' };

test('an event reaches its customer and the branch’s staff of that module, and nobody else', async () => {
  const [pharmacy, rival, customer] = [
    await createPharmacy(),
    await createPharmacy(),
    await createPerson(),
  ];
  const elsewhere = await createStaff(
    { ...pharmacy, branch: await createBranch(pharmacy.tenant) },
    'cashier',
  );
  const told = await Promise.all([customer, pharmacy.cashier, pharmacy.admin].map(listenAs));
  const untold = await Promise.all(
    [await createPerson(), pharmacy.finance, elsewhere, rival.admin].map(listenAs),
  );

  await publish(EVENT, {
    profileIds: [customer.profileId],
    branchId: pharmacy.branch.id,
    modules: ['orders'],
  });

  assert.deepEqual(await Promise.all(told.map(listener => listener.drain())), [
    [EVENT],
    [EVENT],
    [EVENT],
  ]);
  assert.deepEqual(await Promise.all(untold.map(listener => listener.drain())), [[], [], [], []]);
});

test('an event from a transaction that fails is never sent', async () => {
  const person = await createPerson();
  const listener = await listenAs(person);

  await assert.rejects(
    inTransaction(() =>
      publish(EVENT, { profileIds: [person.profileId] }).then(() => assert.fail('undone')),
    ),
  );
  assert.deepEqual(await listener.drain(), []);
});

test('events stop at once for staff deactivated with a socket open', async () => {
  const { cashier, branch } = await createPharmacy();
  const listener = await listenAs(cashier);

  await cashier.membership.update({ active: false });
  await publish(EVENT, { branchId: branch.id, modules: ['orders'] });
  assert.deepEqual(await listener.drain(), []);
});

test('a socket with a bad token is closed as signed out', async () => {
  const [code] = await once(await connectSocket({ token: 'made-up' }), 'close');
  assert.equal(code, 4401);
});

test('a person’s eleventh socket is refused', async () => {
  const person = await createPerson();
  await Promise.all(Array.from({ length: 10 }, () => listenAs(person)));
  const [code, reason] = await once(await connectSocket(person), 'close');
  assert.deepEqual([code, String(reason)], [4429, 'At most 10 sockets per person']);
});
