import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { expect } from '@playwright/test';
import { fillIn, openTab, press, words } from './actions.js';
import {
  handOver,
  item,
  openAsStaff,
  photographPrescription,
  submitOrder,
  todayCard,
} from './shopping.js';

const STOCK_AT_HOME = 4;

const orderFirstRefill = async (home, { tenant, branch }, product) => {
  await openTab(home, 'Medicines');
  await item(home, 'Add medicine').click();
  await fillIn(home, {
    Name: product.name,
    Strength: product.strength ?? '',
    'Stock at home': STOCK_AT_HOME,
  });
  await press(home, 'Save');
  await expect(words(home, 'Saved')).toBeVisible();

  await openTab(home, 'Today');
  await press(todayCard(home, `runs out in ${STOCK_AT_HOME} days`), 'Refill');
  await fillIn(home, { 'Search by name or address': tenant.name });
  await item(home, `${tenant.name}, ${branch.name}`).click();
  await item(home, `${productLabel(product)} ${packLabel(product)}`).click();
  await press(home, 'This is my medicine');
  await expect(words(home, 'Draft')).toBeVisible();

  await photographPrescription(home);
  return submitOrder(home);
};

/**
 * Takes one pack of a stocked prescription `product` from a new medicine to the receipt, through the screens.
 * `patient` has no pharmacy yet, and `pharmacy` is `{tenant, branch, pharmacist, cashier}`. Gives the sale.
 */
export const runRefillJourney = async ({ openTablet, patient, pharmacy, product }) => {
  const { lat, lng } = pharmacy.branch;
  const [home, desk, till] = await Promise.all(
    [patient, pharmacy.pharmacist, pharmacy.cashier].map(client =>
      openTablet(client, { surroundings: { position: { lat, lng } } }),
    ),
  );
  await openTab(desk, 'Rx review');
  const orderTitle = await orderFirstRefill(home, pharmacy, product);
  await expect(words(home, 'In review')).toBeVisible();

  await openAsStaff(desk, [], orderTitle);
  await expect(desk.getByRole('img', { name: 'Prescription, page 1' }).first()).toBeVisible();
  await press(desk, /^Approve/);
  await expect(words(home, 'Ready for pickup')).toBeVisible();

  await handOver(till, orderTitle);
  await expect(words(home, 'You have received this order')).toBeVisible();
  const [medicine] = (await patient.get('/medicines')).items;
  expect(medicine.stockCount).toBe(STOCK_AT_HOME + product.packSize);

  const [{ id }] = (await patient.get('/orders')).items;
  const sale = await pharmacy.cashier.get(`/sales/${(await patient.get(`/orders/${id}`)).saleId}`);
  await press(till, 'View receipt');
  await expect(
    till.getByRole('heading', { name: `Receipt ${sale.receiptNo}` }).first(),
  ).toBeVisible();
  await expect(words(till, product.name)).toBeVisible();
  return sale;
};
