import { randomUUID } from 'node:crypto';
import { Profile } from '../server/src/db/models/index.js';
import { valuesOf } from '../server/test/support/health.js';
import { addMedicine } from '../server/test/support/medicines.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { openCounter } from '../server/test/support/sales.js';
import {
  button,
  choose,
  dialog,
  field,
  fillIn,
  getSurroundings,
  heading,
  press,
  setSurroundings,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { leaveIdle } from './support/lock.js';
import { addToCart, cartLine, charge, tillSearch } from './support/till.js';

const names = page =>
  page.getByRole('radiogroup', { name: 'Who is using the tablet?' }).getByRole('radio');
const statusOf = async client => (await client.attempt.get('/me')).status;
const storedOn = page => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** Gives the lock that is on top, which is a dialog's if one is open. */
const lock = async page => {
  const scope = (await dialog(page).isVisible()) ? dialog(page) : page;
  await leaveIdle(page);
  await expect(heading(scope, 'Locked')).toBeVisible();
  return scope;
};

const unlockAs = async (scope, { profile, pin }, secret = { PIN: pin }) => {
  await choose(scope, profile.fullName);
  await fillIn(scope, secret);
  await press(scope, 'Unlock');
};

const signInFromLock = async (page, { profile, password }) => {
  await lock(page);
  await press(page, 'Sign in as someone else');
  await press(dialog(page), 'Continue');
  await fillIn(page, { Email: profile.email, Password: password });
  await press(page, 'Sign in');
};

/** A tablet with a sale in the cashier's cart, which the pharmacist has since signed in on. */
const openSharedTill = async openTablet => {
  const counter = await openCounter();
  const page = await openTablet(counter.cashier);
  await addToCart(page, 'Paracetamol');
  await signInFromLock(page, counter.pharmacist);
  await expect(heading(page, 'Choose a workspace')).toBeVisible();
  return { ...counter, page };
};

test('each colleague’s secret opens their own pharmacy and cart, also after a restart', async ({
  openTablet,
}) => {
  const { cashier } = await openCounter();
  const { cashier: locum } = await createPharmacy();
  await Profile.update({ pinHash: null }, { where: { id: locum.profileId } });
  await locum.profile.update({ fullName: 'Lena Locum' });
  const sockets = new Set();
  const page = await openTablet(cashier, {
    prepare: tablet =>
      tablet.on('websocket', socket => {
        sockets.add(socket);
        socket.on('close', () => sockets.delete(socket));
      }),
  });
  await addToCart(page, 'Paracetamol');
  await signInFromLock(page, locum);
  await press(page, /Cashier/);
  await expect(tillSearch(page)).toBeVisible();
  await expect(page.getByText('Paracetamol')).toHaveCount(0);
  await expect.poll(() => sockets.size).toBe(1);

  await lock(page);
  await page.reload();
  await expect(names(page)).toHaveCount(2);
  await setSurroundings(page, { offline: true });
  await unlockAs(page, cashier);
  await expect(words(page, 'Offline – try again')).toBeVisible();
  await setSurroundings(page, { offline: false });
  await press(page, 'Unlock');
  await expect(cartLine(page, 'Paracetamol')).toBeVisible();

  await press(page, 'Lock');
  await unlockAs(page, locum, { Password: locum.password });
  await expect(heading(page, 'Locked')).toBeHidden();
  await expect(tillSearch(page)).toBeVisible();
  await expect(page.getByText('Paracetamol')).toHaveCount(0);
});

test('wrong PINs count against the name they were typed for, and nobody else', async ({
  openTablet,
}) => {
  const { page, cashier, pharmacist } = await openSharedTill(openTablet);
  await pharmacist.put('/me/pin', { pin: '8305', password: pharmacist.password });
  await lock(page);
  for (const [pin, status] of [...Array(5).fill(['8305', 422]), [cashier.pin, 429]]) {
    const answer = page.waitForResponse('**/me/unlock');
    await unlockAs(page, cashier, { PIN: pin });
    expect((await answer).status()).toBe(status);
    await expect(button(page, 'Unlock')).toHaveAttribute('aria-busy', 'false');
  }
  await unlockAs(page, pharmacist, { PIN: '8305' });
  await expect(heading(page, 'Choose a workspace')).toBeVisible();
});

test('a sale answered after the switch shows to nobody else, and is sold once', async ({
  openTablet,
}) => {
  const { page, cashier, pharmacist } = await openSharedTill(openTablet);
  await unlockAs(await lock(page), cashier);
  await charge(page);
  const sent = new Promise(resolve => page.route('**/api/sales', resolve, { times: 1 }));
  await choose(dialog(page), 'Cash');
  await press(page, 'Complete sale');
  const route = await sent;

  await unlockAs(await lock(page), pharmacist);
  await expect(heading(page, 'Choose a workspace')).toBeVisible();
  await Promise.all([page.waitForResponse('**/api/sales'), route.continue()]);
  await lock(page);
  await expect(page.getByText('Receipt 1')).toHaveCount(0);

  await unlockAs(page, cashier);
  await press(page, 'Try again');
  await expect(words(page, 'Receipt 1 · $2.40')).toBeVisible();
  expect((await cashier.get('/sales')).items).toHaveLength(1);
});

const ENDINGS = {
  'is deactivated': ({ admin, cashier }) =>
    admin.patch(`/memberships/${cashier.membershipId}`, { active: false }),
  'is signed out from elsewhere': ({ cashier }) => cashier.post('/auth/sign-out'),
};
for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`a colleague who ${ending} leaves the lock`, async ({ openTablet }) => {
    const { page, ...counter } = await openSharedTill(openTablet);
    await lock(page);
    await choose(page, counter.cashier.profile.fullName);
    await expect(field(page, 'PIN')).toBeFocused();
    await end(counter);
    await page.reload();

    await expect(heading(page, 'Locked')).toBeVisible();
    await expect(names(page)).toHaveCount(0);
    await expect.poll(() => storedOn(page)).not.toContain(counter.cashier.token);
    expect(await statusOf(counter.cashier)).toBe(401);
  });
}

