import { daysLeft, isDiscardDue, isRefillDue } from '../medicines/refills.js';

const OFFER_DAYS = 14;

/**
 * The medicines worth adding to an order, soonest first: out or to be discarded within two weeks, and not among
 * `comingProductIds`.
 */
export const runningLow = (medicines, comingProductIds, now) =>
  medicines
    .filter(medicine => !comingProductIds.includes(medicine.productId))
    .filter(medicine => [isRefillDue, isDiscardDue].some(isDue => isDue(medicine, now, OFFER_DAYS)))
    .sort((one, other) => daysLeft(one, now) - daysLeft(other, now));
