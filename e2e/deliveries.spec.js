import { checkDigitOf } from '@ambervial/domain/barcodes/gtin';
import { expectDelivery } from '../server/test/support/deliveries.js';
import { createPharmacy } from '../server/test/support/people.js';
import { createSupplier } from '../server/test/support/procurement.js';
import { createProduct } from '../server/test/support/products.js';
import {
  button,
  dialog,
  field,
  fillIn,
  heading,
  openTab,
  press,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const EXPIRY = `06/${new Date().getFullYear() + 2}`;

const row = (page, name) => page.getByRole('group', { name });

// In a browser, a field selects its text on a timer after it takes the focus.
const expectReadyToType = async input => {
  await expect(input).toBeFocused();
  await input.evaluate(() => new Promise(resolve => setTimeout(resolve)));
};

const openForm = async page => {
  await press(page, 'New delivery');
  await press(page, 'Supplier: Choose');
  await press(page, /^Northline Wholesale/);
};

const readFile = async (page, invoice) => {
  await press(page, 'From a file');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose a file'),
  ]);
  await chooser.setFiles({
    name: 'invoice.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(invoice),
  });
  await press(page, 'Read 62 rows');
};

const startDelivery = async (openTablet, productCount) => {
  const pharmacy = await createPharmacy();
  await createSupplier(pharmacy);
  const products = [];
  for (let number = 10; number < 10 + productCount; number++) {
    const digits = `9506000111${number}`;
    products.push(
      await createProduct(pharmacy, {
        name: `Remedy ${number}`,
        barcode: digits + checkDigitOf(digits),
      }),
    );
  }
  const page = await openTablet(pharmacy.procurement);
  await openTab(page, 'Procurement');
  await openForm(page);
  const booked = async () => {
    await expect(heading(page, 'Delivery 1')).toBeVisible();
    const { items } = await pharmacy.procurement.get('/deliveries');
    return pharmacy.procurement.get(`/deliveries/${items[0].id}`);
  };
  return { page, products, booked };
};

test('five lines are booked by scanning, with no tap between them', async ({ openTablet }) => {
  const { page, products, booked } = await startDelivery(openTablet, 5);
  await field(page, 'Scan or type a product').click();
  for (const [index, { name, barcode }] of products.entries()) {
    await page.keyboard.type(`010${barcode}1740063010K${index}\n`);
    await expectReadyToType(field(row(page, name), 'Quantity'));
    await page.keyboard.type('10\n');
    await expectReadyToType(field(row(page, name), 'Unit cost'));
    await page.keyboard.type('1.1', { delay: 100 });
  }
  await press(page, 'Free goods, discount and tax');
  await fillIn(row(page, 'Remedy 10'), { Free: 1, Tax: 10 });
  await expect(words(page, '$56.10')).toBeVisible();
  await press(page, 'Book into stock');

  const { lines } = await booked();
  expect(lines.map(line => line.batchNo)).toEqual(['K0', 'K1', 'K2', 'K3', 'K4']);
  expect(lines[0]).toMatchObject({ expiry: '2040-06-30', qty: 10, freeQty: 1, unitCost: '1.00' });
});

test('a 60-line invoice is booked from a file, once its unknown rows are matched or left out', async ({
  openTablet,
}) => {
  const { page, products, booked } = await startDelivery(openTablet, 60);
  const invoice = [
    'EAN,Description,Qty,Unit price,Batch,Expiry',
    ...products.slice(0, 30).map(({ barcode }) => `${barcode},,2,1.50,A1,${EXPIRY}`),
    ...products.slice(30, 59).map(({ name }) => `,${name} 500mg,2,1.50,A1,${EXPIRY}`),
    `,Remedy sixty-nine,2,1.50,A1,${EXPIRY}`,
    ',Carrier bags,1,4.00,,',
    'Total,,,184.00,,',
  ].join('\n');
  await readFile(page, invoice);
  await expect(words(page, /Line 63 .* was left out/)).toBeVisible();
  await expect(words(page, '$184.00')).toBeVisible();

  await press(page, 'Book into stock');
  await expect(words(page, 'Check: Remedy sixty-nine')).toBeVisible();
  await press(row(page, 'Carrier bags'), 'Leave out');
  await press(row(page, 'sixty-nine'), 'Choose a product');
  await dialog(page).getByRole('searchbox').fill('Remedy 69');
  await press(dialog(page), /^Remedy 69/);
  await press(page, /^Remedy 10 /);
  await fillIn(row(page, 'Remedy 10'), { Quantity: 4 });
  await press(page, 'Book into stock');

  const { lines, total } = await booked();
  expect(lines.map(line => line.productId)).toEqual(products.map(({ id }) => id));
  expect(total).toBe('183.00');

  await press(page, 'Back');
  await openForm(page);
  await readFile(page, invoice);
  await expect(button(page, 'Choose a product')).toHaveCount(1);
  await expect(button(page, /^Remedy 69 /)).toBeVisible();
});

test('too many at a higher cost are questioned, priced anew, and corrected afterwards', async ({
  openTablet,
}) => {
  const { officer, readOrder, batches } = await expectDelivery({
    price: '120.00',
    ordered: { qty: 20, unitCost: '70' },
  });
  const page = await openTablet(officer);
  await openTab(page, 'Procurement');
  await press(page, 'Receive delivery');
  await fillIn(page, { Lot: 'V8', Expiry: '06/2040', Quantity: 100, 'Unit cost': 125 });
  await press(page, 'Book into stock');
  await expect(words(page, '100 came, and the order waits for 20')).toBeVisible();
  await press(page, 'Book it all');
  await expect(words(page, 'Keep the margin: $215.00')).toBeVisible();

  await press(page, /^Delivery 1/);
  await press(page, 'Correct');
  await fillIn(page, { Reason: 'A zero too many', Lot: 'V3', Quantity: 10 });
  await press(page, 'Save correction');

  await expect(words(page, 'Lot from V8 to V3 · Quantity from 100 to 10')).toBeVisible();
  expect(await batches()).toEqual(['10 of V3 at 125']);
  expect((await readOrder()).status).toBe('partially_received');

  await press(page, 'Booked in error');
  await fillIn(dialog(page), { Reason: 'It was for next door' });
  await press(page, 'Undo delivery');
  await expect(words(page, 'was taken out')).toBeVisible();
  expect(await batches()).toEqual([]);
});
