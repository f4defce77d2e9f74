import { settle } from '@ambervial/domain/balances/settle';
import { leastOf } from '@ambervial/domain/money';
import Big from 'big.js';
import { Op } from 'sequelize';
import { BalanceEntry, Settlement } from '../../../db/models/index.js';

/** Sets a party's open credits at a branch against its open charges there. */
export const settleCredits = async ({ partyId, branchId }, wishes) => {
  const entries = await BalanceEntry.findAll({
    attributes: ['id', 'dueDate', 'openAmount'],
    where: { partyId, branchId, openAmount: { [Op.ne]: 0 } },
    raw: true,
  });
  const { settlements, openAmounts } = settle(entries, wishes);
  const changed = entries.filter(({ id, openAmount }) => !Big(openAmount).eq(openAmounts.get(id)));

  await Settlement.bulkCreate(settlements, { returning: false });
  // All but a few are settled in full, and so share one statement.
  for (const openAmount of new Set(changed.map(({ id }) => openAmounts.get(id)))) {
    const ids = changed.map(({ id }) => id).filter(id => openAmounts.get(id) === openAmount);
    await BalanceEntry.update({ openAmount }, { where: { id: ids } });
  }
};

/** `settleCredits` for a party that may have none, whose open charges then need no reading. */
export const settleBalance = async ({ partyId, branchId }, wishes) => {
  const credits = { partyId, branchId, openAmount: { [Op.lt]: 0 } };
  if (await BalanceEntry.findOne({ attributes: ['id'], where: credits, raw: true })) {
    await settleCredits({ partyId, branchId }, wishes);
  }
};

/** Lowers a settlement by `part`, so that its charge is open for as much again. The caller sees to its credit. */
export const lowerSettlement = async (settlement, part) => {
  const kept = Big(settlement.amount).minus(part);
  await (kept.gt(0) ? settlement.update({ amount: kept.toFixed() }) : settlement.destroy());
  const charge = await settlement.getCharge();
  await charge.update({ openAmount: part.plus(charge.openAmount).toFixed() });
};

/** A charge's settlements by credits of one `kind`, the latest first. */
export const findSettlements = (charge, kind) =>
  Settlement.findAll({
    where: { chargeId: charge.id },
    include: { association: 'credit', where: { kind } },
    order: [['id', 'DESC']],
  });

/** The `[settlement, part]` pairs of that kind to take back, until `amount` of the charge is open or none is left. */
export const partsToReopen = async (charge, kind, amount) => {
  let lacking = Big(amount).minus(charge.openAmount);
  const parts = [];
  for (const settlement of lacking.gt(0) ? await findSettlements(charge, kind) : []) {
    const part = leastOf(lacking, settlement.amount);
    lacking = lacking.minus(part);
    parts.push([settlement, part]);
  }
  return parts.filter(([, part]) => part.gt(0));
};

/** Frees the payments that settled a charge until `amount` of it is open. Post a credit next, which sets them anew. */
export const reopenPaid = async (charge, amount) => {
  for (const [settlement, part] of await partsToReopen(charge, 'payment', amount)) {
    await lowerSettlement(settlement, part);
    const credit = await settlement.getCredit();
    await credit.update({ openAmount: Big(credit.openAmount).minus(part).toFixed() });
  }
};

/** Takes back an entry's settlements, which opens the entries at their other ends again. Gives those settlements. */
export const unsettle = async ({ id }) => {
  const where = { [Op.or]: { chargeId: id, creditId: id } };
  const settlements = await Settlement.findAll({ where, order: ['id'], raw: true });

  for (const { chargeId, creditId, amount } of settlements) {
    const other = await BalanceEntry.findByPk(chargeId === id ? creditId : chargeId);
    const reopened = chargeId === id ? Big(amount).neg() : Big(amount);
    await other.update({ openAmount: reopened.plus(other.openAmount).toFixed() });
  }
  await Settlement.destroy({ where });
  return settlements;
};
