/** Picks `qty` units from batches, which come earliest expiry first, each with its `usableQty`. */
export const allocate = (batches, qty) => {
  let wanted = qty;
  return batches.flatMap(batch => {
    const taken = Math.min(wanted, batch.usableQty);
    wanted -= taken;
    return taken > 0 ? [{ batch, qty: taken }] : [];
  });
};

/** A Map from product id to the units that the lines ask for. */
export const unitsByProduct = lines =>
  lines.reduce(
    (units, { productId, qty }) => units.set(productId, (units.get(productId) ?? 0) + qty),
    new Map(),
  );
