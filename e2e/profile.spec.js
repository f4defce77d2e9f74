import { readFile } from 'node:fs/promises';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import {
  button,
  choose,
  dialog,
  fillIn,
  heading,
  openTab,
  pickDate,
  press,
  select,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a person edits their details, units, zone, pharmacy and language', async ({ openTablet }) => {
  const { tenant, branch } = await createPharmacy();
  const person = await createPerson();
  const page = await openTablet(person);
  await openTab(page, 'Account');
  await press(page, /^Maya Lindgren/);
  await fillIn(page, { Phone: '+44 20 7946 0000', Allergies: 'Penicillin' });
  await pickDate(page, 'Date of birth', '1961-04-12');
  await choose(page, 'Female');
  await press(page, 'Save');
  await expect(words(page, '12 Apr 1961')).toBeVisible();

  await press(page, /^Units/);
  await choose(page, 'mg/dL');
  await press(page, 'Save');
  await press(page, /^My pharmacy(?! records)/);
  await dialog(page).getByRole('searchbox').fill(tenant.name);
  await press(dialog(page), new RegExp(tenant.name));
  await press(page, /^Time zone/);
  await select(page, 'Time zone', 'Dakar');
  await press(page, 'Save');
  await press(page, /^Language/);
  await choose(page, 'Français');
  await press(page, 'Save');

  await expect(button(page, /^Fuseau horaire.*Dakar, Sénégal/)).toBeVisible();
  expect((await person.get('/me')).profile).toMatchObject({
    sex: 'female',
    allergies: 'Penicillin',
    glucoseUnit: 'mg/dL',
    homeBranchId: branch.id,
  });
});

test('a person downloads their data with the password, then deletes the account, which leaves nothing on the tablet', async ({
  openTablet,
}) => {
  const person = await createPerson();
  const page = await openTablet(person);
  await openTab(page, 'Account');
  await press(page, 'Download my data');
  await fillIn(page, { 'Your password': person.pin });
  await press(page, 'Download');
  await expect(words(page, 'That is not your password.')).toBeVisible();
  await fillIn(page, { 'Your password': person.password });
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download')]);
  expect(JSON.parse(await readFile(await download.path())).profile[0].id).toBe(person.profileId);

  await press(page, 'Delete my account and data');
  await fillIn(page, { 'Your password': 'not it' });
  await press(page, 'Delete my account');
  await expect(words(page, 'That is not your password.')).toBeVisible();
  await fillIn(page, { 'Your password': person.password });
  await press(page, 'Delete my account');

  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(person.profileId);
  expect((await person.profile.reload()).deletionRequestedAt).not.toBeNull();
});
