import { changeToLot, lotKey } from '@ambervial/domain/stock/planCounts';
import { isNothing } from '@ambervial/domain/stock/quantity';
import { Op } from 'sequelize';
import { StocktakeLine } from '../../../db/models/index.js';

const COUNT_FIELDS = [
  'packSize',
  'expectedQty',
  'expectedLooseQty',
  'countedQty',
  'countedLooseQty',
];

export const IS_CHANGED = {
  [Op.or]: { changeQty: { [Op.ne]: 0 }, changeLooseQty: { [Op.ne]: 0 } },
};

const lineKey = lot => `${lot.productId} ${lotKey(lot)}`;

export const findLines = ({ id }, productIds) =>
  StocktakeLine.findAll({ where: { stocktakeId: id, productId: productIds }, raw: true });

/** Adds the lots' lines, or changes the `fields` of those that exist. A line keeps its first spelling of the lot number. */
const saveLines = async (stocktake, lots, fields) => {
  const stored = await findLines(
    stocktake,
    lots.map(lot => lot.productId),
  );
  const known = new Map(
    stored.map(line => [lineKey(line), { id: line.id, batchNo: line.batchNo }]),
  );
  const lines = lots.map(lot => ({
    ...lot,
    stocktakeId: stocktake.id,
    ...known.get(lineKey(lot)),
  }));
  await StocktakeLine.bulkCreate(lines, { updateOnDuplicate: fields, returning: false });
  return lines;
};

export const saveCountedLines = (stocktake, lots) => saveLines(stocktake, lots, COUNT_FIELDS);

/** Stores a closing stocktake's `followed` lots as its final lines. */
export const saveFollowedLines = stocktake => {
  const lots = stocktake.followed.map(({ changeQty, changeLooseQty, ...lot }) => ({
    ...lot,
    shiftedQty: changeQty - (lot.countedQty ?? 0) + (lot.expectedQty ?? 0),
    shiftedLooseQty: changeLooseQty - (lot.countedLooseQty ?? 0) + (lot.expectedLooseQty ?? 0),
  }));
  return saveLines(stocktake, lots, [
    ...COUNT_FIELDS,
    'costPrice',
    'shiftedQty',
    'shiftedLooseQty',
  ]);
};

/** The lots that posting changes. A stocktake's `followed` lots stand for the stored lines of their products. */
export const findChanges = async ({ id, followed }) => {
  const stored = await StocktakeLine.findAll({
    where: {
      stocktakeId: id,
      productId: { [Op.notIn]: followed.map(lot => lot.productId) },
      ...IS_CHANGED,
    },
    raw: true,
  });
  return [...stored, ...followed.filter(lot => !isNothing(changeToLot(lot)))];
};
