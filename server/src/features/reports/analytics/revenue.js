import { revenueByDay } from '@ambervial/domain/finance/revenueByDay';
import { Op } from 'sequelize';
import { DailySale } from '../../../db/models/index.js';

export const readRevenue = async ({ branchIds, from, to, currency }) => {
  const takings = await DailySale.findAll({
    attributes: ['date', 'total', 'tax'],
    where: { branchId: branchIds, date: { [Op.between]: [from, to] } },
    raw: true,
  });
  return { from, to, ...revenueByDay(takings, { from, to }, currency) };
};
