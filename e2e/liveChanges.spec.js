import { openOrderThread, say } from '../server/test/support/messaging.js';
import { createBranch, createPerson, createPharmacy } from '../server/test/support/people.js';
import { button, openTab, press, words } from './support/actions.js';
import { muteLiveUpdates } from './support/faultyNetwork.js';
import { expect, test } from './support/fixtures.js';

const QUESTION = 'Can I take this with warfarin?';

const CHANGES = {
  role: async () => [{ role: 'inventory' }, /High Street · Inventory/],
  branch: async tenant => [
    { branchId: (await createBranch(tenant, { name: 'Quay' })).id },
    /Quay · Pharmacist/,
  ],
};

for (const [what, prepare] of Object.entries(CHANGES)) {
  test(`after a change of ${what}, the workspace starts afresh and says why`, async ({
    openTablet,
  }) => {
    const [pharmacy, customer] = [await createPharmacy(), await createPerson()];
    const { tenant, admin, pharmacist } = pharmacy;
    const [changes, newRole] = await prepare(tenant);
    await say(customer, await openOrderThread(customer, pharmacy), QUESTION);
    const page = await openTablet(pharmacist);
    await openTab(page, 'Messaging');
    await press(page, /Maya Lindgren/);
    await expect(button(page, 'Send')).toBeVisible();
    await expect(words(page, QUESTION)).toBeVisible();

    await admin.patch(`/memberships/${pharmacist.membershipId}`, changes);
    await expect(page.getByText(QUESTION)).toHaveCount(0);
    const notice = page.getByRole('status').filter({ hasText: 'Your role or branch has changed' });
    await expect(notice).toContainText(newRole);

    await openTab(page, 'Messaging');
    await press(notice, 'Close');
    await expect(notice).toHaveCount(0);
    await expect(page.getByText(QUESTION)).toHaveCount(0);
  });
}

test('a program that is turned off leaves a patient’s open app', async ({ openTablet }) => {
  const { admin, branch } = await createPharmacy();
  const page = await openTablet(await createPerson({ homeBranchId: branch.id }));
  await openTab(page, 'Health');
  await openTab(page, 'Programs');
  await expect(button(page, /^Join /)).toHaveCount(3);

  await admin.patch('/tenant', { programsEnabled: ['bp'] });
  await expect(button(page, /^Join /)).toHaveCount(1);
});

test('turning one program off leaves alone another that a colleague has just turned off', async ({
  openTablet,
}) => {
  const { admin, tenant } = await createPharmacy();
  const page = await openTablet(admin);
  await muteLiveUpdates(page);
  await openTab(page, 'Admin');
  const toggle = name => page.getByRole('switch', { name });
  await expect(toggle('Kidney protection')).toBeChecked();
  await page.waitForLoadState('networkidle');

  await admin.patch('/tenant', { programsEnabled: ['bp', 'workout'] });
  await toggle('Workout').click();
  await expect.poll(async () => (await tenant.reload()).programsEnabled).toEqual(['bp']);
  await expect(toggle('Kidney protection')).not.toBeChecked();
});
