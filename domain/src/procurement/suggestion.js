import { LIMITS } from '../limits.js';
import { unitsOf } from '../stock/quantity.js';

export const USE_WINDOW_DAYS = 90;
/** Sales are spread over at least this many days, so that one good day does not pass for the rule. */
export const FEWEST_USE_DAYS = 7;
export const DEFAULT_DAYS_OF_COVER = 28;

// Days without stock are left out, since nothing could be sold on them.
const singlesUsedIn = (days, { sold, soldLoose, packSize = 1, inStockDays }) =>
  (unitsOf({ qty: sold, looseQty: soldLoose }, packSize) * days) /
  Math.max(inStockDays, FEWEST_USE_DAYS);

/** In packs. */
export const dailyUseOf = use => singlesUsedIn(1, use) / (use.packSize ?? 1);

/** The fewest units that do not count as low. A level of 0 asks for none. */
export const unitsAboveLevel = ({ reorderLevel }) => (reorderLevel > 0 ? reorderLevel + 1 : 0);

/**
 * The units to order so that stock lasts `daysOfCover`, is above its reorder level and serves everyone who is `waiting`,
 * once patients have had their `owedUnits`.
 */
export const suggestedQty = (product, daysOfCover) => {
  const { sellable, sellableLoose, onOrder, orderMultiple, packSize = 1, waiting = 0 } = product;
  const wanted = Math.max(
    singlesUsedIn(daysOfCover, product),
    Math.max(unitsAboveLevel(product), waiting) * packSize,
  );
  const short =
    wanted +
    (product.owedUnits ?? 0) -
    unitsOf({ qty: sellable + onOrder, looseQty: sellableLoose }, packSize);
  return short > 0 ? Math.ceil(short / (packSize * orderMultiple)) * orderMultiple : 0;
};

/** Groups suggestions into `{supplierId, lines}` drafts. One with no supplier goes to `otherSupplierId`, or is left out. */
export const draftsFor = (suggestions, otherSupplierId) => {
  const drafts = [];
  for (const { productId, qty, ...suggestion } of suggestions) {
    const supplierId = suggestion.supplierId ?? otherSupplierId;
    const draft = drafts.find(
      other => other.supplierId === supplierId && other.lines.length < LIMITS.bulkItems,
    );
    if (draft) {
      draft.lines.push({ productId, qty });
    } else if (supplierId) {
      drafts.push({ supplierId, lines: [{ productId, qty }] });
    }
  }
  return drafts;
};
