import { unquarantinedOf } from '../stock/batchParts.js';
import { isSameLot } from '../stock/isSameLot.js';
import { isNothing } from '../stock/quantity.js';

const latestExpiryOf = batches =>
  batches
    .map(batch => batch.expiry)
    .sort()
    .pop();

/**
 * Why a scanned pack may not be sold at a branch, if it may not. `batches` and `recalls` are the whole pharmacy's.
 * A pack whose code has no date takes that of its lot.
 */
export const refusalOfPack = (pack, { batches, recalls, branchId, today }) => {
  const isItsLot = lot => lot.productId === pack.productId && isSameLot(lot, pack);
  const itsBatches = batches.filter(isItsLot);
  const onShelf = itsBatches.filter(batch => batch.branchId === branchId && !isNothing(batch));

  if (recalls.some(isItsLot)) {
    return 'sales.packRecalled';
  }
  if ((pack.expiry ?? latestExpiryOf(itsBatches)) < today) {
    return 'sales.packExpired';
  }
  if (onShelf.length > 0 && onShelf.every(batch => isNothing(unquarantinedOf(batch)))) {
    return 'sales.packQuarantined';
  }
  return undefined;
};
