import { createPerson } from '../server/test/support/people.js';
import {
  button,
  choose,
  dialog,
  fillIn,
  openTab,
  press,
  select,
  setSurroundings,
  tapQuickly,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const DIARY = [
  'Date,BP,Pulse,Scales',
  '02/03/2021,190/121,70,180',
  '04/05/2024,128/82,64,',
  '05/05/2024,1280/82,,',
].join('\n');

test('someone brings a hand-kept diary, answers what it leaves open, sees it on the chart and undoes it', async ({
  openTablet,
}) => {
  const person = await createPerson();
  const page = await openTablet(person);
  await openTab(page, 'Health');
  await press(page, 'Bring my history');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose a file'),
  ]);
  await chooser.setFiles({ name: 'diary.csv', mimeType: 'text/csv', buffer: Buffer.from(DIARY) });

  await press(page, 'Change the columns');
  await select(page, 'Scales', 'Weight');
  await press(page, 'Preview');
  await choose(page, 'lb');
  await expect(button(page, 'Import')).toBeDisabled();
  await choose(page, 'Day first · 2 Mar 2021');
  await expect(words(page, '81.6 kg · 2 Mar 2021')).toBeVisible();
  await expect(words(page, 'Blood pressure “1280/82”')).toBeVisible();
  await tapQuickly(button(page, 'Import'));
  await expect(button(page, 'Undo the import of diary.csv')).toBeVisible();

  await press(page, 'Back');
  await choose(page, 'All time');
  await expect(page.getByRole('img', { name: /from 190\/121 to 128\/82/ })).toBeVisible();
  await expect(words(page, '4 May 2024 · Pulse 64 · Imported')).toBeVisible();
  await expect(words(page, 'Very high blood pressure')).toBeHidden();

  await press(page, 'Bring my history');
  await press(page, 'Undo the import of diary.csv');
  await press(dialog(page), 'Delete these readings');
  await expect(words(page, 'Your imports')).toBeHidden();
  expect((await person.get('/measurements')).items).toEqual([]);
});

test('a pulse and a note that are typed offline count at once, are sent later and can be corrected', async ({
  openTablet,
}) => {
  const person = await createPerson();
  const page = await openTablet(person);
  await openTab(page, 'Health');
  await expect(words(page, 'Add your first reading')).toBeVisible();
  await setSurroundings(page, { offline: true });
  await press(page, 'Add reading');
  await fillIn(dialog(page), {
    Systolic: '128',
    Diastolic: '82',
    'Pulse (optional)': '66',
    'Note (optional)': 'Left arm',
  });
  await press(page, 'Save');
  await expect(words(page, 'Average pulse')).toBeVisible();
  await expect(words(page, 'Left arm')).toBeVisible();

  await setSurroundings(page, { offline: false });
  await page.getByRole('button', { name: /^Edit 128\/82/ }).click();
  await fillIn(dialog(page), { 'Pulse (optional)': '' });
  await press(page, 'Save');
  await expect(words(page, 'Average pulse')).toBeHidden();
  expect((await person.get('/measurements')).items).toMatchObject([
    { pulse: null, note: 'Left arm' },
  ]);
});
