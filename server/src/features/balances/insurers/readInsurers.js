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

/** Adds each balance, and three parts that add up to it. `toReceive` is below zero for money that came first. */
const withAccounts = async (staff, insurers) => {
  const sums = await ClaimLine.ofBranches(staff).findAll({
    attributes: ['insurerId', 'claimId', [fn('sum', col('amount')), 'amount']],
    where: { insurerId: insurers.map(insurer => insurer.id), ...UNANSWERED },
    group: ['insurerId', 'claimId'],
    raw: true,
  });
  const money = amount => toMoney(amount, staff.tenant.currency);
  const totalOf = rows => money(sumOf(rows.map(row => row.amount)));

  return (await withBalances(staff, insurers)).map(insurer => {
    const own = sums.filter(row => row.insurerId === insurer.id);
    return {
      ...insurer,
      unclaimed: totalOf(own.filter(row => !row.claimId)),
      waiting: totalOf(own.filter(row => row.claimId)),
      toReceive: money(Big(insurer.balance).minus(totalOf(own))),
    };
  });
};

const shownTo = (staff, insurers) =>
  readsBalances(staff) ? withAccounts(staff, insurers) : insurers.map(insurer => insurer.get());

export const readInsurer = async (staff, id) =>
  (await shownTo(staff, [await findInsurer(staff, id)]))[0];

/** All of them, or those with a `name` however it is written. The archived come last. */
export const listInsurers = async (staff, { name }) => {
  const insurers = await Insurer.ofTenant(staff).findAll({
    where: name ? { [Op.and]: where(fn('name_key', col('name')), fn('name_key', name)) } : {},
    order: ['archived', 'name', 'id'],
  });
  const [items, totals] = await Promise.all([
    shownTo(staff, insurers),
    readsBalances(staff) ? readBalance(staff, { party: 'insurer' }) : undefined,
  ]);
  return { ...wholeList(items), totals };
};
