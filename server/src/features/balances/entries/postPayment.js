import { shareAmongBranches } from '@ambervial/domain/balances/settle';
import { Conflict } from '@ambervial/domain/errors';
import Big from 'big.js';
import { postEntry } from './postEntry.js';
import { lockBalance } from './queries.js';
import { findOpenCharges, readBalance } from './readBalances.js';

/**
 * Settles the charges of `documentIds`, and then those that fall due first, at every branch that the caller reaches.
 * It is refused if the balance is no longer the `expectedBalance`, as when a colleague has just paid.
 */
export const postPayment = async (staff, payment, { documentIds = [], expectedBalance }) => {
  const { id: documentId, party, partyId, reference, note, businessDate: date } = payment;
  await lockBalance(partyId);
  const { balance } = await readBalance(staff, { partyId });
  if (!Big(expectedBalance ?? balance).eq(balance)) {
    throw new Conflict('balances.moved', {}, { details: { balance } });
  }

  const charges = await findOpenCharges(staff, partyId);
  for (const { branchId, amount } of shareAmongBranches({ ...payment, documentIds }, charges)) {
    await postEntry(staff, {
      ...{ party, partyId, branchId, documentId, reference, note, date },
      kind: 'payment',
      amount: Big(amount).neg(),
      against: documentIds.map(id => ({ documentId: id })),
    });
  }
};
