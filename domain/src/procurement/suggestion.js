export const USE_WINDOW_DAYS = 90;
export const DEFAULT_DAYS_OF_COVER = 28;

// Days without stock are left out, since nothing could be sold on them.
const usedIn = (days, { sold, inStockDays }) => (sold * days) / Math.max(inStockDays, 1);

export const dailyUseOf = use => usedIn(1, use);

/** The units to order so that stock lasts `daysOfCover` and serves everyone who is `waiting`. */
export const suggestedQty = (
  { sellable, onOrder, orderMultiple, waiting = 0, ...use },
  daysOfCover,
) => {
  const short = Math.max(usedIn(daysOfCover, use), waiting) - sellable - onOrder;
  return short > 0 ? Math.ceil(short / orderMultiple) * orderMultiple : 0;
};
