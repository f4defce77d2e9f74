import assert from 'node:assert/strict';
import { sumOf } from '@ambervial/domain/money';
import { createPharmacy } from '../../support/people.js';
import { createBatch, createProduct } from '../../support/products.js';

/** A pharmacy with one `batch` of a 28-pack that is sold loose. `linesOf` makes a cart of a quantity of it. */
export const stockTablets = async (batchDetails, productDetails) => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy, {
    packSize: 28,
    sellLoose: true,
    ...productDetails,
  });
  const batch = await createBatch(pharmacy, product, batchDetails);
  return {
    ...pharmacy,
    product,
    batch,
    linesOf: quantity => [{ productId: product.id, ...quantity }],
  };
};

export const holdingOf = async batch => {
  const { qty, looseQty, value } = await batch.reload();
  return [qty, looseQty, value];
};

/** Oldest first. */
export const movesOf = async ({ inventory, product }) =>
  (await inventory.get(`/stock-moves?productId=${product.id}`)).items.reverse();

/** The totals of a branch's valuation, which its rows must add up to. */
export const valuationOf = async ({ inventory }, date = '') => {
  const { items, totals } = await inventory.get(`/reports/stock-valuation?to=${date}`);
  assert.ok(sumOf(items.map(row => row.value)).eq(totals.value));
  return [totals.qty, totals.looseQty, totals.value];
};

export const sendTo = (other, { inventory, linesOf }, quantity) =>
  inventory.post('/transfers', { toBranchId: other.branch.id, lines: linesOf(quantity) });

export const receiveAt = ({ inventory }, { id }) => inventory.post(`/transfers/${id}/receive`, {});
