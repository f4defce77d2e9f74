import { kindOfEntry } from '@ambervial/domain/register/kindOfEntry';
import { Branch, RegisterEntry, StockBatch, Supplier } from '../../../db/models/index.js';
import { addEntry } from './addEntry.js';
import { supplyParticulars } from './supplyParticulars.js';

const asParty = row => ({ party: row?.name, address: row?.address });

const supplier = async ({ cause, batches }) =>
  asParty(await Supplier.findByPk(cause.supplierId ?? batches[0].supplierId));

const otherBranch = async ({ cause }) => asParty(await Branch.findByPk(cause.otherBranchId));

const patientOfRefund = async ({ cause: { saleId = null }, product }) => {
  const supply = await RegisterEntry.findOne({
    where: { saleId, productId: product.id, kind: 'supplied' },
  });
  return { saleId, party: supply?.party, address: supply?.address };
};

// Each gives an entry's particulars, or refuses the move for lack of them.
const PARTICULARS = {
  received: supplier,
  sent_back: supplier,
  correction: supplier,
  transfer_in: otherBranch,
  transfer_out: otherBranch,
  supplied: supplyParticulars,
  refunded: patientOfRefund,
};

const enterTogether = async (staff, moves, cause) => {
  const batches = await StockBatch.findAll({
    where: { id: moves.map(move => move.batchId) },
    include: ['product'],
    order: ['expiry', 'id'],
  });
  const [{ branchId, product }] = batches;
  const units = moves.reduce((sum, move) => sum + move.units, 0);
  const kind = kindOfEntry(cause, units);

  await addEntry(
    staff,
    { branchId, product },
    {
      kind,
      units,
      lots: [...new Set(batches.flatMap(batch => batch.batchNo ?? []))],
      reason: cause.note,
      refId: cause.refId,
      at: cause.at,
      ...(await PARTICULARS[kind]?.({ cause, batches, product })),
      ...cause.entry,
    },
  );
};

/** Makes one entry for each product and branch among the ledger's moves of controlled products. */
export const enterMoves = async (staff, moves, cause) => {
  const registerOf = move => `${move.branchId} ${move.productId}`;
  for (const register of new Set(moves.map(registerOf))) {
    const together = moves.filter(move => registerOf(move) === register);
    await enterTogether(staff, together, cause);
  }
};

/** No stock moves when a delivery's supplier is put right, yet the register has named the wrong one. */
export const enterCorrectedSupplier = async (staff, batchIds, cause) => {
  const batches = await StockBatch.findAll({
    where: { id: batchIds },
    include: { association: 'product', attributes: [], where: { controlled: true } },
  });
  await enterMoves(
    staff,
    batches.map(({ id, branchId, productId }) => ({ batchId: id, branchId, productId, units: 0 })),
    { ...cause, reason: 'correction' },
  );
};
