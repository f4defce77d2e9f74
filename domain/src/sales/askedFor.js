/** A line's product and quantity alone. Whole packs leave `looseQty` out, as the stored fingerprints of requests do. */
export const askedFor = ({ productId, qty, looseQty }) => ({
  productId,
  qty,
  ...(looseQty > 0 && { looseQty }),
});