test('a customer’s space locks while colleagues wait, and each person is signed out alone', async ({
  openTablet,
}) => {
  const { page, cashier, pharmacist } = await openSharedTill(openTablet);
  await signInFromLock(page, await createPerson());
  await expect(words(page, 'Nothing needs attention')).toBeVisible();
  await lock(page);
  await press(page, 'Sign out');
  await expect(words(page, 'Tap your name to carry on.')).toBeVisible();

  await choose(page, pharmacist.profile.fullName);
  await press(page, 'Sign out');
  await expect(names(page)).toHaveCount(1);
  expect(await storedOn(page)).not.toContain(pharmacist.profileId);
  await expect.poll(async () => (await pharmacist.get('/me/sessions')).items).toHaveLength(1);

  await page.reload();
  await unlockAs(page, cashier);
  await expect(cartLine(page, 'Paracetamol')).toBeVisible();
});

test('a colleague who signs in afresh keeps their cart, and loses the earlier session', async ({
  openTablet,
}) => {
  const { page, cashier } = await openSharedTill(openTablet);
  await signInFromLock(page, cashier);
  await expect(cartLine(page, 'Paracetamol')).toBeVisible();
  await expect.poll(() => statusOf(cashier)).toBe(401);
  await lock(page);
  await expect(names(page)).toHaveCount(2);
});

const storing = entries => ({
  prepare: tablet =>
    tablet.addInitScript(
      given => given.forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value))),
      Object.entries(entries),
    ),
});

test('reminders name no medicine while their owner waits on the lock', async ({ openTablet }) => {
  const { cashier, pharmacist } = await createPharmacy();
  await addMedicine(cashier);
  const page = await openTablet(
    cashier,
    storing({ [`accounts/${cashier.profileId}/state/reminders`]: { showsNames: 'true' } }),
  );
  const reminders = async () => JSON.stringify((await getSurroundings(page)).reminders ?? []);
  await expect.poll(reminders).toContain('Amlodipine');

  await signInFromLock(page, pharmacist);
  await expect(heading(page, 'Choose a workspace')).toBeVisible();
  await expect.poll(reminders).not.toContain('Amlodipine');
  expect(await reminders()).toContain(cashier.profileId);

  await unlockAs(await lock(page), cashier);
  await expect.poll(reminders).toContain('Amlodipine');
});

test('a locked till as 0.2.0 stored it opens with its session, queue and cart, and can be shared', async ({
  openTablet,
}) => {
  const { cashier, pharmacist, branch, product } = await openCounter();
  const { token, profileId } = cashier;
  const { sessionId } = await cashier.get('/me');
  const line = {
    productId: product.id,
    qty: 2,
    name: 'Paracetamol 500 mg',
    unitPrice: '2.40',
    taxRate: '0',
    sellable: 50,
  };
  const carts = [{ id: randomUUID(), branchId: branch.id, startedAt: Date.now(), lines: [line] }];
  const reading = {
    id: randomUUID(),
    type: 'weight',
    value1: 70,
    takenAt: new Date().toISOString(),
  };
  const key = `000000000001-${randomUUID()}`;
  const page = await openTablet(
    cashier,
    storing({
      keystore: { token, profileId },
      [`accounts/${profileId}/state/till`]: { carts: JSON.stringify(carts) },
      [`accounts/${profileId}/state/idleLock`]: {
        sessionId: JSON.stringify(sessionId),
        activeAt: String(Date.now()),
        isLocked: 'true',
      },
      [`accounts/${profileId}/queue/${key}`]: {
        ...{ key, position: 1, version: 1, kind: 'reading', tags: ['measurement'] },
        request: { url: '/measurements', method: 'POST', body: reading },
      },
    }),
  );
  await expect(heading(page, 'Locked')).toBeVisible();
  await expect(names(page)).toHaveCount(0);
  await expect.poll(() => valuesOf(cashier, 'weight')).toEqual([70]);

  await signInFromLock(page, pharmacist);
  await expect(heading(page, 'Choose a workspace')).toBeVisible();
  await unlockAs(await lock(page), cashier);
  await expect(button(page, 'Charge $4.80')).toBeVisible();
});
