import { heldOf, quarantinedOf, unquarantinedOf, usableOf } from './batchParts.js';
import { isNothing, isSameQuantity } from './quantity.js';

const REASONS = {
  recalled: batch => batch.recalled,
  expired: batch => !isSameQuantity(usableOf(batch), unquarantinedOf(batch)),
  quarantined: batch => !isNothing(quarantinedOf(batch)),
  reserved: batch => !isNothing(heldOf(batch)),
};

/** The gravest reason why some of the batches' units cannot be sold, if any. */
export const whyUnsellable = batches =>
  Object.keys(REASONS).find(reason =>
    batches.filter(batch => !isNothing(batch)).some(REASONS[reason]),
  );
