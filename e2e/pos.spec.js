import { readyOrder } from '../server/test/support/orders.js';
import { createPerson } from '../server/test/support/people.js';
import { createBatch, createStockedProduct } from '../server/test/support/products.js';
import { northOf, openCounter, sell, units } from '../server/test/support/sales.js';
import {
  button,
  dialog,
  field,
  fillIn,
  getSurroundings,
  heading,
  openTab,
  press,
  setSurroundings,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import {
  addToCart,
  cartLine,
  charge,
  giveDiscount,
  pay,
  refundFromReceipt,
  scan,
  signOff,
  tillSearch,
} from './support/till.js';

const BARCODE = '9506000111117';
const packCode = (lot, expiry) => `010${BARCODE}17${expiry}10${lot}`;

const openShop = settings => openCounter({ barcode: BARCODE }, settings);
const totalsSoldBy = async client => (await client.get('/sales')).items.map(sale => sale.total);
const locationRequests = async page => (await getSurroundings(page)).locationRequests;

test('check 7: a sale 500 m from the branch is blocked with “Outside branch area”', async ({
  openTablet,
}) => {
  const { cashier, branch } = await openShop({ locationSecurity: true });
  const page = await openTablet(cashier, { surroundings: { position: northOf(branch, 500) } });
  await scan(page, BARCODE);
  await expect(words(page, 'Outside branch area')).toBeVisible();
  await expect(words(page, '500 m from High Street')).toBeVisible();
  await expect(button(page, 'Charge $2.40')).toBeDisabled();

  await setSurroundings(page, { locationDenied: true });
  await press(page, 'Check again');
  await expect(words(page, 'allow it while using the app')).toBeVisible();
  await expect(button(page, 'Charge $2.40')).toBeDisabled();

  await setSurroundings(page, { locationDenied: false, position: northOf(branch, 20) });
  await press(page, 'Try again');
  await charge(page);
  await pay(page, ['Cash']);
});

test('check 8: a sale takes the batch that expires first, and asks for no location with security off', async ({
  openTablet,
}) => {
  const pharmacy = await openShop();
  const { cashier, product } = pharmacy;
  await createBatch(pharmacy, product, { batchNo: 'SOON', expiresInDays: 30, qty: 5 });
  const page = await openTablet(cashier);
  await addToCart(page, 'Paracetamol');
  await expect(cartLine(page, 'Paracetamol')).toContainText('SOON');
  await charge(page);
  await pay(page, ['Mobile money']);

  const { items } = await cashier.get(`/stock-batches?productId=${product.id}`);
  expect(items).toMatchObject([
    { batchNo: 'SOON', qty: 4 },
    { batchNo: 'A1', qty: 50 },
  ]);
  expect(await locationRequests(page)).toBe(0);
});

test('three scans and two taps make a cash sale, with a fix only as POS opens and as the sale starts', async ({
  openTablet,
}) => {
  const pharmacy = await openShop({ locationSecurity: true });
  await createStockedProduct(pharmacy, { name: 'Zinc', barcode: '042100007770', price: '1.80' });
  await createStockedProduct(pharmacy, { name: 'Plasters', barcode: '00123', price: '3.00' });
  const page = await openTablet(pharmacy.cashier, {
    surroundings: { position: northOf(pharmacy.branch, 20) },
  });
  await expect(words(page, 'Branch verified')).toBeVisible();
  expect(await locationRequests(page)).toBe(1);

  for (const code of [BARCODE, '0042100007770', '00123']) {
    await scan(page, code);
  }
  await press(page, 'Charge $7.20');
  await press(page, /^\$10\.00/);
  await expect(page.getByRole('status').filter({ hasText: 'Sale complete' })).toContainText(
    'Change $2.80',
  );

  for (const section of ['Orders', 'Messaging', 'Account']) {
    await openTab(page, section);
  }
  await expect(heading(page, 'Account')).toBeVisible();
  expect(await locationRequests(page)).toBe(2);
});

test('expired, recalled and unknown packs are refused at the scan, and a later lot names the one to hand over', async ({
  openTablet,
}) => {
  const { cashier, pharmacist, product } = await openShop();
  await pharmacist.post('/recalls', { productId: product.id, batchNo: 'BAD', reason: 'Impurity' });
  const page = await openTablet(cashier);
  await scan(page, packCode('OLD', '200131'));
  await expect(words(page, 'has expired')).toBeVisible();
  await scan(page, packCode('BAD', '600100'));
  await expect(words(page, 'is recalled')).toBeVisible();
  await scan(page, '042100007770');
  await expect(words(page, 'No product has the barcode')).toBeVisible();
  // From a scanner that drops the separator after the serial number.
  await scan(page, `010${BARCODE}21SN441760010010BAD`);
  await expect(words(page, 'is recalled')).toBeVisible();
  await expect(cartLine(page, 'Paracetamol')).toHaveCount(0);

  await press(page, 'Scan a barcode');
  await setSurroundings(page, { heldCode: `]d2010${BARCODE}10K17<GS>17600630` });
  await expect(cartLine(page, 'Paracetamol')).toContainText('Hand over lot A1');
});

test('an Rx sale with an override and a split is signed off by PIN, and refunded from its receipt', async ({
  openTablet,
}) => {
  const { cashier, pharmacist, admin } = await openCounter({
    name: 'Amlodipine',
    price: '40.00',
    rxRequired: true,
  });
  const page = await openTablet(cashier);
  await addToCart(page, 'Amlodipine');
  await press(page, /^One more/);
  await giveDiscount(page, 20);
  await charge(page);
  await signOff(page, { prescriptionRef: 'RX-204', approver: { ...pharmacist, pin: '0000' } });
  await expect(words(page, 'That PIN is wrong.')).toBeVisible();
  await signOff(page, { approver: pharmacist });
  await pay(page, ['Card', '40'], ['Cash', '30']);
  await expect(words(page, 'Change $6.00')).toBeVisible();

  await press(page, 'View receipt');
  await expect(words(page, 'Prescription RX-204')).toBeVisible();
  await refundFromReceipt(page, { name: 'Amlodipine', approver: admin });
  await expect(words(page, '−$32.00')).toBeVisible();
});

test('the reply to a sale is lost, the app restarts, and trying again makes one sale', async ({
  openTablet,
}) => {
  const { cashier } = await openShop();
  const page = await openTablet(cashier);
  await scan(page, BARCODE);
  await page.route('**/sales', route => route.fetch().then(() => route.abort()), { times: 1 });
  await charge(page);
  await press(page, /^\$5\.00/);
  await expect(words(page, 'Offline – try again')).toBeVisible();
  expect(await totalsSoldBy(cashier)).toEqual(['2.40']);

  await page.reload();
  await scan(page, BARCODE);
  await expect(words(page, 'This sale can’t be changed')).toBeVisible();
  await press(page, 'Try again');
  await expect(words(page, 'Change $2.60')).toBeVisible();
  expect(await totalsSoldBy(cashier)).toEqual(['2.40']);
});

test('a cart outlasts a hold, going offline and a change of price, and a double tap sells it once', async ({
  openTablet,
}) => {
  const { cashier, product } = await openShop();
  const page = await openTablet(cashier);
  await scan(page, BARCODE);
  await press(page, 'Hold');
  await product.update({ price: '2.00' });
  await press(page, 'Held sales (1)');
  await press(dialog(page), /Paracetamol/);

  await setSurroundings(page, { offline: true });
  await charge(page);
  await expect(words(page, 'Offline – try again')).toBeVisible();
  await setSurroundings(page, { offline: false });
  await press(page, 'Charge $2.40');
  await press(page, 'Complete sale');
  await expect(words(page, 'A price has changed')).toBeVisible();

  await press(page, 'Finish sale');
  await button(page, 'Complete sale').dblclick();
  await expect(words(page, 'Change $0.40')).toBeVisible();
  expect(await totalsSoldBy(cashier)).toEqual(['2.00']);
});

test('POS works from the keyboard alone', async ({ openTablet }) => {
  const { cashier } = await openShop();
  const page = await openTablet(cashier);
  const { keyboard } = page;
  const tabTo = async control => {
    await control.waitFor();
    while (!(await control.evaluate(element => element === document.activeElement))) {
      await keyboard.press('Tab');
    }
  };
  // A field selects its text one tick after taking the focus, which only a script can outrun.
  const type = async text => {
    await page.evaluate(() => new Promise(resolve => setTimeout(resolve)));
    await keyboard.type(text);
  };

  await expect(tillSearch(page)).toBeFocused();
  await type('parac');
  await tabTo(button(page, /^Paracetamol/));
  await keyboard.press('Enter');
  await type('/');
  await expect(field(page, /^Quantity of/)).toBeFocused();
  await type('5');
  await tabTo(button(page, 'Add discount'));
  await keyboard.press('Enter');
  await expect(field(page, 'Take off')).toBeFocused();
  await type('10\n');
  await expect(tillSearch(page)).toBeFocused();
  await keyboard.press('Enter');
  await expect(field(page, 'Cash received')).toBeFocused();
  await type('20\n');

  await expect(words(page, 'Sale complete')).toBeVisible();
  await expect(words(page, 'Change $9.20')).toBeVisible();
  await expect(tillSearch(page)).toBeFocused();
});

test('after a part is paid, typing replaces the rest that the till offers', async ({
  openTablet,
}) => {
  const page = await openTablet((await openShop()).cashier);
  await scan(page, BARCODE);
  await charge(page);
  await fillIn(page, { 'Cash received': 1 });
  await page.keyboard.press('Enter');

  await expect(field(page, 'Amount')).toBeFocused();
  await expect.poll(() => page.evaluate(() => String(window.getSelection()))).toBe('1.40');
});

test('a receipt is found by its number in the history and shared as a PDF', async ({
  openTablet,
}) => {
  const { cashier, product, lines } = await openShop();
  await sell(cashier, [units(product, 3)]);
  await sell(cashier, lines);
  const page = await openTablet(cashier);
  await press(page, 'Receipts');
  await fillIn(page, { 'Find a receipt by its number': 1 });
  await press(page, /^Receipt 1 /);
  await expect(button(page, /^Receipt 2 /)).toHaveCount(0);
  await expect(words(page, '3 × $2.40')).toBeVisible();

  const download = page.waitForEvent('download');
  await press(page, 'Share PDF');
  expect((await download).suggestedFilename()).toBe('receipt-1.pdf');
});

test('handing over an order holds the sale that was under way', async ({ openTablet }) => {
  const pharmacy = await openShop();
  const customer = await createPerson();
  const order = await readyOrder(customer, pharmacy, [units(pharmacy.product, 2)]);
  const page = await openTablet(pharmacy.cashier);
  await scan(page, BARCODE);
  await openTab(page, 'Orders');
  await openTab(page, 'Ready');
  await press(page, /Maya Lindgren/);
  await press(page, /^Hand over/);

  await expect(heading(page, 'Order 1')).toBeVisible();
  await scan(page, packCode('A1', '600100'));
  await expect(words(page, 'Matches the order')).toBeVisible();
  await press(page, 'Charge $4.80');
  await pay(page, ['Insurance']);
  await expect(button(page, 'Held sales (1)')).toBeVisible();
  expect((await customer.get(`/orders/${order.id}`)).status).toBe('completed');
});
