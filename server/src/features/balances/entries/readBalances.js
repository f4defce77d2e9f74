import { summariseBalance } from '@ambervial/domain/balances/ageing';
import { branchesOf } from '@ambervial/domain/branchReach';
import { col, fn, Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { BalanceEntry } from '../../../db/models/index.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';

// Each branch has its own account with a party, and staff see the sum of those that they reach.

const sumOpenEntries = (staff, { branchId, ...where }, by = ['dueDate']) =>
  BalanceEntry.ofBranches(staff, branchId).findAll({
    attributes: [...by, [fn('sum', col('open_amount')), 'openAmount']],
    where: { ...where, openAmount: { [Op.ne]: 0 } },
    group: [...by, fn('sign', col('open_amount'))],
    raw: true,
  });

const summariserFor = (staff, branchId) => {
  const [today] = branchesOf(staff, branchId).map(todayAt).sort();
  return entries => summariseBalance(entries, today, staff.tenant.currency);
};

/** The `balance`, `overdue` and `ageing` of one `partyId`, or of a whole kind of `party`. */
export const readBalance = async (staff, which) =>
  summariserFor(staff, which.branchId)(await sumOpenEntries(staff, which));

/** Adds the same three to each of several parties. */
export const withBalances = async (staff, parties) => {
  const partyId = parties.map(party => party.id);
  const entries = await sumOpenEntries(staff, { partyId }, ['partyId', 'dueDate']);
  const summarise = summariserFor(staff);
  return parties.map(party => ({
    ...party.get(),
    ...summarise(entries.filter(entry => entry.partyId === party.id)),
  }));
};

const IS_OWED = { openAmount: { [Op.gt]: 0 } };

export const findOpenCharges = (staff, partyId) =>
  BalanceEntry.ofBranches(staff).findAll({ where: { partyId, ...IS_OWED }, raw: true });

export const listOpenCharges = (staff, { branchId, ...where }, page) =>
  findPage(
    BalanceEntry.ofBranches(staff, branchId),
    { where: { ...where, ...IS_OWED }, order: ['dueDate', 'id'], raw: true },
    page,
  );

/** For each branch, the `count` and open `amount` of the charges that are due by a date. */
export const sumChargesDue = (staff, { branchId, ...where }, date) =>
  BalanceEntry.ofBranches(staff, branchId).count({
    attributes: ['branchId', [fn('sum', col('open_amount')), 'amount']],
    where: { ...where, ...IS_OWED, dueDate: { [Op.lte]: date } },
    group: ['branchId'],
  });
