import { settle } from '@ambervial/domain/balances/settle';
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
