import { found, Refusal } from '@ambervial/domain/errors';
import { sumOf, toMoney } from '@ambervial/domain/money';
import { roleCan } from '@ambervial/domain/roles';
import Big from 'big.js';
import { col, fn, Op, where } from 'sequelize';
import { ClaimLine, Insurer } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { readBalance, withBalances } from '../entries/readBalances.js';

/** A `where` for the claim lines that no answer has settled yet, in a claim or not. */
export const UNANSWERED = { paid: null, amount: { [Op.gt]: 0 } };

const readsBalances = staff => roleCan(staff.role, 'read', 'finance');

export const findInsurer = async (staff, id) => found(await Insurer.ofTenant(staff).findByPk(id));

/** `findInsurer` for a new sale or cover. */
export const findAcceptedInsurer = async (staff, id) => {
  const insurer = await findInsurer(staff, id);
  if (insurer.archived) {
    throw new Refusal('insurers.lapse.archived', { name: insurer.name }, { field: 'insurerId' });
  }
  return insurer;
};

/** Where a balance stands. The three parts add up to it, and `toReceive` is below zero for money that came first. */
const readStages = async (staff, { id: insurerId, balance }) => {
  const sums = await ClaimLine.ofBranches(staff).findAll({
    attributes: ['claimId', [fn('sum', col('amount')), 'amount']],
    where: { insurerId, ...UNANSWERED },
    group: ['claimId'],
    raw: true,
  });
  const money = amount => toMoney(amount, staff.tenant.currency);
  const totalOf = rows => money(sumOf(rows.map(row => row.amount)));

  return {
    unclaimed: totalOf(sums.filter(row => !row.claimId)),
    waiting: totalOf(sums.filter(row => row.claimId)),
    toReceive: money(Big(balance).minus(totalOf(sums))),
  };
};

export const readInsurer = async (staff, id) => {
  const row = await findInsurer(staff, id);
  if (!readsBalances(staff)) {
    return row.get();
  }
  const [insurer] = await withBalances(staff, [row]);
  return { ...insurer, ...(await readStages(staff, insurer)) };
};

/** All of them, or those with a `name` however it is written. The archived come last. */
export const listInsurers = async (staff, { name }) => {
  const insurers = await Insurer.ofTenant(staff).findAll({
    where: name ? { [Op.and]: where(fn('name_key', col('name')), fn('name_key', name)) } : {},
    order: ['archived', 'name', 'id'],
  });
  if (!readsBalances(staff)) {
    return wholeList(insurers.map(insurer => insurer.get()));
  }
  const [items, totals] = await Promise.all([
    withBalances(staff, insurers),
    readBalance(staff, { party: 'insurer' }),
  ]);
  return { ...wholeList(items), totals };
};
