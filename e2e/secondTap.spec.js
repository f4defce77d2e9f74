import { createStockedProduct } from '../server/test/support/products.js';
import { openCounter } from '../server/test/support/sales.js';
import {
  button,
  choose,
  dialog,
  field,
  fillIn,
  openTab,
  tapQuickly,
  words,
} from './support/actions.js';
import { group, patientAtNoon, savedFor } from './support/doses.js';
import { expect, test } from './support/fixtures.js';
import { addToCart, cartLine, charge, tillSearch } from './support/till.js';

const OTHER_PRODUCTS = 'Aspirin Cetirizine Folate Iron Loperamide Senna Zinc'.split(' ');

const openTill = async openTablet => {
  const counter = await openCounter({ price: '10.00' });
  await Promise.all(OTHER_PRODUCTS.map(name => createStockedProduct(counter, { name })));
  const page = await openTablet(counter.cashier);
  await addToCart(page, 'Paracetamol');
  return { ...counter, page };
};

const quantityOf = (page, name) => field(page, new RegExp(`^Quantity of ${name}`));

test('Take, tapped twice, logs the dose and does not undo it', async ({ openTablet }) => {
  const patient = await patientAtNoon({});
  const page = await openTablet(patient);
  await openTab(page, 'Medicines');
  const dose = group(page, 'Amlodipine 5 mg, 11:30').filter({ visible: true });
  await tapQuickly(button(dose, 'Take'));

  await expect(words(dose, 'Taken')).toBeVisible();
  await expect.poll(() => savedFor(patient)).toEqual({ logs: ['taken'], stock: [19] });
});

test('a part payment or a note, tapped twice, does one thing', async ({ openTablet }) => {
  const { page, cashier } = await openTill(openTablet);
  await charge(page);
  await choose(dialog(page), 'Card');
  await fillIn(page, { Amount: 5 });
  await tapQuickly(button(page, 'Add payment'));
  await expect(field(page, 'Cash received')).toHaveValue('5.00');
  expect((await cashier.get('/sales')).items).toEqual([]);

  await tapQuickly(button(dialog(page), /^\$10\.00/));
  await expect(words(page, 'Sale complete')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(0);
});

test('quick taps on a product, on + and on − all count', async ({ openTablet }) => {
  const { page } = await openTill(openTablet);
  await tillSearch(page).fill('Zinc');
  await expect(button(page, /^Aspirin/)).toBeHidden();
  await tapQuickly(button(page, /^Zinc/), 5);
  await expect(quantityOf(page, 'Zinc')).toHaveValue('5');

  await tapQuickly(button(page, /^One more Zinc/), 3);
  await tapQuickly(button(page, /^One fewer Zinc/), 2);
  await expect(quantityOf(page, 'Zinc')).toHaveValue('6');
  await expect(page.getByRole('listitem')).toHaveCount(2);
});

test('taking a line out with two taps leaves the line that moves into its place', async ({
  openTablet,
}) => {
  const { page } = await openTill(openTablet);
  await addToCart(page, 'Zinc');
  await tapQuickly(button(page, /^One fewer /).first());
  await expect(cartLine(page, /Paracetamol|Zinc/)).toHaveCount(1);
});
