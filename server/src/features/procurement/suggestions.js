import { LIMITS } from '@ambervial/domain/limits';
import { OPEN_STATUSES } from '@ambervial/domain/procurement/purchaseOrders';
import { suggestedQty } from '@ambervial/domain/procurement/suggestion';
import { createOnce } from '../../db/createOnce.js';
import { Branch } from '../../db/models/Branch.js';
import { PurchaseOrder } from '../../db/models/PurchaseOrder.js';
import { queryRows, sql, unseen } from '../../db/query.js';
import { cursorAfter, queryPage } from '../../db/queryPage.js';
import { rowsAsTable } from '../../db/rowsAsTable.js';
import { branchOf } from '../../http/identify.js';
import { joinStock } from '../stock/sellable.js';
import { mayRunShort } from '../stock/shortlists.js';
import { joinRecentUse } from './dailyUse.js';
import { lastDelivered } from './lastDelivery.js';
import { insertDraft } from './savePurchaseOrder.js';

// Few of the products that may be short turn out not to be.
const SPARE_PRODUCTS = 4;
const PRODUCTS_AT_ONCE = 500;

// Drafts count as on order, so that nothing is suggested twice.
const onOrderAt = branch => sql`(
  SELECT coalesce(sum(qty - received), 0)::int FROM purchase_order_lines
  WHERE product_id = p.id AND purchase_order_id = ANY(ARRAY(
    SELECT id FROM purchase_orders WHERE branch_id = ${branch.id} AND status = ANY(${unseen(OPEN_STATUSES, 'text[]')}::text[]))))`;

// Walks the index of names, and works out the true use only of what would be short at its ceiling.
// A ceiling does not hold for what is out of stock.
const demandAt = (branch, daysOfCover) => sql`
  SELECT p.*, greatest(sold, 0) AS sold, coalesce(in_stock_days, 0) AS in_stock_days,
    (SELECT name FROM suppliers WHERE id = ${lastDelivered('supplier_id')}) AS supplier_name
  FROM (
    SELECT named.id, named.name, need.* FROM products named, LATERAL (
      SELECT p.strength, p.form, p.pack_size, p.order_multiple, stock.sellable, ${onOrderAt(branch)} AS on_order,
        (SELECT count(*)::int FROM stock_alerts WHERE branch_id = ${branch.id} AND product_id = p.id) AS waiting,
        (SELECT use_ceiling FROM stock_levels WHERE branch_id = ${branch.id} AND product_id = p.id)
      FROM products p ${joinStock(branch)} WHERE p.id = named.id AND NOT p.archived
      OFFSET 0 -- keeps the planner from running each subquery twice
    ) need
    WHERE named.tenant_id = ${branch.tenantId} AND (named.id IN (${mayRunShort(branch, daysOfCover)})) IS TRUE
      AND (waiting > 0 OR use_ceiling * ${daysOfCover} > sellable + on_order OR use_ceiling > 0 AND sellable = 0)
  ) p ${joinRecentUse(branch)}`;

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
    const { items, nextCursor } = await queryPage(
      demandAt(
        { ...branch, id: unseen(branch.id), tenantId: unseen(branch.tenantId) },
        unseen(daysOfCover, 'float8'),
      ),
      { by: ['name', 'id'], hidden: ['use_ceiling'], toItem, isPrepared: true },
      { limit: Math.min(wanted, PRODUCTS_AT_ONCE), cursor },
    );
    suggestions.push(...items.filter(({ qty }) => qty > 0));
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
      SELECT coalesce(${lastDelivered('supplier_id')}, ${request.supplierId}) AS supplier_id,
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
