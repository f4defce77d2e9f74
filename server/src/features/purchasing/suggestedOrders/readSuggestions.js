import { branchOf } from '@ambervial/domain/branchReach';
import { suggestedQty } from '@ambervial/domain/procurement/suggestion';
import { cursorAfter } from '../../../db/cursors.js';
import { Supplier } from '../../../db/models/index.js';
import { lastDeliveriesOf, recentUseOf } from '../../stock/levels/queries.js';
import { pageOfDemand } from './queries.js';

const PRODUCTS_AT_ONCE = 250;

const idsOf = products => products.map(({ id }) => id);

const suggestionsAmong = async (branch, products, daysOfCover) => {
  // Days in stock are slow to count, so they are left uncounted for what would last even if it had all sold in one day.
  const mayRunShort = products.filter(
    product => suggestedQty({ ...product, inStockDays: 1 }, daysOfCover) > 0,
  );
  const uses = new Map((await recentUseOf(branch, idsOf(mayRunShort))).map(use => [use.id, use]));
  return mayRunShort
    .map(product => ({ ...product, ...uses.get(product.id), productId: product.id }))
    .map(product => ({ ...product, qty: suggestedQty(product, daysOfCover) }))
    .filter(({ qty }) => qty > 0);
};

const withLastSuppliers = async products => {
  const deliveries = await lastDeliveriesOf(idsOf(products));
  const supplierIdOf = ({ id }) => deliveries.get(id).lastSupplierId;
  const suppliers = await Supplier.findAll({ where: { id: products.map(supplierIdOf) } });
  const names = new Map(suppliers.map(({ id, name }) => [id, name]));
  return products.map(product => ({
    ...product,
    supplierId: supplierIdOf(product),
    supplierName: names.get(supplierIdOf(product)) ?? null,
  }));
};

/** Goes through the catalogue by name: from `cursor` until it has more than `limit`, or else all of it. */
export const suggestionsFor = async (branch, daysOfCover, { limit = Infinity, cursor } = {}) => {
  const suggestions = [];
  do {
    const page = await pageOfDemand(branch, { limit: PRODUCTS_AT_ONCE, cursor });
    suggestions.push(...(await suggestionsAmong(branch, page.items, daysOfCover)));
    cursor = page.nextCursor;
  } while (cursor && suggestions.length <= limit);
  return withLastSuppliers(suggestions);
};

export const listSuggestions = async (staff, { branchId, daysOfCover, ...page }) => {
  const suggestions = await suggestionsFor(branchOf(staff, branchId), daysOfCover, page);
  const last = suggestions.length > page.limit && suggestions[page.limit - 1];
  return {
    items: suggestions.slice(0, page.limit),
    nextCursor: last ? cursorAfter([last.name, last.id]) : null,
  };
};
