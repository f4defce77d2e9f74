export const sumQty = rows => rows.reduce((sum, row) => sum + row.qty, 0);

/** Gathers `qty` units in several turns. `free` is a Map from batch id to the units that nobody has, and goes down. */
export const startPicking = (free, qty) => {
  const picked = new Map();
  let missing = qty;

  /** Takes up to `most` more units, from the batches in their order. */
  const take = (batches, most = missing) => {
    let wanted = Math.min(most, missing);
    for (const { id } of batches) {
      const units = Math.min(wanted, free.get(id));
      if (units > 0) {
        picked.set(id, (picked.get(id) ?? 0) + units);
        free.set(id, free.get(id) - units);
        wanted -= units;
        missing -= units;
      }
    }
  };
  return { picked, take };
};
