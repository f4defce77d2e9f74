import { lotKey } from '@ambervial/domain/stock/planCounts';
import { Op } from 'sequelize';
import { StocktakeLine } from '../../../db/models/index.js';

const lineKey = lot => `${lot.productId} ${lotKey(lot)}`;

export const findLines = ({ id }, productIds) =>
  StocktakeLine.findAll({ where: { stocktakeId: id, productId: productIds }, raw: true });

/** Adds the lots' lines, or changes the `fields` of those that exist. A line keeps its first spelling of the lot number. */
const saveLines = async (stocktake, lots, fields) => {
  const stored = await findLines(
    stocktake,
    lots.map(lot => lot.productId),
  );
  const spellings = new Map(stored.map(line => [lineKey(line), line.batchNo]));
  const lines = lots.map(lot => ({
    ...lot,
    stocktakeId: stocktake.id,
    batchNo: spellings.get(lineKey(lot)) ?? lot.batchNo,
  }));
  await StocktakeLine.bulkCreate(lines, { updateOnDuplicate: fields, returning: false });
  return lines;
};

export const saveCountedLines = (stocktake, lots) =>
  saveLines(stocktake, lots, ['expectedQty', 'countedQty']);

/** Stores a closing stocktake's `followed` lots as its final lines. */
export const saveFollowedLines = stocktake => {
  const lots = stocktake.followed.map(({ changeQty, ...lot }) => ({
    ...lot,
    shiftedQty: changeQty - (lot.countedQty === null ? 0 : lot.countedQty - lot.expectedQty),
  }));
  return saveLines(stocktake, lots, ['expectedQty', 'countedQty', 'costPrice', 'shiftedQty']);
};

/** The lots that posting changes. A stocktake's `followed` lots stand for the stored lines of their products. */
export const findChanges = async ({ id, followed }) => {
  const stored = await StocktakeLine.findAll({
    where: {
      stocktakeId: id,
      productId: { [Op.notIn]: followed.map(lot => lot.productId) },
      changeQty: { [Op.ne]: 0 },
    },
    raw: true,
  });
  return [...stored, ...followed.filter(lot => lot.changeQty !== 0)];
};
