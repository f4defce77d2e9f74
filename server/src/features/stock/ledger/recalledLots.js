import { isSameLot } from '@ambervial/domain/stock/isSameLot';
import { Recall } from '../../../db/models/index.js';

const covers = (recall, lot) => recall.productId === lot.productId && isSameLot(recall, lot);

/** The recalls in force of any of these `{productId, batchNo}` lots. */
export const findRecallsOf = async lots => {
  const recalls = await Recall.findAll({
    where: { productId: [...new Set(lots.map(lot => lot.productId))], liftedAt: null },
    order: ['at', 'id'],
  });
  return recalls.filter(recall => lots.some(lot => covers(recall, lot)));
};

/** Adds `recalled` to each of these plain `{productId, batchNo}` lots. */
export const markRecalled = async lots => {
  const recalls = await findRecallsOf(lots);
  return lots.map(lot => ({ ...lot, recalled: recalls.some(recall => covers(recall, lot)) }));
};
