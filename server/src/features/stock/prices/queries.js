import { branchIdsOf } from '@ambervial/domain/branchReach';
import { queryRow, queryRows, raw, sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';

const batchesOfProduct = staff => sql`
  stock_batches WHERE product_id = product.id AND branch_id = ANY(${branchIdsOf(staff)}::uuid[])`;

// A price has to cover the dearest pack in stock or, with none there, the last that came.
const costOfProduct = staff => sql`(
  SELECT cost_price FROM ${batchesOfProduct(staff)}
  ORDER BY CASE WHEN has_units THEN cost_price END DESC NULLS LAST, received_at DESC LIMIT 1)`;

export const readCost = (staff, productId) =>
  queryRow(sql`
    SELECT ${costOfProduct(staff)} FROM products product WHERE tenant_id = ${staff.tenantId} AND id = ${productId}`);

/** The products on sale of a category, or that a supplier has ever delivered, by name. */
export const readProductsWithCost = (staff, { category, supplierId }) =>
  queryRows(sql`
    SELECT id, price, tax_rate, pack_size, sell_loose, loose_price, ${costOfProduct(staff)}
    FROM products product
    WHERE tenant_id = ${staff.tenantId} AND NOT archived
      ${when(category, sql`AND category = ${category}`)}
      ${when(supplierId, sql`AND id IN (SELECT product_id FROM stock_batches WHERE supplier_id = ${supplierId})`)}
    ORDER BY sort_name, id`);

// `isBelowCost` in domain/, for a product and a cost_price.
const isBelowCost = ({ tenant }) => sql`
  cost_price * (100 ${when(tenant.pricesIncludeTax, sql`+ tax_rate`)})
    > 100 * least(price, CASE WHEN sell_loose THEN loose_price * product.pack_size END)`;

/** The products that sell for less than some of their stock cost. `old_cost` is the last cost that the price covered. */
export const pageBelowCost = (staff, page) =>
  queryPage(
    sql`
      SELECT product.*, ${costOfProduct(staff)}, (
        SELECT cost_price FROM ${batchesOfProduct(staff)} AND cost_price > 0 AND NOT ${isBelowCost(staff)}
        ORDER BY received_at DESC LIMIT 1) AS old_cost
      FROM products product WHERE id = ANY(ARRAY(
        SELECT product_id FROM cost_ceilings JOIN products product ON product.id = product_id
        WHERE tenant_id = ${staff.tenantId} AND NOT archived AND ${isBelowCost(staff)}))
      AND (SELECT bool_or(${isBelowCost(staff)}) FROM ${batchesOfProduct(staff)} AND has_units)`,
    { by: ['sort_name', 'id'] },
    page,
  );

const LINE_TYPES = {
  position: 'int',
  productId: 'uuid',
  oldPrice: 'numeric',
  newPrice: 'numeric',
  oldLoosePrice: 'numeric',
  newLoosePrice: 'numeric',
  isBelowCost: 'boolean',
};

export const insertLines = (repricingId, lines, firstPosition) => {
  const numbered = lines.map((line, index) => ({ ...line, position: firstPosition + index }));
  return queryRows(sql`
    INSERT INTO repricing_lines
      (repricing_id, position, product_id, old_price, new_price, old_loose_price, new_loose_price, is_below_cost)
    SELECT ${repricingId}::uuid, * FROM ${rowsAsTable('line', numbered, LINE_TYPES)}`);
};

/** Moves the products that have a repricing's `from` prices, 'old' or 'new', `to` the others. Gives how many it moved. */
export const movePrices = async (repricingId, { from, to }) => {
  const { moved } = await queryRow(sql`
    WITH repriced AS (
      UPDATE products SET price = ${raw(to)}_price, loose_price = ${raw(to)}_loose_price, price_changed_at = now()
      FROM repricing_lines
      WHERE repricing_id = ${repricingId} AND id = product_id
        AND (price, loose_price) IS NOT DISTINCT FROM (${raw(from)}_price, ${raw(from)}_loose_price)
      RETURNING 1)
    SELECT count(*)::int AS moved FROM repriced`);
  return moved;
};
