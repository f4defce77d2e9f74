import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { untilHeldBack, visitorAs } from '../server/test/support/signingIn.js';
import { codeMailedTo, longCodeMailedTo } from '../server/test/support/waiting.js';
import { button, fillIn, heading, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const signIn = async (page, { profile, password }) => {
  await fillIn(page, { Email: profile.email, Password: password });
  await press(page, 'Sign in');
};

const colleagueOf = ({ profile }) => visitorAs(profile.email, { address: '127.0.0.1' });

test('a tablet where she has signed in takes her password after a colleague’s wrong ones', async ({
  openTablet,
}) => {
  const { cashier } = await createPharmacy();
  const page = await openTablet();
  await signIn(page, cashier);
  await press(page, 'Sign out');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await untilHeldBack(colleagueOf(cashier).tryWrongPassword);

  await signIn(page, cashier);
  await expect(button(page, /High Street · Cashier/)).toBeVisible();
});

test('on a new tablet, each refusal leads on to the long code, which signs her in', async ({
  openTablet,
}) => {
  const owner = await createPerson();
  const { email } = owner.profile;
  const colleague = colleagueOf(owner);
  await untilHeldBack(colleague.tryWrongPassword);
  await untilHeldBack(() => colleague.askForCode().then(colleague.tryWrongCode));

  const page = await openTablet();
  await signIn(page, owner);
  await expect(words(page, 'Sign in with an emailed code')).toBeVisible();
  await press(page, 'Email me a code');
  await press(page, 'Send code');
  await expect(words(page, 'The one in our latest email still works.')).toBeVisible();
  await expect(heading(page, 'Check your email')).toBeVisible();
  await expect(button(page, 'Use the long code')).toBeHidden();

  await fillIn(page, { 'Six-digit code': await codeMailedTo(email) });
  await press(page, 'Continue');
  await expect(words(page, 'Too many wrong codes were tried')).toBeVisible();
  await press(page, 'Use the long code');
  await fillIn(page, { 'Long code': await longCodeMailedTo(email) });
  await press(page, 'Continue');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
