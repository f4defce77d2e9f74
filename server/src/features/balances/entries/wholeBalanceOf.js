import { toMoney } from '@ambervial/domain/money';
import { DataTypes, Op } from 'sequelize';
import { BalanceEntry } from '../../../db/models/index.js';

/** The balance of a `{partyId}` at every branch, or at its `branchId`, whoever asks. */
export const wholeBalanceOf = async (whose, currency) => {
  const where = { ...whose, openAmount: { [Op.ne]: 0 } };
  const balance = await BalanceEntry.sum('openAmount', { where, dataType: DataTypes.TEXT });
  return toMoney(balance ?? 0, currency);
};
