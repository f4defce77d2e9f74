import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { barcodesOf } from '@ambervial/domain/products/barcodesOf';
import { queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';

// Bounds the work for a catalogue in which every product has the same lot.
const MOST_BATCHES_PER_LOT = 4;

/** The move `m` is neither an import's Undo nor taken back by one. */
export const MOVE_STANDS = sql`
  (SELECT true FROM stock_moves WHERE kind = 'undone' AND batch_id = m.batch_id AND ref_id = m.ref_id LIMIT 1) IS NULL`;

// A batch that only an undone import booked counts as one that the branch never had.
const WAS_HAD = sql`(b.has_units OR (
  SELECT true FROM stock_moves m
  WHERE (m.branch_id, m.product_id, m.batch_id) = (b.branch_id, b.product_id, b.id) AND ${MOVE_STANDS} LIMIT 1))`;

/** Any branch has had stock of the product `p`. */
export const WAS_STOCKED = sql`(SELECT true FROM stock_batches b WHERE product_id = p.id AND ${WAS_HAD} LIMIT 1)`;

const distinct = values => [...new Set(values.filter(Boolean))];

/** Searches the catalogue for the products that entries may stand for or clash with: by SKU, barcode, name and lot. */
export const findPossibleMatches = ({ tenantId, branch }, entries) => {
  const keys = entries
    .flatMap(entry => entry.details ?? [])
    .flatMap(details => [details, ...barcodesOf(details).map(code => ({ gtin: toGtin(code) }))]);
  const lots = entries.flatMap(entry => entry.lots ?? []);

  return queryRows(sql`
    WITH given AS (
      SELECT DISTINCT upper(sku) AS sku, gtin, sort_name_of(name, '') AS name
      FROM ${rowsAsTable('keys', keys, { sku: 'text', gtin: 'text', name: 'text' })}
    ), matches AS (
      SELECT product.* FROM given, LATERAL (
        SELECT * FROM products WHERE upper(sku) = given.sku
        UNION ALL SELECT * FROM products WHERE gtin = given.gtin
        UNION ALL SELECT * FROM products WHERE given.gtin IS NOT NULL AND other_gtins @> ARRAY[given.gtin]
        UNION ALL (
          SELECT * FROM products WHERE tenant_id = ${tenantId} AND sort_name BETWEEN given.name AND given.name || '!'
          ORDER BY sort_name, id) -- Only the order keeps the planner to the index of names.
        OFFSET 0 -- During a first import the planner takes the catalogue for empty, and would read all of it for each row.
      ) product WHERE tenant_id = ${tenantId}
      UNION ALL
      SELECT * FROM products WHERE id = ANY(ARRAY(
        SELECT product_id FROM stock_batches WHERE branch_id = ${branch?.id} AND has_units
          AND expiry = ANY(${distinct(lots.map(lot => lot.expiry))}::date[])
          AND batch_no = ANY(${distinct(lots.map(lot => !lot.hasMadeUpLot && lot.batchNo))}::text[])
        LIMIT ${lots.length * MOST_BATCHES_PER_LOT}))
    )
    SELECT DISTINCT ON (id) id, name, generic_name, form, strength, category, price, price_changed_at, tax_rate,
      rx_required, sku, barcode, other_barcodes, shelf, pack_size, order_multiple,
      sell_loose, loose_price, tracking, counter_only, controlled, archived, withdrawn,
      ${WAS_STOCKED} AS was_stocked,
      (SELECT reorder_level FROM stock_levels WHERE branch_id = ${branch?.id} AND product_id = p.id)
    FROM matches p`);
};

/** The products' batches at the branch. One `isImported` if nothing but imports brought its units. */
export const batchesOf = ({ tenantId, branch }, productIds) =>
  queryRows(sql`
    SELECT b.id, b.product_id, batch_no, expiry, cost_price, qty, loose_qty, quarantined_qty, arrivals.*,
      has_units AND batch_no IN (
        SELECT choices #>> '{defaults,batchNo}' FROM product_imports WHERE tenant_id = ${tenantId}) AS has_made_up_lot
    FROM stock_batches b, LATERAL (
      SELECT coalesce(sum(delta), 0)::int AS received_qty, coalesce(sum(loose_delta), 0)::int AS received_loose_qty,
        bool_and(i.id IS NOT NULL) AS is_imported
      FROM stock_moves m LEFT JOIN product_imports i ON i.id = m.ref_id
      WHERE (m.branch_id, m.product_id, m.batch_id) = (b.branch_id, b.product_id, b.id)
        AND (reason = 'receive' OR reason = 'transfer' AND delta > 0) AND ${MOVE_STANDS}
    ) arrivals
    WHERE b.branch_id = ${branch.id} AND b.product_id = ANY(${productIds}::uuid[]) AND ${WAS_HAD}
    ORDER BY b.id`);

/** Until it has seen a large import's rows, the planner takes the tenant for an empty one and searches it row by row. */
export const refreshStatistics = () =>
  queryRows(
    sql`ANALYZE (SKIP_LOCKED) products (tenant_id, archived), product_words, stock_batches (branch_id, product_id)`,
  );
