import { branchOf } from '@ambervial/domain/branchReach';
import { LIMITS } from '@ambervial/domain/limits';
import { suggestedQty } from '@ambervial/domain/procurement/suggestion';
import { createOnce } from '../../../db/createOnce.js';
import { cursorAfter } from '../../../db/cursors.js';
import { Branch, PurchaseOrder } from '../../../db/models/index.js';
import { queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { lastSupplierId } from '../../stock/levels/lastDelivery.js';
import { insertDraft } from '../purchaseOrders/savePurchaseOrder.js';
import { readDemand } from './demand.js';

// Few of the products that may be short turn out not to be.
const SPARE_PRODUCTS = 4;
const PRODUCTS_AT_ONCE = 500;

/** Goes through the catalogue by name: from `cursor` until it has more than `limit`, or else all of it. */
const suggestionsFor = async (branch, daysOfCover, { limit = Infinity, cursor } = {}) => {
  const toItem = demand => ({
    ...demand,
    productId: demand.id,
    qty: suggestedQty(demand, daysOfCover),
  });

  const suggestions = [];
  let wanted = limit + SPARE_PRODUCTS;
  do {
    const page = { limit: Math.min(wanted, PRODUCTS_AT_ONCE), cursor };
    const { items, nextCursor } = await readDemand(branch, daysOfCover, page);
    suggestions.push(...items.map(toItem).filter(({ qty }) => qty > 0));
    cursor = nextCursor;
    wanted *= 2;
  } while (cursor && suggestions.length <= limit);
  return suggestions;
};

export const listSuggestions = async (staff, { branchId, daysOfCover, ...page }) => {
  const suggestions = await suggestionsFor(branchOf(staff, branchId), daysOfCover, page);
  const last = suggestions.length > page.limit && suggestions[page.limit - 1];
  return {
    items: suggestions.slice(0, page.limit),
    nextCursor: last ? cursorAfter([last.name, last.id]) : null,
  };
};

const withProducts = suggestions => sql`
  ${rowsAsTable('suggested', suggestions, { productId: 'uuid', qty: 'int' })} JOIN products p ON p.id = suggested.product_id`;

export const draftSuggestions = (staff, request) => {
  const branch = branchOf(staff, request.branchId);
  const find = async () => ({
    id: request.id,
    drafts: await PurchaseOrder.findAll({ where: { suggestionId: request.id }, order: ['number'] }),
  });

  const create = async () => {
    // Officers take turns, so that the second sees the first one's drafts as on order.
    await Branch.findByPk(branch.id, { lock: 'NO KEY UPDATE' });
    const bySupplier = await queryRows(sql`
      SELECT coalesce(${lastSupplierId}, ${request.supplierId}) AS supplier_id,
        json_agg(json_build_object('productId', p.id, 'qty', qty) ORDER BY p.name) AS lines
      FROM ${withProducts(await suggestionsFor(branch, request.daysOfCover))} GROUP BY 1`);

    for (const { supplierId, lines } of bySupplier.filter(group => group.supplierId)) {
      while (lines.length > 0) {
        await insertDraft(staff, branch, {
          supplierId,
          suggestionId: request.id,
          lines: lines.splice(0, LIMITS.bulkItems),
        });
      }
    }
    return find();
  };
  return createOnce({ id: request.id, sameAs: [staff.tenantId, request], find, create });
};
