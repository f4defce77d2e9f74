import { pairLines } from './pairLines.js';
import { completeLine, invoiceOf } from './planDelivery.js';
import { packsOf, priceDelivery } from './priceDelivery.js';

const keptFrom = (booked, given) => ({
  id: booked.id,
  batchId: booked.batchId,
  formerCost: booked.formerCost,
  batchNo: booked.batchNo && (given.batchNo ?? booked.batchNo),
  expiry: booked.expiry && (given.expiry ?? booked.expiry),
  costPrice: given.costPrice ?? booked.costPrice,
});

/** A quantity that is left out is 0. Anything else that is left out stays as it was booked. */
const correctedLines = (delivery, given, products) =>
  pairLines(delivery.lines, given).flatMap((booked, index) => {
    const { discountPercent, taxRate, supplierWording } = booked ?? {};
    const line = { discountPercent, taxRate, supplierWording, ...given[index], id: undefined };
    return packsOf(line) > 0
      ? completeLine({ ...line, ...(booked && keptFrom(booked, line)) }, index, products)
      : [];
  });

const correctedInvoice = (delivery, correction, supplier) => {
  const invoiceDate = correction.invoiceDate ?? delivery.invoiceDate;
  const keepsTerms = invoiceDate === delivery.invoiceDate && supplier.id === delivery.supplierId;
  const kept = { invoiceNo: delivery.invoiceNo, dueDate: keepsTerms ? delivery.dueDate : null };
  return invoiceOf({ ...kept, ...correction }, supplier, invoiceDate);
};

/**
 * A delivery as it should have been. Its `pairs` are every line `before` and `after`: a forgotten one has no
 * `before`, and one that never came no `after`. With no lines at all, it was booked in error.
 */
export const planCorrection = (delivery, correction, { products, supplier, currency }) => {
  const lines = correctedLines(delivery, correction.lines, products);
  const { discount = delivery.discount } = correction;
  const priced = priceDelivery({ lines, discount: lines.length > 0 ? discount : 0 }, currency);
  const byId = new Map(priced.lines.map(line => [line.id, line]));

  return {
    ...priced,
    ...correctedInvoice(delivery, correction, supplier),
    supplierId: supplier.id,
    supplierName: supplier.name,
    status: lines.length > 0 ? 'corrected' : 'cancelled',
    pairs: [
      ...delivery.lines.map(before => ({ before, after: byId.get(before.id) })),
      ...priced.lines.filter(line => !line.id).map(after => ({ after })),
    ],
  };
};
