import { openChecks } from '../server/test/support/checks.js';
import { createBatch, createStockedProduct } from '../server/test/support/products.js';
import { openCounter } from '../server/test/support/sales.js';
import { recall } from '../server/test/support/stock.js';
import { button, dialog, field, press, setSurroundings, words } from './support/actions.js';
import { holdAnswers, loseReply, muteLiveUpdates } from './support/faultyNetwork.js';
import { expect, test } from './support/fixtures.js';
import {
  addToCart,
  cartLine,
  charge,
  pay,
  scan,
  signOff,
  storedCatalogue,
  tillSearch,
  whenCatalogueIsStored,
} from './support/till.js';

const PARACETAMOL = '9506000111117';
const RECALLED = `010${PARACETAMOL}10K17`;
const ZINC = '042100007770';

const openTill = async (openTablet, stock = () => {}) => {
  const pharmacy = await openCounter({ barcode: PARACETAMOL });
  const zinc = await createStockedProduct(pharmacy, {
    ...{ name: 'Zinc élément', strength: '15 mg' },
    ...{ barcode: ZINC, price: '1.80', qty: 1 },
  });
  await stock(pharmacy);
  const page = await openTablet(pharmacy.cashier);
  await whenCatalogueIsStored(page);
  return { ...pharmacy, zinc, page };
};

const recallLot = async pharmacy => {
  await createBatch(pharmacy, pharmacy.product, { batchNo: 'K17' });
  await recall(pharmacy.admin, { productId: pharmacy.product.id, batchNo: 'K17' });
};

test('a scan shows its line before the server answers, and what may not be sold then leaves it', async ({
  openTablet,
}) => {
  const { page } = await openTill(openTablet, recallLot);
  const release = await holdAnswers(page);
  for (const code of [PARACETAMOL, RECALLED, ZINC, ZINC]) {
    await scan(page, code);
  }
  await press(page, 'Charge $8.40');

  release();
  await expect(page.getByRole('alert')).toContainText(/K17.*recalled/);
  await expect(page.getByRole('alert')).toContainText('Not enough Zinc');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Charge $4.20');
  await pay(page, ['Cash']);
});

