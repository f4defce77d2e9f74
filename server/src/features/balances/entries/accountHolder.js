import { BalanceEntry, PartyPayment } from '../../../db/models/index.js';
import { lockBalances } from './queries.js';
import { settleBalance } from './settleBalance.js';

// These change whose entries they are, or what names their holder. No amount or date changes.

/** Makes one account of two, in which the credit of either settles the debt of the other. */
export const mergeAccounts = async (partyId, formerId) => {
  await lockBalances([partyId, formerId]);
  const where = { partyId: formerId };
  await PartyPayment.update({ partyId }, { where });
  const [, moved] = await BalanceEntry.update({ partyId }, { where, returning: true });
  for (const branchId of new Set(moved.map(entry => entry.branchId))) {
    await settleBalance({ partyId, branchId });
  }
};

/** Removes all that was typed on an account, since a reason or a reference may name its holder. */
export const clearAccountTexts = async partyId => {
  await PartyPayment.update({ reference: null, note: null }, { where: { partyId } });
  await BalanceEntry.update({ note: null }, { where: { partyId } });
  await BalanceEntry.update({ reference: null }, { where: { partyId, kind: 'payment' } });
};
