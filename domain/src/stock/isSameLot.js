/** Whether two packs, batches or recalls of one product have the same lot number, in any letter case. */
export const isSameLot = (one, other) =>
  one.batchNo?.toUpperCase() === other.batchNo?.toUpperCase();
