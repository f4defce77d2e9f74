import { Conflict } from '@ambervial/domain/errors';
import { correctedCredit } from '@ambervial/domain/supplierReturns/correctedCredit';
import { creditsByBranch } from '@ambervial/domain/supplierReturns/creditsByBranch';
import Big from 'big.js';
import { SupplierReturn, SupplierReturnLine } from '../../../db/models/index.js';
import { amendCredit } from '../../balances/entries/postEntry.js';
import { bookReturnedCost } from '../../stock/ledger/bookCost.js';
import { recordCredit } from './recordCredit.js';

/** Locks and gives the returns that sent goods of a delivery back. */
export const lockReturnsOf = async ({ id: deliveryId }) => {
  const lines = await SupplierReturnLine.findAll({ where: { deliveryId } });
  return SupplierReturn.findAll({
    where: { id: lines.map(line => line.supplierReturnId), cancelledOn: null },
    order: ['number'],
    lock: 'NO KEY UPDATE',
  });
};

const correctReturn = async (staff, sent, { supplierId, pairs }, note) => {
  if (supplierId !== sent.supplierId) {
    throw new Conflict(
      'deliveries.partlySentBack',
      { number: sent.number },
      { field: 'supplierId' },
    );
  }
  const stored = await sent.getLines({ include: ['batch', 'delivery'], order: ['position'] });
  const { lines, ...figures } = correctedCredit(
    { lines: stored.map(line => line.toJSON()), agreedCredit: sent.agreedCredit },
    pairs,
    staff.tenant.currency,
  );

  for (const [index, line] of stored.entries()) {
    const { value, taxRate, net, tax } = lines[index];
    await bookReturnedCost(staff, line.batch, Big(value).minus(line.value), {
      refId: sent.id,
      note,
    });
    await line.update({ value, taxRate, net, tax });
  }
  await sent.update(figures);
  await recordCredit(sent, lines);
  for (const credit of creditsByBranch(lines, sent.branchId)) {
    await amendCredit(staff, sent.id, { ...credit, note });
  }
};

/** Brings the credit notes of locked `returns` into line with the `plan` that corrects their delivery. */
export const correctReturns = async (staff, returns, plan, note) => {
  for (const sent of returns) {
    await correctReturn(staff, sent, plan, note);
  }
};
