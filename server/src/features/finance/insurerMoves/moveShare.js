import { branchOf } from '@ambervial/domain/branchReach';
import { Conflict, found, Refusal } from '@ambervial/domain/errors';
import { referenceOfClaim } from '@ambervial/domain/insurance/claims';
import Big from 'big.js';
import { createOnce } from '../../../db/createOnce.js';
import { ClaimLine, Cover, ErasedMember, Payment, Sale } from '../../../db/models/index.js';
import { postEntry } from '../../balances/entries/postEntry.js';
import { lockBalances } from '../../balances/entries/queries.js';
import { reopenPaid } from '../../balances/entries/settleBalance.js';
import { findAcceptedInsurer, findInsurer } from '../../balances/insurers/readInsurers.js';
import { audit } from '../../identity/audit/audit.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { findSaleCharges } from '../../sales/debts/postDebts.js';
import { withDebt } from '../../sales/debts/withDebt.js';
import { findSale } from '../../sales/receipts/findSale.js';

const findMovableLine = async ({ id: saleId, receiptNo }, { from, to }) => {
  const lines = await ClaimLine.findAll({ where: { saleId }, include: 'claim' });
  const line = lines.find(({ insurerId }) => insurerId === from.id);
  if (!line) {
    throw new Conflict('insurers.move.notCharged', { name: from.name });
  }
  if (lines.some(({ insurerId }) => insurerId === to.id)) {
    throw new Refusal('insurers.move.alreadyCharged', { name: to.name }, { field: 'insurerId' });
  }
  if (Big(line.amount).eq(0)) {
    throw new Refusal('insurers.allRefunded', { receiptNo });
  }
  if (line.paid !== null) {
    throw new Conflict('insurers.move.answered', { reference: referenceOfClaim(line.claim) });
  }
  return line;
};

/** Both entries are of today and name the sale, which stays due when it was. They cancel out in the journal. */
const postMove = async (staff, sale, { amount }, { from, to, date }) => {
  const charge = (await findSaleCharges(sale)).find(({ partyId }) => partyId === from.id);
  const { party, branchId, documentId, reference, dueDate } = charge;
  const entry = { party, branchId, documentId, reference, date };

  await reopenPaid(charge, amount);
  await postEntry(staff, {
    ...entry,
    partyId: from.id,
    kind: 'moved_out',
    amount: Big(amount).neg(),
    against: [{ documentId }],
  });
  await postEntry(staff, { ...entry, partyId: to.id, kind: 'moved_in', amount, dueDate });
};

/** Gives the number that the sale's payment may show. An erased member's goes where it will be deleted. */
const placeMemberNo = async ({ id: saleId, patientId }, insurerId, typed = null) => {
  const [kept] = await ErasedMember.update({ memberNo: typed }, { where: { saleId, insurerId } });
  if (kept) {
    return null;
  }
  return typed ?? (await Cover.findOne({ where: { patientId, insurerId } }))?.memberNo ?? null;
};

/** Refunds and claims find the insurer through the sale's payments and its claim line, so those change hands. */
const renameInsurer = async (sale, line, { from, to, date, memberNo }) => {
  const where = { saleId: sale.id, insurerId: from.id };
  await ClaimLine.update({ insurerId: to.id, claimId: null, version: line.version + 1 }, { where });

  const paymentRef = await placeMemberNo(sale, to.id, memberNo);
  await Payment.update(
    {
      insurerId: to.id,
      insurerName: to.name,
      paymentRef,
      formerInsurerName: from.name,
      movedOn: date,
    },
    { where },
  );
  if (sale.payments.some(({ position, insurerId }) => position === 0 && insurerId === from.id)) {
    await sale.update({ paymentRef });
  }
};

/** Makes another insurer owe what is left of one's share of a sale. No stock or money moves. */
export const moveShare = (staff, saleId, details) => {
  const { id, fromInsurerId, insurerId, memberNo } = details;
  const find = async () => withDebt(await findSale(staff, saleId), staff.tenant.currency);

  const create = async () => {
    const sale = found(await Sale.ofBranches(staff).findByPk(saleId, { lock: 'NO KEY UPDATE' }));
    await sale.reload({ include: 'payments' });
    const move = {
      from: await findInsurer(staff, fromInsurerId),
      to: await findAcceptedInsurer(staff, insurerId),
      date: todayAt(branchOf(staff, sale.branchId)),
      memberNo,
    };
    await lockBalances([move.from.id, move.to.id]);
    const line = await findMovableLine(sale, move);

    await postMove(staff, sale, line, move);
    await renameInsurer(sale, line, move);
    await audit(
      staff,
      'insurer.shareMoved',
      { id: move.from.id, branchId: sale.branchId },
      {
        receiptNo: sale.receiptNo,
        movedAmount: line.amount,
        before: move.from.name,
        name: move.to.name,
      },
    );
    return find();
  };
  return createOnce({ id, sameAs: [staff.tenantId, saleId, details], find, create });
};
