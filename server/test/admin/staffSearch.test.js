import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPerson, createPharmacy, createStaff } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

test('staff are found by any part of their name or email, with signs taken as typed', async () => {
  const pharmacy = await createPharmacy();
  const fullName = 'Ke$1a O’Neil';
  await createStaff(
    pharmacy,
    'cashier',
    await createPerson({ fullName, email: 'k_o@example.test' }),
  );
  const namesFound = async q => {
    const { items } = await pharmacy.admin.get(`/memberships?${new URLSearchParams({ q })}`);
    return items.map(({ staffName }) => staffName);
  };

  for (const q of ['o’NEIL', 'k_o@', '_', '$1']) {
    assert.deepEqual(await namesFound(q), [fullName], q);
  }
  for (const q of ['%', '\\', "'"]) {
    assert.deepEqual(await namesFound(q), [], q);
  }
  assert.equal((await namesFound('')).length, 7);
});
