import { shareAmongBranches } from '@ambervial/domain/balances/settle';
import { Refusal } from '@ambervial/domain/errors';
import Big from 'big.js';
import { lockSeenBalance } from './lockSeenBalance.js';
import { postEntry } from './postEntry.js';
import { findOpenCharges } from './readBalances.js';

/**
 * Lowers a balance by `amount`: first the charges of `documentIds`, and then those that fall due first, at every branch
 * that the caller reaches. It is refused if the balance is no longer the `expectedBalance`, as when a colleague has
 * just paid, and with `withinBalance`, if less than the amount is owed.
 */
export const postCredit = async (
  staff,
  credit,
  { documentIds = [], expectedBalance, withinBalance } = {},
) => {
  const { partyId } = credit;
  const balance = await lockSeenBalance(staff, partyId, expectedBalance);
  if (withinBalance && Big(credit.amount).gt(balance)) {
    const words = { owed: Big(balance).gt(0) ? balance : 0, currency: staff.tenant.currency };
    throw new Refusal('balances.moreThanOwed', words, { field: 'amount' });
  }

  const charges = await findOpenCharges(staff, partyId);
  for (const { branchId, amount } of shareAmongBranches({ ...credit, documentIds }, charges)) {
    await postEntry(staff, {
      ...credit,
      branchId,
      amount: Big(amount).neg(),
      against: documentIds.map(id => ({ documentId: id })),
    });
  }
};
