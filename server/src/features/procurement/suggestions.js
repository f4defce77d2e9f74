import { LIMITS } from '@ambervial/domain/limits';
import { OPEN_STATUSES } from '@ambervial/domain/procurement/purchaseOrders';
import { suggestedQty } from '@ambervial/domain/procurement/suggestion';
import { createOnce } from '../../db/createOnce.js';
import { PurchaseOrder } from '../../db/models/PurchaseOrder.js';
import { queryRows, sql } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import { rowsAsTable } from '../../db/rowsAsTable.js';
import { branchOf } from '../../http/identify.js';
import { joinStock } from '../stock/sellable.js';
import { recentUse } from './dailyUse.js';
import { lastDelivered } from './lastDelivery.js';
import { insertDraft } from './savePurchaseOrder.js';

// Drafts count as on order, so that nothing is suggested twice.
const suggestionsFor = async (branch, daysOfCover) => {
  const wanted = await queryRows(sql`
    SELECT product_id, coalesce(sold, 0) AS sold, coalesce(in_stock_days, 0) AS in_stock_days,
      coalesce(waiting, 0) AS waiting, coalesce(on_order, 0) AS on_order, stock.sellable, p.order_multiple
    FROM (${recentUse(branch)}) used
    FULL JOIN (
      SELECT product_id, count(*)::int AS waiting FROM stock_alerts WHERE branch_id = ${branch.id} GROUP BY 1
    ) awaited USING (product_id)
    LEFT JOIN (
      SELECT product_id, sum(qty - received)::int AS on_order
      FROM purchase_orders JOIN purchase_order_lines ON purchase_order_id = id
      WHERE branch_id = ${branch.id} AND status = ANY(${OPEN_STATUSES}) GROUP BY 1
    ) coming USING (product_id)
    JOIN products p ON p.id = product_id AND NOT p.archived ${joinStock(branch)}`);

  return wanted
    .map(product => ({ ...product, qty: suggestedQty(product, daysOfCover) }))
    .filter(({ qty }) => qty > 0);
};

const withProducts = suggestions => sql`
  ${rowsAsTable('suggested', suggestions, { productId: 'uuid', qty: 'int' })} JOIN products p ON p.id = suggested.product_id`;

export const listSuggestions = async (staff, { branchId, daysOfCover, ...page }) => {
  const suggestions = await suggestionsFor(branchOf(staff, branchId), daysOfCover);
  const toItem = product => ({
    ...product,
    ...suggestions.find(({ productId }) => productId === product.id),
  });
  return queryPage(
    sql`
      SELECT p.id, p.name, p.strength, p.form, p.pack_size,
        (SELECT name FROM suppliers WHERE id = ${lastDelivered('supplier_id')}) AS supplier_name
      FROM ${withProducts(suggestions)}`,
    { by: ['name', 'id'], toItem },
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
