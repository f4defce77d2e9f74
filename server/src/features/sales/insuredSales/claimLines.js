import { toMoney } from '@ambervial/domain/money';
import Big from 'big.js';
import { insertTogether } from '../../../db/insertTogether.js';
import { ClaimLine } from '../../../db/models/index.js';
import { lowerRests } from './rests.js';

// Both run under the lock of the insurer's balance.

/** Keeps what an insurer owes for a sale, for its next claim. */
export const addClaimLine = ({ tenant }, sale, { partyId, amount }) => {
  const line = {
    saleId: sale.id,
    insurerId: partyId,
    branchId: sale.branchId,
    date: sale.businessDate,
    amount: toMoney(amount, tenant.currency),
  };
  return insertTogether([ClaimLine, [line]]);
};

/** Lowers it by the insurer's share of a refund, along with any rest that was written off or billed to the patient. */
export const refundClaimLine = async (staff, charge, amount) => {
  const where = { saleId: charge.documentId, insurerId: charge.partyId };
  const line = await ClaimLine.findOne({ where, raw: true });
  const left = toMoney(Big(line.amount).minus(amount), staff.tenant.currency);

  await ClaimLine.update({ amount: left, version: line.version + 1 }, { where });
  await lowerRests(staff, [line]);
};
