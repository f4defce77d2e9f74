import { randomUUID } from 'node:crypto';
import { branchOf } from '@ambervial/domain/branchReach';
import { Refusal } from '@ambervial/domain/errors';
import { neverSupplied, refuseMoreThan } from '@ambervial/domain/register/corrections';
import { planUndestroyed } from '@ambervial/domain/register/planMoves';
import { createOnce } from '../../../db/createOnce.js';
import { Sale, StockMove } from '../../../db/models/index.js';
import { moveStock } from '../../stock/ledger/ledger.js';
import { addEntry } from '../../stock/registerEntries/addEntry.js';
import { findSale } from '../receipts/findSale.js';
import { refundSale } from '../refunds/refundSale.js';
import { auditRegister, lockRegister } from './lockRegister.js';
import { findEntry } from './readEntries.js';

// A refund puts the stock, the money and the prescription right together.
const refundUnsupplied = async (staff, { entry, unitsBack, correction }) => {
  const { saleId, productId } = entry;
  const sale = await findSale(staff, saleId);
  await refundSale(staff, saleId, {
    id: randomUUID(),
    lines: [neverSupplied(sale, productId, unitsBack)],
    reason: correction.reason,
    correction: { address: entry.asCorrected.address, ...correction },
  });
};

const restoreUndestroyed = async (staff, { entry, register, unitsBack, correction }) => {
  const { branchId, productId, refId } = entry;
  const { batchId } = await StockMove.findOne({ where: { branchId, productId, refId } });
  const batch = register.batches.find(({ id }) => id === batchId);
  await moveStock(staff, [planUndestroyed(batch, unitsBack)], {
    reason: 'adjust',
    kind: 'found',
    note: correction.reason,
    entry: correction,
  });
};

const BRING_BACK = { supplied: refundUnsupplied, destroyed: restoreUndestroyed };

const changesTo = ({ asCorrected }, wanted) => {
  const given = Object.entries(wanted).filter(([, value]) => value !== null);
  const [field] = given.find(([name]) => !(name in asCorrected)) ?? [];
  if (field) {
    throw new Refusal('register.refusal.notCorrectable', {}, { field });
  }
  return Object.fromEntries(given.filter(([name, value]) => value !== asCorrected[name]));
};

/** Adds an entry that says what another should have said. `units` is how many really left. */
export const correctEntry = async (staff, entryId, { id, reason, ...wanted }) => {
  const { branchId, productId, saleId } = await findEntry(staff, entryId);
  const find = () => findEntry(staff, id);

  const create = async () => {
    await Sale.findByPk(saleId, { lock: 'NO KEY UPDATE' });
    const register = await lockRegister(branchOf(staff, branchId), productId);
    // Read under the lock, to see a correction that was being made meanwhile.
    const entry = await findEntry(staff, entryId);
    const { units, ...particulars } = changesTo(entry, wanted);
    const correction = {
      ...particulars,
      id,
      reason,
      saleId,
      kind: 'correction',
      correctsNumber: entry.number,
    };

    if (units === undefined) {
      await addEntry(staff, register, correction);
    } else {
      refuseMoreThan(entry.asCorrected.units, units);
      const unitsBack = entry.asCorrected.units - units;
      await BRING_BACK[entry.kind](staff, { entry, register, unitsBack, correction });
    }
    await auditRegister(staff, 'register.corrected', register);
    return find();
  };
  return createOnce({ id, sameAs: [entryId, reason, wanted], find, create });
};
