import { addMedicine } from '../server/test/support/medicines.js';
import { createPerson } from '../server/test/support/people.js';
import { words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('the screens draw accents, Greek, Cyrillic and currency signs in Lato', async ({
  openTablet,
}) => {
  const name = '50 μg β Şahin Dvořák Nguyễn Adébáyọ̀ Иванова ₵₦₹';
  const person = await createPerson();
  await addMedicine(person, { name, stockCount: 1 });
  const page = await openTablet(person);
  await words(page, name).evaluate(element => element.setAttribute('id', 'sample'));

  const devTools = await page.context().newCDPSession(page);
  const { root } = await devTools.send('DOM.getDocument');
  await devTools.send('CSS.enable');
  const sample = await devTools.send('DOM.querySelector', {
    nodeId: root.nodeId,
    selector: '#sample',
  });
  const { fonts } = await devTools.send('CSS.getPlatformFontsForNode', sample);
  expect(fonts.map(font => font.familyName)).toEqual(['Lato']);
});
