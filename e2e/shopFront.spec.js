import { openShop } from '../server/test/orders/openShop.js';
import { addMedicine } from '../server/test/support/medicines.js';
import { createLinkedPatient } from '../server/test/support/patients.js';
import { packPhoto } from '../server/test/support/productPhotos.js';
import { createStockedProduct } from '../server/test/support/products.js';
import { sell, units } from '../server/test/support/sales.js';
import {
  button,
  choose,
  field,
  fillIn,
  heading,
  openTab,
  press,
  tapQuickly,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { item } from './support/shopping.js';

const ownShop = async () => {
  const shop = await openShop();
  await shop.customer.profile.update({ homeBranchId: shop.branch.id });
  return shop;
};

const expectShelf = (page, names) =>
  expect
    .poll(() =>
      button(page, /^Add .+ to cart$/).evaluateAll(all =>
        all.map(add => add.ariaLabel.split(' ')[1]),
      ),
    )
    .toEqual(names);

const choosePhoto = async (page, buffer) => {
  const [library] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose photo'),
  ]);
  await library.setFiles({ name: 'pack.jpg', mimeType: 'image/jpeg', buffer });
};

test('the shop opens in one round trip on the person’s medicines and purchases, and every tap on + counts', async ({
  openTablet,
}) => {
  const shop = await ownShop();
  const zinc = await createStockedProduct(shop, { name: 'Zinc' });
  await createStockedProduct(shop, { name: 'Aciclovir', category: 'Infections', rxRequired: true });
  const { id: patientId } = await createLinkedPatient(shop, shop.customer);
  await sell(shop.pharmacist, [units(zinc)], { patientId });
  await sell(shop.cashier, [units(shop.plain, 2)]);
  await addMedicine(shop.customer, { name: 'Amlodipine', strength: '5 mg', productId: shop.rx.id });
  const page = await openTablet(shop.customer);
  await expect(words(page, 'Amlodipine')).toBeVisible();

  // Only what is asked before the first answer is ever answered.
  const held = [];
  await page.route('**/api/**', route => held.push(route));
  await openTab(page, 'Pharmacy');
  await expect.poll(() => held.map(route => route.request().url()).join()).toContain('/refills');
  await Promise.all(held.splice(0).map(route => route.fallback()));
  await expectShelf(page, ['Zinc', 'Paracetamol']);
  await expect(item(page, 'Zinc')).toContainText('Bought before');
  await expect(button(page, 'Refill Amlodipine 5 mg')).toBeVisible();
  await page.unroute('**/api/**');

  await tapQuickly(button(page, 'Add Zinc 500 mg to cart'), 3);
  await expect(field(page, 'Quantity of Zinc 500 mg')).toHaveValue('3');
  await tapQuickly(button(page, 'Refill Amlodipine 5 mg'));
  await expect(field(page, 'Quantity of Amlodipine 5 mg')).toHaveValue('1');

  await choose(page, 'Buy again');
  await expectShelf(page, ['Zinc']);
  await choose(page, 'Infections');
  await expectShelf(page, ['Aciclovir']);
  await fillIn(page, { 'Search by brand or generic name': 'amlo' });
  await expectShelf(page, ['Amlodipine']);
});

test('a product’s photo is put right after a refusal, shown in the shop, replaced and removed', async ({
  openTablet,
}) => {
  const { inventory, customer } = await ownShop();
  const [office, home] = [await openTablet(inventory), await openTablet(customer)];
  const photos = home.locator('img[src*="/shop-photos/"]');
  const saveAndLook = async () => {
    await press(office, 'Save');
    await expect(heading(office, 'Inventory')).toBeVisible();
    await openTab(home, 'Today');
    await openTab(home, 'Pharmacy');
    await expectShelf(home, ['Paracetamol', 'Zinc']);
  };

  await openTab(office, 'Inventory');
  await press(office, 'Add product');
  await fillIn(office, { Name: 'Zinc', Price: '1.80' });
  await choose(office, 'Over the counter');
  await choosePhoto(office, Buffer.from('a price list'));
  await press(office, 'Save');
  await expect(words(office, /The product is added.+not a photo/)).toBeVisible();
  await fillIn(office, { Price: '1.90' });
  await choosePhoto(office, await packPhoto());
  await saveAndLook();
  await expect(words(home, '$1.90')).toBeVisible();
  await expect(photos).toHaveJSProperty('naturalHeight', 480);
  const first = await photos.getAttribute('src');

  await item(office, 'Zinc').click();
  await press(office, /^Product details/);
  await press(office, 'Use camera');
  await press(office, 'Take photo');
  await saveAndLook();
  await expect(photos).not.toHaveAttribute('src', first);

  await press(office, /^Product details/);
  await press(office, 'Remove photo');
  await saveAndLook();
  await expect(photos).toHaveCount(0);
});
