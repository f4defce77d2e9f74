import { createPharmacy } from '../server/test/support/people.js';
import {
  createSupplier,
  deliveryOf,
  draftPurchaseOrder,
  submitPurchaseOrder,
} from '../server/test/support/procurement.js';
import { createProduct } from '../server/test/support/products.js';
import { units } from '../server/test/support/sales.js';
import { button, dialog, field, fillIn, openTab, press, words } from './support/actions.js';
import { muteLiveUpdates } from './support/faultyNetwork.js';
import { expect, test } from './support/fixtures.js';

const CHANGED = 'This order has changed';

/** A tablet that shows a draft of 10 Iron and 5 Zinc, whose Iron a colleague can make 100. */
const openDraft = async openTablet => {
  const pharmacy = await createPharmacy();
  const iron = await createProduct(pharmacy, { name: 'Iron' });
  const zinc = await createProduct(pharmacy, { name: 'Zinc' });
  const { id } = await draftPurchaseOrder(pharmacy, [units(iron, 10), units(zinc, 5)]);
  const path = `/purchase-orders/${id}`;
  return {
    page: await openTablet(pharmacy.procurement),
    raiseIron: () => pharmacy.inventory.patch(path, { lines: [units(iron, 100), units(zinc, 5)] }),
    stored: () => pharmacy.inventory.get(path),
  };
};

test('saving a branch’s hours keeps the radius that was changed meanwhile', async ({
  openTablet,
}) => {
  const { admin, branch } = await createPharmacy();
  const page = await openTablet(admin);
  await openTab(page, 'Admin');
  await openTab(page, 'Branches');
  await press(page, 'Edit branch');
  await fillIn(page, { 'Opening hours': 'Daily 08:00–20:00' });
  await admin.patch(`/branches/${branch.id}`, { radiusM: 400 });
  await press(page, 'Save');

  await expect(field(page, 'Opening hours')).toBeHidden();
  expect(await admin.get(`/branches/${branch.id}`)).toMatchObject({
    hours: 'Daily 08:00–20:00',
    radiusM: 400,
  });
});

test('a colleague’s new supplier appears at once, and their edit outlasts ours', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const page = await openTablet(pharmacy.procurement);
  await openTab(page, 'Suppliers');
  await expect(words(page, 'No suppliers')).toBeVisible();
  const path = `/suppliers/${(await createSupplier(pharmacy)).id}`;
  await press(page, 'Edit');
  await fillIn(page, { Name: 'Southline' });
  await pharmacy.inventory.patch(path, { terms: '60 days' });
  await press(page, 'Save');

  await expect(button(page, /^Southline/)).toBeVisible();
  expect(await pharmacy.inventory.get(path)).toMatchObject({ terms: '60 days' });
});

test('a draft shown as 10 units is not submitted as the 100 that a colleague made it', async ({
  openTablet,
}) => {
  const { page, raiseIron, stored } = await openDraft(openTablet);
  await muteLiveUpdates(page);
  await openTab(page, 'Procurement');
  await expect(words(page, /^10 × /)).toBeVisible();
  await raiseIron();
  await press(page, 'Submit');

  await expect(words(page, CHANGED)).toBeVisible();
  await expect(words(page, /^100 × /)).toBeVisible();
  expect(await stored()).toMatchObject({ status: 'draft' });
  await press(page, 'Submit');
  await expect(button(page, 'Receive delivery')).toBeVisible();
});

test('an order that changes behind the question is not cancelled', async ({ openTablet }) => {
  const { page, raiseIron, stored } = await openDraft(openTablet);
  await openTab(page, 'Procurement');
  await press(page, 'Cancel order');
  await raiseIron();
  await expect(words(page, /^100 × /)).toBeVisible();
  await press(dialog(page), 'Cancel order');

  await expect(words(page, CHANGED)).toBeVisible();
  expect(await stored()).toMatchObject({ status: 'draft' });
});

test('two people edit one draft, and each one’s line is kept', async ({ openTablet }) => {
  const { page, raiseIron, stored } = await openDraft(openTablet);
  const line = name => page.getByRole('group', { name });
  await openTab(page, 'Procurement');
  await press(page, 'Edit');
  await fillIn(line('Zinc'), { Quantity: 7 });
  await fillIn(page, { Note: 'Before noon' });
  await raiseIron();
  await press(page, 'Save draft');
  await expect(words(page, CHANGED)).toBeVisible();

  await press(page, 'Show the changes');
  await expect(field(line('Iron'), 'Quantity')).toHaveValue('100');
  await press(page, 'Save draft');
  await expect(words(page, /^7 × /)).toBeVisible();
  expect(await stored()).toMatchObject({ note: 'Before noon', lines: [{ qty: 100 }, { qty: 7 }] });
});

test('a delivery that a colleague has just booked is not booked again unseen', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy);
  const { id } = await submitPurchaseOrder(pharmacy, [units(product, 20)]);
  const page = await openTablet(pharmacy.procurement);
  await openTab(page, 'Procurement');
  await press(page, 'Receive delivery');
  await fillIn(page, { Lot: 'D1', Expiry: '06/2099', Quantity: 8 });
  await pharmacy.inventory.post(`/purchase-orders/${id}/receipts`, deliveryOf([units(product, 8)]));
  await press(page, 'Book into stock');

  await expect(words(page, /booked while you were typing: 8 × Paracetamol/)).toBeVisible();
  await press(page, 'Mine is another delivery');
  await press(page, 'Book into stock');
  await expect(words(page, '16 of 20 received')).toBeVisible();
});
