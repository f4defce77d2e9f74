import { describeQuantity } from '../stock/quantity.js';
import { roundedTotalOf } from './cashRounding.js';
import { describePayments } from './describePayments.js';
import { describeTotals, roundingNotes } from './describeTotals.js';
import { describePrice, partsOfLine } from './lineParts.js';
import { grossOf } from './priceSale.js';

const describeItem = (part, allocations, { t, format, currency }) => {
  const { productId, field, count } = part;
  const describeLot = ({ batchNo, expiry, [field]: qty }) =>
    t(qty === count ? 'sales.receipt.lot' : 'sales.receipt.partLot', {
      batchNo,
      qty,
      expiry: format.monthYear(expiry),
    });

  return {
    label: part.name,
    value: format.money(grossOf(part, currency)),
    notes: [
      part.isLoose
        ? t('sales.receipt.loose', { looseQty: count, price: describePrice(part, { t, format }) })
        : `${format.number(count)} × ${format.money(part.unitPrice)}`,
      ...allocations
        .filter(lot => lot.productId === productId && lot.batchNo && lot[field] > 0)
        .map(describeLot),
      ...(part.insured && !Number(part.insured) ? [t('insurers.notCovered')] : []),
    ],
  };
};

/** A receipt in words, for the screen and the PDF alike. Its rows are `{label, value, notes?, strong?}`. */
export const describeReceipt = (sale, { t, format, currency }) => {
  const { money } = format;
  const less = amount => `−${money(amount)}`;
  const methodOf = ({ method }) => t(`terms.method.${method}`);
  const whenOf = ({ businessDate, time }) => `${format.date(businessDate)}, ${time}`;
  const nameOf = productId => sale.items.find(item => item.productId === productId).name;

  const items = sale.items
    .flatMap(partsOfLine)
    .map(part => describeItem(part, sale.allocations, { t, format, currency }));

  const totals = describeTotals(sale, { t, format });

  const payments = describePayments(sale, { t, format });

  const shareOf = share =>
    [methodOf(share), sale.payments[share.paymentIndex]?.paymentRef, money(share.amount)]
      .filter(Boolean)
      .join(' ');
  const refunds = sale.refunds.map(refund => ({
    label: [t('sales.receipt.refund'), refund.payments.length === 1 && methodOf(refund)]
      .filter(Boolean)
      .join(' · '),
    value: less(roundedTotalOf(refund)),
    notes: [
      ...refund.lines.map(line => `${describeQuantity(line, t)} × ${nameOf(line.productId)}`),
      ...(refund.payments.length > 1 ? refund.payments.map(shareOf) : []),
      ...roundingNotes(refund, { t, format }),
      [whenOf(refund), refund.reason].filter(Boolean).join(' · '),
    ],
  }));

  return {
    title: t('sales.receipt.title', { receiptNo: sale.receiptNo }),
    facts: [
      whenOf(sale),
      t('sales.receipt.servedBy', { name: sale.cashierName }),
      ...(sale.prescriptionRef
        ? [t('sales.receipt.prescription', { reference: sale.prescriptionRef })]
        : []),
    ],
    sections: [items, totals, payments, refunds].filter(rows => rows.length > 0),
  };
};
