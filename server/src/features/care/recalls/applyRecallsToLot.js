import { NotAllowed } from '@ambervial/domain/errors';
import { roleCan } from '@ambervial/domain/roles';
import { isSameLot } from '@ambervial/domain/stock/isSameLot';
import { findRecallsOf } from '../../stock/ledger/recalledLots.js';
import { quarantineLot } from './quarantine.js';
import { holdersOfLot } from './queries.js';
import { tellTheRest } from './tellCustomers.js';

/** Goods that turn out to be of a recalled lot join its recall. Only who may lift a recall may take goods out of one. */
export const applyRecallsToLot = async ({ staff, productId, before, after }) => {
  if (isSameLot(before, after)) {
    return;
  }
  const [left] = await findRecallsOf([{ productId, ...before }]);
  if (left && !roleCan(staff.role, 'write', 'quarantine')) {
    throw new NotAllowed('stock.recalledKeepsLot', { batchNo: left.batchNo }, { field: 'batchNo' });
  }
  for (const recall of await findRecallsOf([{ productId, ...after }])) {
    await quarantineLot(staff, recall);
    await tellTheRest(recall, await holdersOfLot(recall));
  }
};
