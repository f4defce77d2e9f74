import { randomUUID } from 'node:crypto';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { codeMailedTo } from '../server/test/support/waiting.js';
import { field, fillIn, heading, press, setSurroundings, words } from './support/actions.js';
import { holdAnswers } from './support/faultyNetwork.js';
import { expect, test } from './support/fixtures.js';

const signIn = async (page, { profile, password }) => {
  await fillIn(page, { Email: profile.email, Password: password });
  await press(page, 'Sign in');
};

const enterMailedCode = async (page, email) => {
  await fillIn(page, { Email: email });
  await press(page, 'Send code');
  await fillIn(page, { 'Six-digit code': await codeMailedTo(email) });
};

const todayTab = page => page.getByRole('tab', { name: 'Today' });

test('a new person signs up with an emailed code and stays signed in after a restart', async ({
  openTablet,
}) => {
  const page = await openTablet();
  await press(page, 'Create account');
  await enterMailedCode(page, `${randomUUID()}@example.test`);
  await press(page, 'Continue');
  await fillIn(page, { 'Full name': 'Ada Obi', Password: 'short' });
  await press(page, 'Get started');
  await expect(words(page, 'Use at least 8 characters.')).toBeVisible();

  await fillIn(page, { Password: randomUUID() });
  await press(page, 'Get started');
  await press(page, 'Skip');
  await expect(todayTab(page)).toBeVisible();
  await page.reload();
  await expect(todayTab(page)).toBeVisible();
});

test('a password reset signs the person in here and out elsewhere', async ({ openTablet }) => {
  const person = await createPerson();
  const [page, oldTablet] = [await openTablet(), await openTablet(person)];
  await press(page, 'Forgot password?');
  await enterMailedCode(page, person.profile.email);
  await fillIn(page, { 'New password': randomUUID() });
  await press(page, 'Set password');
  await expect(todayTab(page)).toBeVisible();

  await oldTablet.reload();
  await expect(heading(oldTablet, 'Sign in')).toBeVisible();
});

test('sign-in shows a refusal or that it is offline, and keeps what was typed', async ({
  openTablet,
}) => {
  const person = await createPerson();
  const page = await openTablet();
  await signIn(page, { ...person, password: 'not it' });
  await expect(words(page, 'That email and password don’t match.')).toBeVisible();

  await setSurroundings(page, { offline: true });
  await press(page, 'Sign in');
  await expect(words(page, 'Offline – try again')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(person.profile.email);
});

test('after signing in, the first section waits for no call about the account', async ({
  openTablet,
}) => {
  const page = await openTablet();
  await holdAnswers(page, /\/api\/me$/);
  await signIn(page, await createPerson());
  await expect(heading(page, 'Today')).toBeVisible();
});

test('someone whose account cannot be loaded can sign out, and choose a language before signing in', async ({
  openTablet,
}) => {
  const page = await openTablet(await createPerson(), { surroundings: { offline: true } });
  await expect(words(page, 'Offline – try again')).toBeVisible();
  await press(page, 'Sign out');
  await press(page, 'Français');
  await expect(field(page, 'Mot de passe')).toBeVisible();
});

test('check 11: a cashier’s rail shows neither Finance nor Admin', async ({ openTablet }) => {
  const { cashier } = await createPharmacy();
  const page = await openTablet();
  await signIn(page, cashier);
  await press(page, /High Street · Cashier/);

  const rail = page.locator('[role=tablist][aria-orientation=vertical]');
  await expect(rail.getByRole('tab')).toHaveText([/Overview/, /POS/, /Orders/, /Messaging/]);
});
