/** Of former names or zones, each with its `usedUntil`, the one in use at an instant. None means the present one. */
export const inUseAt = (formerValues, instant) =>
  formerValues
    .filter(({ usedUntil }) => usedUntil >= new Date(instant))
    .sort((one, other) => one.usedUntil - other.usedUntil)[0];
