import { Conflict, found } from '@ambervial/domain/errors';
import { sumOf, toMoney } from '@ambervial/domain/money';
import Big from 'big.js';
import { BalanceEntry } from '../../../db/models/index.js';
import { postCredit } from './postCredit.js';
import { cancelDocument, takeBackSettlement } from './postEntry.js';
import { lockBalance } from './queries.js';
import { partsToReopen } from './settleBalance.js';

/** Gives up `amount` of what a party owes. A write-off has no row but its entries, whose `documentId` is its `id`. */
export const postWriteOff = (staff, { id, party, partyId, amount, reason }, settling) =>
  postCredit(
    staff,
    { party, partyId, amount, kind: 'write_off', documentId: id, note: reason },
    { ...settling, withinBalance: true },
  );

/** `standing` is what refunds and a cancellation have left of its `amount`. */
export const findWriteOff = async (staff, party, id) => {
  const entries = await BalanceEntry.ofBranches(staff).findAll({
    where: { party, kind: 'write_off', documentId: id },
    include: 'membership',
    order: ['id'],
  });
  const { partyId, branchId, date, at, note: reason, membership } = found(entries[0]);
  const totalOf = rows =>
    toMoney(Big(0).minus(sumOf(rows.map(row => row.amount))), staff.tenant.currency);
  return {
    id,
    partyId,
    branchId,
    date,
    at,
    reason,
    amount: totalOf(entries.filter(entry => !entry.isCorrection)),
    standing: totalOf(entries),
    staffName: membership.staffName,
  };
};

/** Makes what stands of a write-off owed again, by an entry of today. */
export const cancelWriteOff = async (staff, party, id, reason) => {
  await lockBalance((await findWriteOff(staff, party, id)).partyId);
  if (Big((await findWriteOff(staff, party, id)).standing).eq(0)) {
    throw new Conflict('balances.alreadyCancelled');
  }
  await cancelDocument(staff, id, reason);
};

/** Takes back a charge's write-offs until `amount` of it is open, or none is left. */
export const reopenWrittenOff = async (staff, charge, amount) => {
  for (const [settlement, part] of await partsToReopen(charge, 'write_off', amount)) {
    await takeBackSettlement(staff, settlement, part);
  }
};
