import { onAccountIn } from '@ambervial/domain/balances/debtsOf';
import { leastOf, sumOf, toMoney } from '@ambervial/domain/money';
import Big from 'big.js';
import { findSettlements } from '../../balances/entries/settleBalance.js';
import { wholeBalanceOf } from '../../balances/entries/wholeBalanceOf.js';
import { findSaleCharges } from './postDebts.js';

/**
 * Gives a sale on account its `debt`: the most that a refund takes off the account before it pays anything out. That is
 * what the patient owes at the branch, and what was written off this sale, since they never paid that either.
 */
export const withDebt = async (sale, currency) => {
  const charge = (await findSaleCharges(sale)).find(({ party }) => party === 'patient');
  if (!charge) {
    return sale;
  }
  const balance = await wholeBalanceOf(
    { partyId: charge.partyId, branchId: sale.branchId },
    currency,
  );
  const writtenOff = sumOf(
    (await findSettlements(charge, 'write_off')).map(({ amount }) => amount),
  );
  const unpaid = Big(balance).gt(0) ? writtenOff.plus(balance) : writtenOff;
  return { ...sale, debt: toMoney(leastOf(unpaid, onAccountIn(sale.payments)), currency) };
};
