/** Lot numbers compare in any letter case. `is_same_lot` in the database is the same rule. */
export const comparableLot = batchNo => batchNo?.toUpperCase();

/** Whether two packs, batches or recalls of one product have the same lot number. */
export const isSameLot = (one, other) =>
  comparableLot(one.batchNo) === comparableLot(other.batchNo);
