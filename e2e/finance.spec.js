import { createPharmacy } from '../server/test/support/people.js';
import { createStockedProduct } from '../server/test/support/products.js';
import { zoneAtNoon } from '../server/test/support/time.js';
import { button, choose, fillIn, openTab, press } from './support/actions.js';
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
