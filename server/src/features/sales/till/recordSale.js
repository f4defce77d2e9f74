import { settleBill } from '@ambervial/domain/sales/cashRounding';
import { costOf } from '@ambervial/domain/sales/costOf';
import { priceSale } from '@ambervial/domain/sales/priceSale';
import { quantityOf } from '@ambervial/domain/stock/quantity';
import { dateIn } from '@ambervial/domain/time';
import { insertTogether } from '../../../db/insertTogether.js';
import { Payment, Sale, SaleAllocation, SaleLine } from '../../../db/models/index.js';
import { approveCredit } from '../debts/approveCredit.js';
import { postSaleDebts } from '../debts/postDebts.js';
import { insureSale } from '../insuredSales/insureSale.js';
import { presentSale } from '../receipts/presentSale.js';
import { addSaleToTotals } from '../runningTotals/runningTotals.js';
import { lockTill } from './queries.js';

const scannedLotsOf = (productId, packs = []) =>
  packs.filter(pack => pack.productId === productId && pack.batchNo).map(pack => pack.batchNo);

const partsOf = (sale, rows) =>
  rows.map((row, position) => ({ ...row, position, saleId: sale.id }));

/**
 * Writes a sale of `lines`, or of what is `priced` already, whose `allocations` have left the stock.
 * It runs in the caller's transaction. Call it last, since the branch's other sales wait from here until the commit.
 */
export const recordSale = async (staff, branch, details) => {
  const { id, allocations, patient } = details;
  const { currency } = staff.tenant;
  const { lines: pricedLines, ...totals } = details.priced ?? priceSale(details, currency);
  const { change, rounding, ...paid } = settleBill(totals, details.payments, currency);
  const { lines, payments } = await insureSale(staff, pricedLines, paid.payments, {
    patientId: patient?.id,
    uncovered: details.uncovered,
  });
  const at = new Date(details.at ?? Date.now());
  const businessDate = dateIn(at, branch.timeZone);
  const items = lines.map(line => ({
    ...line,
    ...quantityOf(line),
    cost: costOf(allocations, line.productId),
    scannedLots: scannedLotsOf(line.productId, details.scanned),
  }));

  const { receiptNo, tillDate } = await lockTill(branch, businessDate, { receipts: 1 });
  const sale = {
    id,
    branchId: branch.id,
    receiptNo,
    cashierId: staff.id,
    customerId: details.customerId ?? null,
    patientId: patient?.id ?? null,
    orderId: details.orderId ?? null,
    ...totals,
    cost: costOf(allocations),
    change,
    rounding,
    method: payments[0].method,
    paymentRef: payments[0].paymentRef,
    verifiedLocation: details.verifiedLocation,
    prescriptionRef: details.prescriptionRef ?? null,
    businessDate,
    tillDate,
    at,
  };
  await insertTogether(
    [Sale, [sale]],
    [SaleLine, partsOf(sale, items)],
    [SaleAllocation, partsOf(sale, allocations)],
    [Payment, partsOf(sale, payments)],
  );
  await addSaleToTotals(sale, items, payments);
  await postSaleDebts(staff, sale, payments);
  await approveCredit(staff, sale, payments, details);

  return presentSale(
    {
      ...sale,
      patientName: patient?.fullName ?? null,
      items,
      allocations,
      payments,
      refunds: [],
    },
    {
      pharmacyName: staff.tenant.name,
      branchName: branch.name,
      cashierName: staff.name,
      zoneAt: () => branch.timeZone,
    },
  );
};
