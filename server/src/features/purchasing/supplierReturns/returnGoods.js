import { branchOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { creditFor } from '@ambervial/domain/supplierReturns/creditFor';
import { creditsByBranch } from '@ambervial/domain/supplierReturns/creditsByBranch';
import { moveOut } from '@ambervial/domain/supplierReturns/returnMoves';
import Big from 'big.js';
import { createOnce } from '../../../db/createOnce.js';
import { StockBatch, SupplierReturn, SupplierReturnLine } from '../../../db/models/index.js';
import { nextNumber } from '../../../db/nextNumber.js';
import { postEntry } from '../../balances/entries/postEntry.js';
import { audit } from '../../identity/audit/audit.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { moveStock } from '../../stock/ledger/ledger.js';
import { lockProducts } from '../../stock/ledger/queries.js';
import { findSupplier } from '../suppliers/readSuppliers.js';
import { findReturn } from './findReturn.js';
import { recordCredit } from './recordCredit.js';
import { findBatchesAsBought } from './returnableBatches.js';

/** Takes the lines out of stock, and gives each with its `value`, and the invoice that it came on. */
const takeOut = async (staff, branch, { id: refId, supplierId, lines, reason: note }) => {
  const where = { id: lines.map(line => line.batchId) };
  const unlocked = await StockBatch.findAll({ attributes: ['productId'], where });
  await lockProducts(
    branch.id,
    unlocked.map(batch => batch.productId),
  );
  const batches = await findBatchesAsBought(branch, where);
  const batchOf = line => found(batches.find(batch => batch.id === line.batchId));

  const moves = await moveStock(
    staff,
    lines.map((line, position) => moveOut(batchOf(line), line, position)),
    { reason: 'supplier_return', kind: 'sent_back', refId, note, supplierId },
  );
  return lines.map((line, position) => {
    const { packSize, taxRate, delivery } = batchOf(line);
    const invoice = delivery?.supplierId === supplierId ? delivery : undefined;
    return {
      ...line,
      position,
      packSize,
      taxRate,
      value: Big(moves.find(move => move.batchId === line.batchId).value)
        .abs()
        .toFixed(),
      deliveryId: invoice?.id,
      delivery: invoice,
    };
  });
};

const postCreditNote = async (staff, sent, lines) => {
  for (const credit of creditsByBranch(lines, sent.branchId)) {
    await postEntry(staff, {
      ...credit,
      party: 'supplier',
      partyId: sent.supplierId,
      kind: 'credit_note',
      documentId: sent.id,
      reference: String(sent.number),
      date: sent.businessDate,
      note: sent.reason,
    });
  }
};

/** Sends goods back to a supplier, and books the credit note for them. */
export const returnGoods = (staff, details) => {
  const { id } = details;
  const find = () => findReturn(staff, id);

  const create = async () => {
    const branch = branchOf(staff, details.branchId);
    const { name } = await findSupplier(staff, details.supplierId);
    const { lines, ...figures } = creditFor(
      { lines: await takeOut(staff, branch, details), credit: details.credit },
      staff.tenant.currency,
    );

    const sent = await SupplierReturn.create({
      ...details,
      ...figures,
      agreedCredit: details.credit,
      branchId: branch.id,
      number: await nextNumber(staff.tenantId, 'supplierReturn'),
      businessDate: todayAt(branch),
      membershipId: staff.id,
    });
    await SupplierReturnLine.bulkCreate(lines.map(line => ({ ...line, supplierReturnId: id })));
    await recordCredit(sent, lines);
    await postCreditNote(staff, sent, lines);
    await audit(staff, 'supplierReturn.made', sent, {
      name,
      number: sent.number,
      creditAmount: sent.total,
    });
    return find();
  };
  return createOnce({ id, sameAs: [staff.tenantId, details], find, create });
};
