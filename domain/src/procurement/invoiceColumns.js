import { Refusal } from '../errors.js';
import { PRODUCT_VOCABULARY } from '../imports/productColumns.js';

const { name, strength, sku, barcode, batchNo, expiry, taxRate, costPrice } =
  PRODUCT_VOCABULARY.words;

export const INVOICE_VOCABULARY = {
  words: {
    name,
    strength,
    sku,
    barcode,
    batchNo,
    expiry,
    taxRate,
    qty: 'qtydelivered quantitydelivered delivered qtysupplied supplied qtyshipped shipped qtyinvoiced qtelivree quantitelivree qtefacturee qty quantity packs quantite qte',
    freeQty:
      'freeqty freequantity qtyfree free freegoods bonus bonusqty foc ug unitesgratuites qtegratuite gratuit offert',
    // The price on a supplier's invoice is our cost.
    costPrice: `${costPrice} tradeprice unitprice packprice prixunitaireht puht prixht prixunitaire pu rate price prix`,
    discountPercent: 'discountpercent discountrate discount disc tauxderemise remise',
    amount: 'netamount linetotal lineamount montantht totalht amount montant value total',
  },
  numbers: ['qty', 'costPrice'],
};

export const refuseMissingColumns = columns => {
  if (!(columns.barcode || columns.sku || columns.name)) {
    throw new Refusal('deliveries.needsProductColumn');
  }
  if (!columns.qty) {
    throw new Refusal('deliveries.needsQtyColumn');
  }
};
