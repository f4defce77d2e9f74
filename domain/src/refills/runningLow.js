import { daysLeft, isRefillDue } from '../medicines/refills.js';

const OFFER_DAYS = 14;

/** The medicines worth adding to an order, soonest first: out within two weeks, and not among `comingProductIds`. */
export const runningLow = (medicines, comingProductIds, now) =>
  medicines
    .filter(
      medicine =>
        isRefillDue(medicine, now, OFFER_DAYS) && !comingProductIds.includes(medicine.productId),
    )
    .sort((one, other) => daysLeft(one, now) - daysLeft(other, now));
