import { branchOf } from '@ambervial/domain/branchReach';
import { suggestedQty } from '@ambervial/domain/procurement/suggestion';
import { cursorAfter } from '../../../db/cursors.js';
import { Supplier } from '../../../db/models/index.js';
import { lastDeliveriesOf, recentUseOf } from '../../stock/levels/queries.js';
import { pageOfCandidates } from './queries.js';

const CANDIDATES_AT_ONCE = 200;

const idsOf = products => products.map(({ id }) => id);

const withQuantities = async (branch, products, daysOfCover) => {
  const uses = new Map((await recentUseOf(branch, idsOf(products))).map(use => [use.id, use]));
  return products.map(product => {
    const figures = { ...product, ...uses.get(product.id) };
    return { ...figures, productId: product.id, qty: suggestedQty(figures, daysOfCover) };
  });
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
    const page = await pageOfCandidates(branch, daysOfCover, { limit: CANDIDATES_AT_ONCE, cursor });
    const products = await withQuantities(branch, page.items, daysOfCover);
    suggestions.push(...products.filter(({ qty }) => qty > 0));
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