test('Enter right after a scan opens the payment once the scan is checked', async ({
  openTablet,
}) => {
  const { page } = await openTill(openTablet);
  const release = await holdAnswers(page);
  await scan(page, PARACETAMOL);
  await expect(cartLine(page, 'Paracetamol')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();

  release();
  await expect(field(page, 'Cash received')).toBeFocused();
});

test('a price changed on a second tablet reaches the till, and one that it missed is pointed out', async ({
  openTablet,
}) => {
  const { page, admin, product, zinc } = await openTill(openTablet);
  await admin.patch(`/products/${product.id}`, { price: '3.15' });
  await expect.poll(() => storedCatalogue(page)).toContain('3.15');

  const caughtUp = page.waitForResponse(/till-products/);
  await muteLiveUpdates(page);
  await caughtUp;
  await admin.patch(`/products/${zinc.id}`, { price: '2.00' });
  const release = await holdAnswers(page);
  await scan(page, PARACETAMOL);
  await scan(page, ZINC);
  await expect(button(page, 'Charge $4.95')).toBeVisible();

  release();
  await expect(words(page, /The price of Zinc.* has changed to \$2\.00/)).toBeVisible();
  await expect(button(page, 'Charge $5.15')).toBeVisible();
});

test('after a restart offline the till finds prices and fills a cart, and sells it once back', async ({
  openTablet,
}) => {
  const { page, cashier } = await openTill(openTablet);
  await setSurroundings(page, { offline: true });
  await page.reload();
  await expect(words(page, 'possibly stale')).toBeVisible();
  await scan(page, PARACETAMOL);
  await tillSearch(page).fill('elem 15mg');
  await expect(button(page, /^Paracetamol/)).toBeHidden();
  await press(page, /^Zinc.*\$1\.80/);
  await scan(page, `010${PARACETAMOL}17200101`);
  await expect(page.getByRole('alert')).toContainText('has expired');
  await press(page, 'Charge $4.20');
  await expect(words(page, 'Offline – try again')).toBeVisible();

  await page.reload();
  await setSurroundings(page, { offline: false });
  await expect(words(page, 'possibly stale')).toBeHidden();
  await charge(page);
  await pay(page, ['Cash']);
  expect((await cashier.get('/sales')).items).toMatchObject([{ total: '4.20' }]);
});

test('after a lost reply the till serves the next customer from its own catalogue', async ({
  openTablet,
}) => {
  const { page, cashier } = await openTill(openTablet);
  await scan(page, PARACETAMOL);
  await charge(page);
  const mend = await loseReply(page, /\/sales$/);
  await press(page, 'Complete sale');
  await expect(words(page, 'Not confirmed yet')).toBeVisible();
  await press(page, 'Hold');
  await scan(page, ZINC);
  await expect(cartLine(page, 'Zinc')).toBeVisible();
  await expect(words(page, 'possibly stale')).toBeVisible();
  await charge(page);
  await expect(page.getByRole('dialog')).toBeHidden();

  await mend();
  await expect(words(page, 'possibly stale')).toBeHidden();
  expect((await cashier.get('/sales')).items).toHaveLength(1);
});

test('a stored catalogue that lacks a part is fetched anew, and it goes with the role', async ({
  openTablet,
}) => {
  const { page, admin, cashier } = await openTill(openTablet);
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => localStorage[key].includes('Zinc'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await page.reload();
  await expect.poll(() => storedCatalogue(page)).toContain('Zinc');

  await admin.patch(`/memberships/${cashier.membershipId}`, { role: 'finance' });
  await expect.poll(() => storedCatalogue(page)).toBe('');
});

test('a pack is still reported as recalled if its line was removed before the answer', async ({
  openTablet,
}) => {
  const { page } = await openTill(openTablet, recallLot);
  const release = await holdAnswers(page);
  await scan(page, RECALLED);
  await press(page, /^One fewer Paracetamol/);
  await expect(cartLine(page, 'Paracetamol')).toBeHidden();

  release();
  await expect(page.getByRole('alert')).toContainText(/K17.*recalled/);
});

test('Charge stops if a check changes the total, and leaves a dialog that was opened meanwhile', async ({
  openTablet,
}) => {
  const { page, admin, product } = await openTill(openTablet);
  await admin.patch('/tenant', { pricesIncludeTax: false });
  const caughtUp = page.waitForResponse(/till-products/);
  await muteLiveUpdates(page);
  await caughtUp;
  await admin.patch(`/products/${product.id}`, { taxRate: '25' });
  let release = await holdAnswers(page);
  await scan(page, PARACETAMOL);
  await charge(page);
  release();
  await expect(words(page, /Check Paracetamol.*the total is now \$3\.00/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  release = await holdAnswers(page);
  await scan(page, ZINC);
  await charge(page);
  await press(page, 'Add discount');
  await field(page, 'Take off').fill('5');
  const checked = page.waitForResponse(new RegExp(`barcode=\\d*${ZINC}`));
  release();
  await (await checked).finished();
  await press(page, 'Apply');
  await expect(button(page, /^Discount/)).toBeVisible();
});

/** A patient's cart whose checks have come, on a till that hears of no later change. */
const openCheckedCart = async openTablet => {
  const pharmacy = await openChecks();
  await pharmacy.stock('Aspirin', { rxRequired: false });
  const page = await openTablet(pharmacy.cashier);
  await muteLiveUpdates(page);
  await addToCart(page, 'Aspirin');
  const checked = page.waitForResponse(/cart-checks/);
  await press(page, 'Choose patient');
  await dialog(page).getByRole('searchbox').fill('Samuel');
  await press(dialog(page), /^Samuel/);
  await (await checked).finished();
  return { ...pharmacy, page };
};

test('Charge opens a patient’s payment at once, and no sale overtakes a newer alert', async ({
  openTablet,
}) => {
  const { page, pharmacist, cashier, patient } = await openCheckedCart(openTablet);
  await pharmacist.patch(`/patients/${patient.id}`, { allergies: ['Aspirin'] });
  const release = await holdAnswers(page, /cart-checks/);
  await charge(page);
  await press(page, 'Complete sale');
  release();
  await expect(words(page, 'Ask the pharmacist before you hand this over.')).toBeVisible();
  expect((await cashier.get('/sales')).items).toEqual([]);

  await press(page, 'The pharmacist agrees');
  await signOff(page, { approver: pharmacist });
  await press(page, 'Complete sale');
  await expect(words(page, 'Sale complete')).toBeVisible();
});

test('a patient’s checks that fail at Charge are not passed off with the earlier answer', async ({
  openTablet,
}) => {
  const { page } = await openCheckedCart(openTablet);
  await page.route(/cart-checks/, route => route.fulfill({ status: 503, json: {} }));
  await charge(page);
  await expect(button(dialog(page), 'Try again')).toBeVisible();

  await page.unroute(/cart-checks/);
  await press(dialog(page), 'Try again');
  await pay(page, ['Cash']);
});
