import { onHandOf, unitsOf } from '@ambervial/domain/stock/quantity';
import { lockEverywhere } from '../ledger/lockStock.js';
import { readStock } from '../ledger/readStock.js';
import { addEntry, readLastEntry } from './addEntry.js';

const enterChange = async (staff, branch, { before, after }) => {
  const register = { branchId: branch.id, product: { ...after, tenantId: staff.tenantId } };
  const last = await readLastEntry(branch.id, after.id);
  const shelf = (await readStock(branch, [after.id], { onHand: true })).get(after.id);
  const units = unitsOf(onHandOf(shelf), after.packSize) - last.balance;
  if (last.number === 0 && units === 0) {
    return;
  }
  await addEntry(
    staff,
    register,
    after.controlled
      ? { kind: before.controlled ? 'pack_size' : 'opening', units }
      : { kind: 'closed' },
  );
};

/** Opens, closes or restates each branch's register for the `{before, after}` changes of products. */
export const followControl = async (staff, changes) => {
  const branches = await lockEverywhere(
    staff,
    changes.map(({ after }) => after.id),
  );
  for (const branch of branches) {
    for (const change of changes) {
      await enterChange(staff, branch, change);
    }
  }
};
