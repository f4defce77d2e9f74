import { isService } from '../products/kinds.js';
import { daysBetween } from '../time.js';

export const EXPIRING_DAYS = 90;
/** Past this many products, a tab says only that there are more. */
export const MOST_COUNTED = 99;

/** How long the sellable units last, or null for a product that is not selling. */
export const daysOfCover = (sellable, unitsPerDay) =>
  unitsPerDay > 0 ? Math.floor(sellable / unitsPerDay) : null;

/** 'expired' after the date, 'expiring' in the days up to it, and otherwise undefined. */
export const expiryStatus = (expiry, today) => {
  if (!expiry) {
    return undefined;
  }
  if (expiry < today) {
    return 'expired';
  }
  return daysBetween(today, expiry) <= EXPIRING_DAYS ? 'expiring' : undefined;
};

/** The most pressing thing about a product's stock: its `shortage`, 'low' or 'out', or else its first expiry on hand. */
export const stockStatus = ({ shortage, firstExpiry, ...product }, today) =>
  isService(product) ? 'service' : (shortage ?? expiryStatus(firstExpiry, today) ?? 'in_stock');
