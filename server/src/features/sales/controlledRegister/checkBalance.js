import { branchOf } from '@ambervial/domain/branchReach';
import { Conflict, found } from '@ambervial/domain/errors';
import { planDifference, unitsIn } from '@ambervial/domain/register/planMoves';
import { createOnce } from '../../../db/createOnce.js';
import { moveStock } from '../../stock/ledger/ledger.js';
import { addEntry, readLastEntry } from '../../stock/registerEntries/addEntry.js';
import { auditRegister, lockRegister } from './lockRegister.js';
import { findEntry } from './readEntries.js';

/** The chosen batch, then those in stock, then the used-up ones from the newest. */
const likeliestFirst = (batches, batchId) => [
  ...new Set([
    ...(batchId ? [found(batches.find(({ id }) => id === batchId))] : []),
    ...batches.filter(unitsIn),
    ...batches.toReversed(),
  ]),
];

/** Enters a count. With `putRight`, its difference is booked as missing or found. */
export const checkBalance = (staff, { id, productId, countedUnits, putRight, ...request }) => {
  const branch = branchOf(staff, request.branchId);
  const find = () => findEntry(staff, id);

  const create = async () => {
    const register = await lockRegister(branch, productId);
    const { balance } = await readLastEntry(branch.id, productId);
    if ((request.expectedBalance ?? balance) !== balance) {
      throw new Conflict('register.refusal.movedMeanwhile', {}, { details: { balance } });
    }
    const difference = countedUnits - balance;

    if (putRight && difference !== 0) {
      const batches = likeliestFirst(register.batches, putRight.batchId);
      await moveStock(staff, planDifference(batches, difference), {
        reason: 'adjust',
        kind: difference < 0 ? 'missing' : 'found',
        note: putRight.reason,
        entry: { id, countedUnits },
      });
    } else {
      await addEntry(staff, register, {
        id,
        kind: 'checked',
        countedUnits,
        reason: putRight?.reason,
      });
    }
    await auditRegister(
      staff,
      difference === 0 ? 'register.agreed' : 'register.differed',
      register,
    );
    return find();
  };
  return createOnce({ id, sameAs: [branch.id, productId, countedUnits, putRight], find, create });
};
