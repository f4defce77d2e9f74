const isSameItem = (one, other) => one.id === other.id && one.productId === other.productId;

/**
 * How a prescription's items become the corrected ones. Another product is another item, since what was supplied
 * of the wrong one must not count against the right one. What waits in a bag for a `withdrawn` item may not leave.
 */
export const planCorrection = (before, { items, validUntil }, today) => {
  const standing = before.filter(item => !item.cancelled);
  const isKept = item => standing.some(old => isSameItem(old, item));
  const successorOf = old => items.find(item => isSameItem(old, item));
  const stillAllows = (old, item) =>
    item?.units === old.units &&
    item.units * (item.repeats + 1) >= old.suppliedUnits &&
    (validUntil >= today || validUntil >= old.validUntil);

  return {
    kept: items.filter(isKept),
    added: items.filter(item => !isKept(item)),
    dropped: standing.filter(old => !successorOf(old)),
    withdrawn: standing.filter(old => !stillAllows(old, successorOf(old))),
  };
};
