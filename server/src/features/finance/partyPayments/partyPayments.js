import { PARTIES } from '@ambervial/domain/balances/parties';
import { branchOf } from '@ambervial/domain/branchReach';
import { Conflict, found } from '@ambervial/domain/errors';
import { isInOpenTill, tillDateOfCancellation } from '@ambervial/domain/finance/till';
import { toMoney } from '@ambervial/domain/money';
import Big from 'big.js';
import { PartyPayment, Till } from '../../../db/models/index.js';
import { cancelDocument } from '../../balances/entries/postEntry.js';
import { postPayment } from '../../balances/entries/postPayment.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { moveMoney } from '../cashDrawer/moveMoney.js';
import { holdTill } from '../cashDrawer/openTill.js';
import { payOut } from '../cashDrawer/payOut.js';
import { shiftOfCancellation } from '../shifts/shiftOfPayment.js';

/**
 * Records a payment to or from a party, in the till and on its balance, in the caller's transaction.
 * `settling` is the last argument of `postPayment`.
 */
export const recordPayment = async (staff, details, settling) => {
  const enterInTill = PARTIES[details.party].owe ? moveMoney : payOut;
  const payment = await PartyPayment.create({ ...details, ...(await enterInTill(staff, details)) });
  await postPayment(staff, payment.get(), settling);
  return payment;
};

export const findPayment = async (staff, party, id) => {
  const payment = found(
    await PartyPayment.ofBranches(staff).findOne({
      where: { id, party, cancelsId: null },
      include: [{ association: 'membership', include: 'formerNames' }, 'cancellation'],
    }),
  );
  const { closedThrough } = await Till.findByPk(payment.branchId);
  return {
    ...payment.get(),
    staffName: payment.membership.nameAt(payment.at),
    inOpenTill: isInOpenTill(payment, { closedThrough }),
    cancelledAt: payment.cancellation?.at ?? null,
    cancelReason: payment.cancellation?.note ?? null,
  };
};

export const oppositeOf = ({ amount, rounding }, currency) => ({
  amount: toMoney(Big(0).minus(amount), currency),
  rounding: toMoney(Big(0).minus(rounding), currency),
});

/** Undoes a payment that `findPayment` gave, by an entry of today. It runs in the caller's transaction. */
export const cancelPayment = async (staff, payment, cancellation) => {
  const { id, party, partyId, branchId, method } = payment;
  const branch = branchOf(staff, branchId);
  const days = await holdTill(branch);
  if (await PartyPayment.findOne({ where: { cancelsId: id } })) {
    throw new Conflict('balances.alreadyCancelled');
  }

  await PartyPayment.create({
    party,
    partyId,
    branchId,
    method,
    cancelsId: id,
    ...oppositeOf(payment, staff.tenant.currency),
    note: cancellation.reason,
    businessDate: todayAt(branch),
    shiftId: await shiftOfCancellation(staff, payment, cancellation, days),
    tillDate: tillDateOfCancellation(payment, cancellation, days),
    membershipId: staff.id,
  });
  await cancelDocument(staff, id, cancellation.reason);
};
