import Big from 'big.js';
import { toMoney } from '../money.js';

/** Gives each of the entries, oldest first, the `balance` after it. */
export const withRunningBalance = (entries, openingBalance, currency) => {
  let balance = Big(openingBalance);
  return entries.map(entry => {
    balance = balance.plus(entry.amount);
    return { ...entry, balance: toMoney(balance, currency) };
  });
};

export const kindOfEntry = ({ kind, isCorrection }, t) =>
  t(`balances.${isCorrection ? 'corrected' : 'kind'}.${kind}`);

/** "Invoice 4471". */
export const titleOfEntry = (entry, t) =>
  [kindOfEntry(entry, t), entry.reference].filter(Boolean).join(' ');

/** How it was paid, why, and for someone who reaches several `branches`, where. */
export const detailsOfEntry = (
  { kind, isCorrection, amount, method, note, branchId },
  branches,
  t,
) =>
  [
    kind === 'payment' && !isCorrection && amount > 0 && t('balances.paidBack'),
    method && t(`terms.method.${method}`),
    note,
    branches.length > 1 && branches.find(branch => branch.id === branchId)?.name,
  ]
    .filter(Boolean)
    .join(' · ');
