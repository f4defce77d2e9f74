import { Refusal } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { sumOf, toMoney } from '@ambervial/domain/money';
import { Op } from 'sequelize';
import { createOnce } from '../../../db/createOnce.js';
import { Claim, ClaimLine } from '../../../db/models/index.js';
import { nextNumber } from '../../../db/nextNumber.js';
import { lockBalance } from '../../balances/entries/queries.js';
import { findInsurer, UNANSWERED } from '../../balances/insurers/readInsurers.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { readClaim } from './readClaims.js';
import { recordClaimChange } from './recordClaimChange.js';

/** The `lines` that a claim would take: the oldest of the period that are in no other. Either end may be left out. */
export const readUnclaimed = async (staff, { insurerId, branchId, from, to }) => {
  await findInsurer(staff, insurerId);
  if (from && to && from > to) {
    throw new Refusal('reports.backwards', {}, { field: 'from' });
  }
  const inPeriod = [from && { date: { [Op.gte]: from } }, to && { date: { [Op.lte]: to } }];
  const rows = await ClaimLine.ofBranches(staff, branchId).findAll({
    attributes: ['saleId', 'branchId', 'date', 'amount'],
    where: { insurerId, claimId: null, ...UNANSWERED, [Op.and]: inPeriod.filter(Boolean) },
    order: ['date', 'saleId'],
    limit: LIMITS.claimSales + 1,
    raw: true,
  });
  const lines = rows.slice(0, LIMITS.claimSales);

  return {
    lines,
    saleCount: lines.length,
    total: toMoney(sumOf(lines.map(line => line.amount)), staff.tenant.currency),
    hasMore: rows.length > lines.length,
  };
};

export const makeClaim = (staff, details) => {
  const { id, insurerId } = details;
  const find = () => readClaim(staff, id);

  const create = async () => {
    const number = await nextNumber(staff.tenantId, 'claim');
    await lockBalance(insurerId);
    const { lines, saleCount, total } = await readUnclaimed(staff, details);
    if (saleCount === 0) {
      throw new Refusal('insurers.nothingToClaim');
    }

    await Claim.create({
      id,
      insurerId,
      number,
      tenantId: staff.tenantId,
      membershipId: staff.id,
      branchIds: [...new Set(lines.map(line => line.branchId))],
      from: details.from ?? lines[0].date,
      to: details.to ?? lines.at(-1).date,
      date: staff.branches.map(todayAt).sort().at(-1),
      firstTotal: total,
    });
    await ClaimLine.update(
      { claimId: id },
      { where: { insurerId, saleId: lines.map(line => line.saleId) } },
    );
    const claim = await find();
    await recordClaimChange(staff, 'claim.made', claim, { claimedAmount: total });
    return claim;
  };
  return createOnce({ id, sameAs: [staff.tenantId, details], find, create });
};
