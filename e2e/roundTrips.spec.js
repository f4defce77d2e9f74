import { openChecks } from '../server/test/support/checks.js';
import { dispense, drawOf } from '../server/test/support/prescriptions.js';
import { words } from './support/actions.js';
import { VIEWPORTS } from './support/chromium.js';
import { expect, test } from './support/fixtures.js';
import { callsOnceIdle, holdCalls, holdCallsOnDemand, releaseCalls } from './support/heldCalls.js';
import { demoLogin } from './support/openApp.js';

test.use({ seeded: true });

// Further pages load ahead of the scroll, and a picture has its place kept.
const NOT_WAITED_FOR = /[?&]cursor=|\/photo$|\/till-products/;

const menuItems = page => page.locator('[role=tab][aria-label]');
const skeletons = page => page.locator('[role=progressbar][aria-label=Loading]:visible');

const open = async item => {
  await item.evaluate(tab => tab.click());
  await expect(item).toHaveAttribute('aria-selected', 'true');
};

/** The calls that could be made only once those held so far were answered. A refresh is not among them. */
const secondWave = async page => {
  const first = await callsOnceIdle(page);
  await releaseCalls(page);
  const all = await callsOnceIdle(page);
  return all.filter(url => !first.includes(url) && !NOT_WAITED_FOR.test(url));
};

// An admin has every staff section, and a stock officer sees other parts of some.
const VISITS = [
  ['admin', 'landscape'],
  ['inventory', 'portrait'],
  ['patient', 'landscape'],
];

for (const [login, viewport] of VISITS) {
  test(`each section of the ${login} takes one round trip in ${viewport}, and a return to it none`, async ({
    openTablet,
  }) => {
    const page = await openTablet(await demoLogin(login), {
      onOverview: true,
      viewport: VIEWPORTS[viewport],
      prepare: tablet => tablet.addInitScript(holdCallsOnDemand),
    });
    await menuItems(page).first().waitFor();
    await callsOnceIdle(page);

    // The tablet now knows who is signed in, as it does on any start but the first.
    await page.addInitScript(() => (window.calls.isHolding = true));
    await page.reload();
    await menuItems(page).first().waitFor();
    expect.soft(await secondWave(page), 'The app’s start').toEqual([]);

    const items = await menuItems(page).all();
    for (const item of items) {
      await holdCalls(page);
      await open(item);
      expect.soft(await secondWave(page), await item.getAttribute('aria-label')).toEqual([]);
      await expect(skeletons(page)).toHaveCount(0);
    }

    await holdCalls(page);
    for (const item of items) {
      await open(item);
      await expect(skeletons(page)).toHaveCount(0);
    }
  });
}

test('ready orders, deliveries under way and recalls open in one round trip too', async ({
  openTablet,
}) => {
  const page = await openTablet(await demoLogin('admin'), {
    onOverview: true,
    prepare: tablet => tablet.addInitScript(holdCallsOnDemand),
  });

  for (const [section, name] of [
    [/^Orders/, /^Ready/],
    [/^Orders/, /^Out/],
    [/^Inventory/, /^Recalls/],
  ]) {
    await open(menuItems(page).and(page.getByLabel(section)));
    await callsOnceIdle(page);
    await holdCalls(page);
    await open(page.getByRole('tab', { name }));
    expect.soft(await secondWave(page), String(name)).toEqual([]);
  }
});

for (const viewport of ['landscape', 'portrait']) {
  test(`a ready order’s new alerts come with it in ${viewport}`, async ({ openTablet }) => {
    const { pharmacist, patient, stock, file } = await openChecks();
    await dispense(pharmacist, patient, [drawOf(await file(await stock('Amoxicillin')))]);
    await pharmacist.patch(`/patients/${patient.id}`, { allergies: ['Penicillin'] });
    const page = await openTablet(pharmacist, {
      onOverview: true,
      viewport: VIEWPORTS[viewport],
      prepare: tablet => tablet.addInitScript(holdCallsOnDemand),
    });
    await open(menuItems(page).and(page.getByLabel(/^Orders/)));
    await callsOnceIdle(page);
    const ready = page.getByRole('tab', { name: /^Ready/ });
    if (viewport === 'landscape') {
      await holdCalls(page);
      await open(ready);
    } else {
      await open(ready);
      await callsOnceIdle(page);
      await holdCalls(page);
      await page.getByRole('button', { name: /Amoxicillin/ }).click();
    }

    expect(await secondWave(page)).toEqual([]);
    await expect(words(page, /Penicillin/).first()).toBeVisible();
  });
}
