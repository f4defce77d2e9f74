import { toMoney } from '../money.js';
import { subtotalOf } from '../sales/priceSale.js';

export const isSubstituted = line => line.reviewStatus === 'substitute_offered';

/** A pharmacist changes a quantity by offering the ordered product as its own substitute. */
export const isQuantityChanged = line =>
  isSubstituted(line) && line.substituteProductId === line.productId;

export const isRejected = line => line.reviewStatus === 'rejected';

export const rejectedLines = ({ lines }) => lines.filter(isRejected);

const offeredFor = line =>
  isSubstituted(line)
    ? {
        productId: line.substituteProductId,
        name: line.substituteName,
        qty: line.substituteQty,
        unitPrice: line.substituteUnitPrice,
        taxRate: line.substituteTaxRate,
      }
    : line;

/** What the customer gets for a line, after its review and any shortfall. */
export const supplyOf = line => {
  const { productId, name, qty, unitPrice, taxRate } = offeredFor(line);
  return {
    productId,
    name,
    qty: isRejected(line) ? 0 : (line.available ?? qty),
    unitPrice,
    taxRate,
    orderedProductId: line.productId,
  };
};

/** The lines that are reserved, picked and sold. */
export const suppliedLines = ({ lines }) => lines.map(supplyOf).filter(({ qty }) => qty > 0);

export const suppliedProductIds = order => suppliedLines(order).map(line => line.productId);

export const totalOf = ({ lines, currency }) =>
  toMoney(subtotalOf(suppliedLines({ lines }), currency), currency);
