import { randomUUID } from 'node:crypto';
import { openCounter, sell, units } from '../server/test/support/sales.js';
import { dialog, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { pay } from './support/till.js';

test('an unanswered sale and a held one, as 0.2.0 saved them, open and sell once each', async ({
  openTablet,
}) => {
  const { cashier, branch, product } = await openCounter();
  const payments = [{ method: 'cash', amount: '5' }];
  const sold = await sell(cashier, [units(product, 2)], { payments });
  const line = {
    ...units(product, 2),
    ...{ name: 'Paracetamol 500 mg', unitPrice: '2.40', taxRate: '0', rxRequired: false },
    sellable: 50,
    scanned: [{ batchNo: 'A1' }],
  };
  const cart = { branchId: branch.id, startedAt: Date.now(), lines: [line] };
  const carts = [
    { ...cart, id: randomUUID(), isHeld: true },
    { ...cart, id: sold.id, sentPayments: payments },
  ];
  const page = await openTablet(cashier, {
    prepare: tablet =>
      tablet.addInitScript(
        entry => localStorage.setItem(...entry),
        [
          `accounts/${cashier.profileId}/state/till`,
          JSON.stringify({ carts: JSON.stringify(carts) }),
        ],
      ),
  });

  await press(page, 'Try again');
  await expect(words(page, 'Receipt 1 · $4.80')).toBeVisible();
  await press(page, 'Held sales (1)');
  await press(dialog(page), /Paracetamol/);
  await press(page, /^One more Paracetamol/);
  await press(page, 'Charge $7.20');
  await pay(page, ['Cash']);
  await expect(words(page, 'Receipt 2 · $7.20')).toBeVisible();
});
