import { branchOf } from '@ambervial/domain/branchReach';
import { planDestruction } from '@ambervial/domain/register/planMoves';
import { createOnce, isRepeat } from '../../../db/createOnce.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { findBatch } from '../../stock/batches/readBatches.js';
import { moveStock } from '../../stock/ledger/ledger.js';
import { auditRegister, lockRegister } from './lockRegister.js';
import { findEntry } from './readEntries.js';
import { verifyWitness } from './witnesses.js';

const EXPIRED = { reason: 'expire', kind: 'expired' };
const DAMAGED = { reason: 'adjust', kind: 'damaged' };

/** Writes off units of a controlled product that a second person saw destroyed. */
export const destroyUnits = async (
  { person, staff },
  { id, batchId, units, reason, ...request },
) => {
  const { branchId, productId } = await findBatch(staff, batchId);
  const branch = branchOf(staff, branchId);
  const witness =
    !(await isRepeat(id)) && (await verifyWitness({ person, staff }, branch, request));
  const find = () => findEntry(staff, id);

  const create = async () => {
    const register = await lockRegister(branch, productId);
    const batch = register.batches.find(locked => locked.id === batchId);
    await moveStock(staff, [planDestruction(batch, units)], {
      ...(batch.expiry && batch.expiry < todayAt(branch) ? EXPIRED : DAMAGED),
      refId: id,
      note: reason,
      entry: { id, kind: 'destroyed', ...witness },
    });
    await auditRegister(staff, 'register.destroyed', register);
    return find();
  };
  return createOnce({ id, sameAs: [batchId, units, reason], find, create });
};
