import { priceSale } from '../sales/priceSale.js';
import { isNothing, quantityOf } from '../stock/quantity.js';

export const isSubstituted = line => line.reviewStatus === 'substitute_offered';

/** A pharmacist changes a quantity by offering the ordered product as its own substitute. */
export const isQuantityChanged = line =>
  isSubstituted(line) && line.substituteProductId === line.productId;

export const isRejected = line => line.reviewStatus === 'rejected';

export const isShort = line => Number.isInteger(line.available);

export const rejectedLines = ({ lines }) => lines.filter(isRejected);

/** The product and quantity that a line's review settled on, whatever the stock. */
export const offeredFor = line =>
  isSubstituted(line)
    ? {
        productId: line.substituteProductId,
        name: line.substituteName,
        qty: line.substituteQty,
        looseQty: line.substituteLooseQty,
        unitPrice: line.substituteUnitPrice,
        loosePrice: line.substituteLoosePrice,
        taxRate: line.substituteTaxRate,
      }
    : line;

export const withSubstitute = (line, substitute) => ({
  ...line,
  substituteProductId: substitute.productId,
  substituteName: substitute.name,
  substituteQty: substitute.qty,
  substituteLooseQty: substitute.looseQty,
  substituteUnitPrice: substitute.unitPrice,
  substituteLoosePrice: substitute.loosePrice,
  substituteTaxRate: substitute.taxRate,
  packSize: substitute.packSize,
});

const suppliedQuantityOf = line => {
  if (isRejected(line)) {
    return { qty: 0, looseQty: 0 };
  }
  return quantityOf(
    isShort(line) ? { qty: line.available, looseQty: line.availableLoose } : offeredFor(line),
  );
};

/** What the customer gets for a line, after its review and any shortfall. */
export const supplyOf = line => {
  const { productId, name, unitPrice, loosePrice, taxRate } = offeredFor(line);
  return {
    productId,
    name,
    ...suppliedQuantityOf(line),
    packSize: line.packSize,
    unitPrice,
    loosePrice,
    taxRate,
    orderedProductId: line.productId,
  };
};

export const isSupplied = line => !isNothing(suppliedQuantityOf(line));

/** The lines that are reserved, picked and sold. */
export const suppliedLines = ({ lines }) => lines.filter(isSupplied).map(supplyOf);

export const suppliedProductIds = order => suppliedLines(order).map(line => line.productId);

export const priceSupplied = ({ lines, currency, pricesIncludeTax, cashRounding }) =>
  priceSale({ lines: suppliedLines({ lines }), pricesIncludeTax, cashRounding }, currency);

export const totalOf = order => priceSupplied(order).total;
