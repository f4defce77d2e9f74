import { choose, dialog, fillIn, press } from './actions.js';
import { expect } from './fixtures.js';

export const CARD_AND_CASH = [
  ['card', '25.00', 'OK71'],
  ['cash', '15.00', null],
];

export const paymentsTo = async cashier => {
  const { items } = await cashier.get('/sales');
  expect(items).toHaveLength(1);
  const { payments } = await cashier.get(`/sales/${items[0].id}`);
  return payments.map(({ method, amount, paymentRef }) => [method, amount, paymentRef]);
};

export const enterCard = async (page, amount) => {
  await choose(dialog(page), 'Card');
  await fillIn(page, { Amount: amount, 'Reference (optional)': 'OK71' });
  await press(page, /^(Add payment|Complete sale)$/);
};
