import { sumOf } from '../money.js';

/** What the allocated units cost the pharmacy: one product's, or all of them. */
export const costOf = (allocations, productId) =>
  sumOf(
    allocations
      .filter(allocation => !productId || allocation.productId === productId)
      .map(allocation => allocation.value),
  ).toFixed();
