import { randomUUID } from 'node:crypto';
import { createPharmacy } from '../server/test/support/people.js';
import { testServer } from '../server/test/support/testServer.js';
import { fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('an address that takes no mail is pointed out, for a code and for an invite', async ({
  openTablet,
}) => {
  const email = `${randomUUID().slice(0, 8)}@example.test`;
  testServer.mailbox.refusals.set(email, '550 5.1.1 No such user');
  const { admin } = await createPharmacy();
  const [newcomer, office] = [await openTablet(), await openTablet(admin)];

  await press(newcomer, 'Create account');
  await fillIn(newcomer, { Email: email });
  await press(newcomer, 'Send code');
  await expect(words(newcomer, 'Mail to this address is refused.')).toBeVisible();

  await openTab(office, 'Admin');
  await openTab(office, 'Invites');
  await admin.post('/invites', { email, role: 'cashier' });
  await expect(words(office, 'Mail refused')).toBeVisible();
});
