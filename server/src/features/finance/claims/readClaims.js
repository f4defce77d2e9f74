import { branchIdsOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import {
  outcomeOf,
  referenceOfClaim,
  statusOfClaim,
  unpaidOf,
} from '@ambervial/domain/insurance/claims';
import { toMoney } from '@ambervial/domain/money';
import { Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { Claim } from '../../../db/models/index.js';
import { readClaimLines, sumClaims } from './queries.js';

const inReach = (staff, where) => ({
  where: { ...where, branchIds: { [Op.contained]: branchIdsOf(staff) } },
  include: ['insurer'],
});

const withTotals = async ({ tenant }, claims) => {
  const rows = await sumClaims(claims.map(claim => claim.id));
  return claims.map(claim => {
    const { id, saleCount, ...sums } = rows.find(row => row.id === claim.id);
    const totals = Object.fromEntries(
      Object.entries(sums).map(([name, sum]) => [name, toMoney(sum ?? 0, tenant.currency)]),
    );
    const summed = { ...claim.get(), ...totals, saleCount, insurerName: claim.insurer.name };
    return { ...summed, reference: referenceOfClaim(claim), status: statusOfClaim(summed) };
  });
};

export const findClaim = async (staff, id) =>
  found(await Claim.ofTenant(staff).findOne(inReach(staff, { id })));

export const readClaim = async (staff, id) => {
  const [claim] = await withTotals(staff, [await findClaim(staff, id)]);
  const lines = (await readClaimLines(id)).map(line => ({
    ...line,
    outcome: outcomeOf(line),
    unpaid: toMoney(unpaidOf(line), staff.tenant.currency),
  }));
  return { ...claim, lines };
};

export const listClaims = async (staff, { insurerId, number, ...page }) => {
  const where = { ...(insurerId && { insurerId }), ...(number && { number }) };
  const { items, nextCursor } = await findPage(
    Claim.ofTenant(staff),
    { ...inReach(staff, where), order: ['number'], descending: true },
    page,
  );
  return { items: await withTotals(staff, items), nextCursor };
};
