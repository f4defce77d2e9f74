const REASONS = {
  recalled: batch => batch.recalled,
  expired: batch => batch.usableQty < batch.qty - batch.quarantinedQty,
  quarantined: batch => batch.quarantinedQty > 0,
  reserved: batch => batch.heldQty > 0,
};

/** The gravest reason why some of the batches' units cannot be sold, if any. */
export const whyUnsellable = batches =>
  Object.keys(REASONS).find(reason => batches.filter(batch => batch.qty > 0).some(REASONS[reason]));
