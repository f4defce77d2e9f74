import { found } from '@ambervial/domain/errors';
import { toMoney } from '@ambervial/domain/money';
import { totalChanges, valueOfPlan } from '@ambervial/domain/stock/planCounts';
import { findPage } from '../../../db/findPage.js';
import { Stocktake, StocktakeLine } from '../../../db/models/index.js';
import { followCounts, questionsOf } from './followCounts.js';
import { findChanges } from './lines.js';
import { planPosting } from './planPosting.js';

const STAFF = ['opener', 'closer'].map(association => ({ association, attributes: ['staffName'] }));

const describeStocktake = stocktake => {
  const { opener, closer, ...fields } = stocktake.get();
  return { ...fields, byName: (closer ?? opener).staffName };
};

export const listStocktakes = async (staff, { branchId, ...page }) => {
  const { items, nextCursor } = await findPage(
    Stocktake.ofBranches(staff, branchId),
    { include: STAFF, order: ['number'], descending: true },
    page,
  );
  return { items: items.map(describeStocktake), nextCursor };
};

export const findStocktake = async (staff, id) =>
  describeStocktake(found(await Stocktake.ofBranches(staff).findByPk(id, { include: STAFF })));

/** A stocktake with what posting it changes, and the number of its questions. */
export const summarizeStocktake = async (staff, id) => {
  const stocktake = await findStocktake(staff, id);
  const current = await followCounts(staff, stocktake);
  const changes = await findChanges(current);
  const value = stocktake.varianceValue ?? valueOfPlan(await planPosting(stocktake, changes));
  return {
    ...stocktake,
    counted: await StocktakeLine.count({
      where: { stocktakeId: id },
      col: 'productId',
      distinct: true,
    }),
    ...totalChanges(changes),
    varianceValue: toMoney(value, staff.tenant.currency),
    questions: questionsOf(current).length,
  };
};
