import { branchOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { sumOf, toMoney } from '@ambervial/domain/money';
import { askedFor } from '@ambervial/domain/sales/askedFor';
import { roundedTotalOf } from '@ambervial/domain/sales/cashRounding';
import { costOf } from '@ambervial/domain/sales/costOf';
import { payBack } from '@ambervial/domain/sales/payBack';
import { priceRefund, returnableOf } from '@ambervial/domain/sales/priceRefund';
import { dateIn } from '@ambervial/domain/time';
import { createOnce } from '../../../db/createOnce.js';
import { Refund, RefundLine, RefundPayment, Sale } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { publishPrescriptions } from '../../patients/prescriptions/recordPrescriptionChange.js';
import { approverOf, colleagueFor } from '../approvals/approvers.js';
import { lockSaleDebts, postRefundDebts } from '../debts/postDebts.js';
import { withDebt } from '../debts/withDebt.js';
import { findSale } from '../receipts/findSale.js';
import { addRefundToTotals } from '../runningTotals/runningTotals.js';
import { lockTill } from '../till/queries.js';
import { returnToStock } from './returnToStock.js';

/** Locks the till and then what is owed on the sale, so that no repayment comes between. Gives the refund's dates. */
const holdMoney = async (branch, sale, at) => {
  const businessDate = dateIn(at, branch.timeZone);
  const { tillDate } = await lockTill(branch, businessDate);
  await lockSaleDebts(sale);
  return { businessDate, tillDate };
};

const recordRefund = async (staff, branch, sale, { payments, ...details }, returns) => {
  const refundId = details.id;
  const lines = details.lines.map(line => ({
    ...line,
    refundId,
    cost: costOf(returns, line.productId),
  }));

  const refund = await Refund.create({
    ...details,
    branchId: branch.id,
    cashierId: staff.id,
    cost: costOf(returns),
  });
  await RefundLine.bulkCreate(lines);
  await RefundPayment.bulkCreate(
    payments.map((payment, position) => ({ ...payment, refundId, position })),
  );
  await addRefundToTotals(refund, lines, payments);
  await postRefundDebts(staff, sale, refund, payments);
};

/** A `correction` is the register's entry for controlled units that were charged and never left. */
export const refundSale = async (
  staff,
  saleId,
  { id, lines, method, inCash, reason, approval, correction, at = new Date() },
) => {
  const branch = branchOf(staff, found(await Sale.ofBranches(staff).findByPk(saleId)).branchId);
  const colleague = await colleagueFor(staff, branch, { id, approval });
  const find = async () => (await findSale(staff, saleId)).refunds.find(refund => refund.id === id);

  const create = async () => {
    const approver = approverOf('refund', staff, colleague);
    const locked = await Sale.findByPk(saleId, { lock: 'NO KEY UPDATE' });
    // Read under the lock, to see a refund that was being made meanwhile.
    const sale = await findSale(staff, saleId);
    const { currency } = staff.tenant;
    const priced = priceRefund(sale, lines, currency);
    const goods = { id, saleId, reason, at, ...priced };
    const returns = await returnToStock(staff, branch, sale, goods, correction);

    const dates = await holdMoney(branch, sale, at);
    const { payments, cashInstead, rounding } = payBack(
      await withDebt(sale, currency),
      { ...priced, method, inCash },
      currency,
    );
    const refund = {
      ...goods,
      ...dates,
      payments,
      rounding,
      method: (payments[0] ?? sale).method,
    };

    await locked.update({
      refunded: toMoney(sumOf([sale.refunded ?? 0, refund.total]), currency),
      allReturned: returnableOf({ ...sale, refunds: [...sale.refunds, refund] }).length === 0,
    });
    await recordRefund(staff, branch, sale, refund, returns);

    const details = { receiptNo: sale.receiptNo, cashier: staff.name };
    const refundAmount = toMoney(roundedTotalOf(refund), currency);
    await audit(approver, 'sale.refunded', sale, { ...details, refundAmount });
    if (Number(cashInstead) > 0) {
      await audit(approver, 'sale.refundedInCash', sale, { ...details, cashAmount: cashInstead });
    }
    if (locked.orderId && locked.patientId) {
      await publishPrescriptions(await locked.getPatient());
    }
    return find();
  };
  return createOnce({ id, sameAs: [saleId, lines.map(askedFor), method ?? inCash], find, create });
};
