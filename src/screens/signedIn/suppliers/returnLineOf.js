import { quarantinedOf } from '@ambervial/domain/stock/batchParts';
import { quantityOf } from '@ambervial/domain/stock/quantity';

/** A return form's line for a batch. It starts at what cannot be sold. */
export const returnLineOf = (product, batch, today) => {
  const { qty, looseQty } = batch.expiry < today ? quantityOf(batch) : quarantinedOf(batch);
  return {
    product,
    batch,
    batchId: batch.id,
    qty: qty || '',
    looseQty: looseQty || '',
    fromQuarantine: true,
  };
};
