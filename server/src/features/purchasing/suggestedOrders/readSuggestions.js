import { branchOf } from '@ambervial/domain/branchReach';
import { suggestedQty } from '@ambervial/domain/procurement/suggestion';
import { cursorAfter } from '../../../db/cursors.js';
import { Supplier } from '../../../db/models/index.js';
import { lastDeliveriesOf, levelsOf, recentUseOf } from '../../stock/levels/queries.js';
import { shortlistFor } from './queries.js';

const PRODUCTS_AT_ONCE = 50;

const idsOf = products => products.map(({ id }) => id);

const suggestionsAmong = async (branch, products, daysOfCover) => {
  const levels = await levelsOf(branch, idsOf(products));
  const uses = new Map((await recentUseOf(branch, idsOf(products))).map(use => [use.id, use]));
  return products
    .map(product => ({ ...levels.get(product.id), ...uses.get(product.id), ...product }))
    .map(product => ({ ...product, qty: suggestedQty(product, daysOfCover) }))
    .filter(({ qty }) => qty > 0);
};

const withLastSuppliers = async products => {
  const deliveries = await lastDeliveriesOf(idsOf(products));
  const supplierIdOf = ({ id }) => deliveries.get(id).lastSupplierId;
  const suppliers = await Supplier.findAll({
    where: { id: products.map(supplierIdOf), archived: false },
  });
  return products.map(product => {
    const supplier = suppliers.find(({ id }) => id === supplierIdOf(product));
    return { ...product, supplierId: supplier?.id, supplierName: supplier?.name ?? null };
  });
};

/** Goes through the catalogue by name: from `cursor` until it has more than `limit`, or else all of it. */
export const suggestionsFor = async (branch, daysOfCover, { limit = Infinity, cursor } = {}) => {
  const shortlist = await shortlistFor(branch, daysOfCover, cursor);
  const suggestions = [];
  while (shortlist.length > 0 && suggestions.length <= limit) {
    const next = shortlist.splice(0, PRODUCTS_AT_ONCE);
    suggestions.push(...(await suggestionsAmong(branch, next, daysOfCover)));
  }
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
