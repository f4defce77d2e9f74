import { debtsOf, isOnAccount } from '@ambervial/domain/balances/debtsOf';
import { Refusal } from '@ambervial/domain/errors';
import { BalanceEntry, ClaimLine } from '../../../db/models/index.js';
import { postEntry } from '../../balances/entries/postEntry.js';
import { lockBalances } from '../../balances/entries/queries.js';
import { reopenWrittenOff } from '../../balances/entries/writeOffs.js';
import { addClaimLine, refundClaimLine } from '../insuredSales/claimLines.js';
import { findRebills } from '../insuredSales/rests.js';

// The one place where a sale or a refund changes a balance. For one that was simply paid, it runs no statement.

const partiesOf = rows => rows.map(row => row.partyId);

const MAKES_ROOM_FOR_REFUND = { patient: reopenWrittenOff, insurer: refundClaimLine };

const entryFor = ({ id, branchId, businessDate }, { receiptNo }) => ({
  branchId,
  documentId: id,
  date: businessDate,
  reference: String(receiptNo),
});

/** Charges the patient with what a sale left on account, and each insurer that it names with its share. */
export const postSaleDebts = async (staff, sale, payments) => {
  if (payments.some(isOnAccount) && !sale.patientId) {
    throw new Refusal('balances.needsPatient', {}, { field: 'patientId' });
  }
  const debts = debtsOf(payments, sale.patientId);
  // Each entry locks its own balance, so only several need putting in order.
  if (debts.length > 1) {
    await lockBalances(partiesOf(debts));
  }
  for (const debt of debts) {
    await postEntry(staff, { ...debt, ...entryFor(sale, sale), kind: 'sale' });
    if (debt.party === 'insurer') {
      await addClaimLine(staff, sale, debt);
    }
  }
};

/** A sale's charges, the latest first. They say who owes it even after its patient's record is erased. */
export const findSaleCharges = async ({ id, payments }) =>
  payments.some(payment => isOnAccount(payment) || payment.insurerId)
    ? BalanceEntry.findAll({
        where: { documentId: id, kind: ['sale', 'moved_in'] },
        order: [['id', 'DESC']],
      })
    : [];

/**
 * Holds the balances that a refund of a locked sale would change, with that of whoever has been billed for an insurer's
 * rest, or may be meanwhile. Call it after locking the till.
 */
export const lockSaleDebts = async sale => {
  const charges = await findSaleCharges(sale);
  if (charges.length > 0) {
    const rebills = await findRebills(await ClaimLine.findAll({ where: { saleId: sale.id } }));
    await lockBalances(partiesOf([...charges, ...rebills]).concat(sale.patientId ?? []));
  }
};

/** Credits each of them with its share of a refund. What was written off is taken back first, so it never becomes credit. */
export const postRefundDebts = async (staff, sale, refund, shares) => {
  const charges = await findSaleCharges(sale);
  const debts = debtsOf(
    shares.map(share => ({ ...sale.payments[share.paymentIndex], ...share })),
    charges.find(charge => charge.party === 'patient')?.partyId,
  );
  for (const { amount, ...debtor } of debts) {
    const charge = charges.find(({ partyId }) => partyId === debtor.partyId);
    await MAKES_ROOM_FOR_REFUND[debtor.party](staff, await charge.reload(), amount);
    await postEntry(staff, {
      ...debtor,
      ...entryFor(refund, sale),
      kind: 'refund',
      amount: amount.neg(),
      against: [{ documentId: sale.id }],
    });
  }
};
