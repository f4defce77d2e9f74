import { LIMITS } from '@ambervial/domain/limits';
import { OPEN_STATUSES } from '@ambervial/domain/procurement/purchaseOrders';
import { suggestedQty } from '@ambervial/domain/procurement/suggestion';
import { createOnce } from '../../db/createOnce.js';
import { Branch } from '../../db/models/Branch.js';
import { PurchaseOrder } from '../../db/models/PurchaseOrder.js';
import { queryRows, sql } from '../../db/query.js';
import { everyPage, queryPage } from '../../db/queryPage.js';
import { rowsAsTable } from '../../db/rowsAsTable.js';
import { branchOf } from '../../http/identify.js';
import { joinStock } from '../stock/sellable.js';
import { joinRecentUse } from './dailyUse.js';
import { lastDelivered } from './lastDelivery.js';
import { insertDraft } from './savePurchaseOrder.js';

const BY_NAME = ['name', 'id'];
const PRODUCTS_AT_ONCE = 500;

// Drafts count as on order, so that nothing is suggested twice.
const demandAt = branch => sql`
  SELECT p.id, p.name, p.order_multiple, stock.sellable,
    coalesce(sold, 0) AS sold, coalesce(in_stock_days, 0) AS in_stock_days,
    (SELECT count(*)::int FROM stock_alerts WHERE branch_id = ${branch.id} AND product_id = p.id) AS waiting,
    (SELECT coalesce(sum(qty - received), 0)::int FROM purchase_order_lines
     WHERE product_id = p.id AND purchase_order_id = ANY(ARRAY(
       SELECT id FROM purchase_orders WHERE branch_id = ${branch.id} AND status = ANY(${OPEN_STATUSES})))) AS on_order
  FROM products p ${joinStock(branch)} ${joinRecentUse(branch)}
  WHERE p.tenant_id = ${branch.tenantId} AND NOT p.archived`;

/** Goes through the catalogue by name: from `cursor` until it has more than `limit`, or else all of it. */
const suggestionsFor = async (branch, daysOfCover, { limit = Infinity, cursor } = {}) => {
  const toItem = ({ id, name, ...demand }) => ({
    productId: id,
    ...demand,
    qty: suggestedQty(demand, daysOfCover),
  });
  const readPage = page => queryPage(demandAt(branch), { by: BY_NAME, toItem }, page);

  const suggestions = [];
  for await (const products of everyPage(readPage, { limit: PRODUCTS_AT_ONCE, cursor })) {
    suggestions.push(...products.filter(({ qty }) => qty > 0));
    if (suggestions.length > limit) {
      break;
    }
  }
  return suggestions;
};

const withProducts = suggestions => sql`
  ${rowsAsTable('suggested', suggestions, { productId: 'uuid', qty: 'int' })} JOIN products p ON p.id = suggested.product_id`;

export const listSuggestions = async (staff, { branchId, daysOfCover, ...page }) => {
  const suggestions = await suggestionsFor(branchOf(staff, branchId), daysOfCover, page);
  const toItem = product => ({
    ...product,
    ...suggestions.find(({ productId }) => productId === product.id),
  });
  return queryPage(
    sql`
      SELECT p.id, p.name, p.strength, p.form, p.pack_size,
        (SELECT name FROM suppliers WHERE id = ${lastDelivered('supplier_id')}) AS supplier_name
      FROM ${withProducts(suggestions)}`,
    { by: BY_NAME, toItem },
    page,
  );
};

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
