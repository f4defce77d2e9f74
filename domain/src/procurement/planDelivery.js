import { found, Refusal } from '../errors.js';
import { productLabel } from '../products/productLabel.js';
import { lotOf } from '../stock/lotOf.js';
import { addDays } from '../time.js';
import { priceDelivery } from './priceDelivery.js';

export const atLine = (index, name) => ({ field: `lines.${index}.${name}` });

/** Fills in what a line left out, or refuses it. One that already has a batch keeps the kind of lot that it has. */
export const completeLine = (line, index, products) => {
  const product = found(products.get(line.productId));
  const lot = line.batchId ? {} : lotOf(product, line, `lines.${index}.`);
  if (line.qty > 0 && !line.costPrice) {
    throw new Refusal(
      'procurement.costNeeded',
      { name: productLabel(product) },
      atLine(index, 'costPrice'),
    );
  }
  return {
    ...line,
    ...lot,
    position: index,
    qty: line.qty ?? 0,
    freeQty: line.freeQty ?? 0,
    costPrice: line.costPrice ?? '0',
    discountPercent: line.discountPercent ?? '0',
    taxRate: line.taxRate ?? '0',
  };
};

export const dueDateOf = (invoiceDate, supplier) => addDays(invoiceDate, supplier.daysToPay ?? 0);

/** An invoice is dated today, and due when its supplier's terms say, unless it has dates of its own. */
export const invoiceOf = (delivery, supplier, today) => {
  const invoiceDate = delivery.invoiceDate ?? today;
  const dueDate = delivery.dueDate ?? dueDateOf(invoiceDate, supplier);
  if (dueDate < invoiceDate && delivery.invoiceDate) {
    throw new Refusal('deliveries.dueTooEarly', {}, { field: 'dueDate' });
  }
  return { invoiceNo: delivery.invoiceNo ?? null, invoiceDate, dueDate };
};

/** A new delivery with everything filled in and priced. A line without a cost takes that of the `order`. */
export const planDelivery = (delivery, { products, supplier, order, today, currency }) => {
  const ordered = new Map(order?.lines.map(line => [line.productId, line.unitCost]));
  const lines = delivery.lines.map((given, index) => {
    const costPrice = given.costPrice ?? ordered.get(given.productId);
    const line = completeLine({ ...given, costPrice }, index, products);
    if (line.expiry && line.expiry < today) {
      const { batchNo } = line;
      throw new Refusal('procurement.alreadyExpired', { batchNo }, atLine(index, 'expiry'));
    }
    return line;
  });
  return {
    ...invoiceOf(delivery, supplier, today),
    ...priceDelivery({ lines, discount: delivery.discount }, currency),
  };
};
