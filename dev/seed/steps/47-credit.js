import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@ambervial/domain/time';
import Big from 'big.js';
import { writeDebtOff } from '../../../server/src/features/finance/patientDebts/debtWriteOffs.js';
import { takeRepayment } from '../../../server/src/features/finance/patientDebts/repayments.js';
import { makeSale } from '../../../server/src/features/sales/till/makeSale.js';

const LIMITS = {
  'Hélène Moreau': '50.00',
  'Ruth Adeyemi': '100.00',
  'Walter Kowalski': '20.00',
  'Omar Siddiqui': '30.00',
};

// Past sales are of a service, since stock would leave the shelf today.
const SERVICE = 'Blood pressure check';

// Days ago, who, what and how many.
const SALES = [
  [58, 'Omar Siddiqui', SERVICE, 1],
  [52, 'Walter Kowalski', SERVICE, 3],
  [37, 'Walter Kowalski', SERVICE, 2],
  [34, 'Ruth Adeyemi', SERVICE, 2],
  [12, 'Hélène Moreau', SERVICE, 1],
  [0, 'Walter Kowalski', 'Paracetamol', 2],
  [0, 'Ruth Adeyemi', 'Vitamin D3', 3],
];

/** Regulars who buy on account: one late and over his limit, one who has just paid some, and one written off. */
export default async ({ staff: { cashier, finance, pharmacist }, recordNamed, productNamed }) => {
  const idsFor = name => ({ id: randomUUID(), patientId: recordNamed(name).id });

  for (const [name, creditLimit] of Object.entries(LIMITS)) {
    await recordNamed(name).update({ creditLimit });
  }
  for (const [daysAgo, name, productName, qty] of SALES) {
    const { id: productId, price } = productNamed(productName);
    await makeSale(pharmacist, {
      ...idsFor(name),
      branchId: cashier.branchId,
      at: Date.now() - daysAgo * DAY_MS,
      lines: [{ productId, qty }],
      scanned: [],
      payments: [{ method: 'account', amount: Big(price).times(qty) }],
      position: cashier.branches[0],
    });
  }
  await takeRepayment(cashier, { ...idsFor('Ruth Adeyemi'), amount: '15', method: 'cash' });
  await writeDebtOff(finance, {
    ...idsFor('Omar Siddiqui'),
    amount: productNamed(SERVICE).price,
    reason: 'Moved away',
  });
};
