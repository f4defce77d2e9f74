import { openBooks } from '../server/test/support/finance.js';
import { createPharmacy } from '../server/test/support/people.js';
import { createStockedProduct } from '../server/test/support/products.js';
import { zoneAtNoon } from '../server/test/support/time.js';
import {
  button,
  choose,
  dialog,
  fillIn,
  openTab,
  pickDate,
  press,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import {
  addToCart,
  charge,
  giveDiscount,
  pay,
  refundFromReceipt,
  signOff,
} from './support/till.js';

test('a day of every kind of sale, a refund and an expense closes with no difference', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy({ branch: { timeZone: zoneAtNoon() } });
  const { pharmacist: approver } = pharmacy;
  await createStockedProduct(pharmacy, { price: '10.00' });
  await createStockedProduct(pharmacy, { name: 'Amoxicillin', price: '7.60', rxRequired: true });
  const [office, till] = [await openTablet(pharmacy.finance), await openTablet(pharmacy.cashier)];
  await openTab(office, 'Finance');
  await press(office, 'Set float');
  await fillIn(office, { 'Opening float': 50 });
  await press(office, 'Save');

  const SALES = [
    { payments: [['Cash', '20']] },
    { payments: [['Mobile money']] },
    { payments: [['Card']] },
    { payments: [['Insurance']] },
    { payments: [['Card', '6'], ['Cash']] },
    { discount: 25, approval: { approver } },
    { name: 'Amoxicillin', approval: { approver, prescriptionRef: 'RX-204' } },
  ];
  for (const { name = 'Paracetamol', discount, approval, payments = [['Cash']] } of SALES) {
    await addToCart(till, name);
    await (discount && giveDiscount(till, discount));
    await charge(till);
    await (approval && signOff(till, approval));
    await pay(till, ...payments);
  }
  await press(till, 'View receipt');
  await refundFromReceipt(till, { approver });

  await press(office, 'Add expense');
  await fillIn(office, { Amount: '3,25' });
  await choose(office, 'Supplies');
  await press(office, 'Save');
  await press(office, 'Close the day');
  // 50 + 10 + 4 + 7.50 + 7.60 − 7.60 − 3.25
  await fillIn(office, { 'Counted cash': '68.25' });
  await press(office, 'Close with this count');

  await expect(button(office, /counted \$68\.25.*No difference/)).toBeVisible();
  const [{ diff, methods }] = (await pharmacy.finance.get('/day-closes')).items;
  expect([diff, ...methods.map(({ taken }) => taken)]).toEqual([
    '0.00',
    '29.10',
    '10.00',
    '16.00',
    '10.00',
    '0.00',
  ]);
});

test('yesterday takes its own float and a late expense, and cash beyond the drawer is questioned', async ({
  openTablet,
}) => {
  const { finance, day } = await openBooks({ takenYesterday: 20 });
  const page = await openTablet(finance);
  const save = async () => {
    await press(page, 'Save');
    await expect(dialog(page)).toBeHidden();
  };
  const startExpense = async amount => {
    await press(page, 'Add expense');
    await fillIn(page, { Amount: amount });
    await choose(page, 'Supplies');
  };
  await openTab(page, 'Finance');
  for (const [date, amount] of [
    [day(0), 100],
    [day(-1), 50],
  ]) {
    await press(page, 'Set float');
    await pickDate(page, 'From', date);
    await fillIn(page, { 'Opening float': amount });
    await save();
  }

  await startExpense(5);
  await pickDate(page, 'Paid on', day(-1));
  await save();
  await startExpense(1150);
  await press(page, 'Save');
  await expect(words(page, 'The drawer should hold only 115 USD')).toBeInViewport();
  await page.getByRole('switch', { name: 'Taken from this branch’s drawer' }).click();
  await save();

  await press(page, 'Close the day');
  await pickDate(page, 'Day to close', day(-1));
  await expect(dialog(page)).toContainText('$65.00');
  await fillIn(page, { 'Counted cash': 65 });
  await press(page, 'Close with this count');
  await expect(button(page, /counted \$65\.00.*No difference/)).toBeVisible();
  expect((await finance.get('/till')).expectedCash).toBe('100.00');
});
