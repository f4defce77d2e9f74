import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { Utils } from 'sequelize';
import { queryRows, raw, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { productColumns } from '../../catalogue/products/productPage.js';

// Bounds the work for a catalogue in which every product has the same lot.
const MOST_BATCHES_PER_LOT = 4;

const distinct = values => [...new Set(values.filter(Boolean))];

/** The products that entries may stand for or clash with. One that an earlier part of the import took has `takenByLine`. */
export const productsMeantBy = ({ id, tenantId, branch }, part, entries) => {
  const rows = entries.flatMap(entry => entry.details ?? []);
  const lots = entries.flatMap(entry => entry.lots ?? []);
  // OFFSET 0 works each key out once and makes it one look-up, however few rows the planner thinks that there are.
  const lookUp = (valueOf, key, condition) => sql`
    SELECT p.* FROM (SELECT ${key} AS key FROM unnest(${distinct(rows.map(valueOf))}::text[]) given OFFSET 0) keys,
      LATERAL (SELECT ${productColumns} FROM products p WHERE ${condition} OFFSET 0) p
    WHERE p.tenant_id = ${tenantId}`;
  const bySku = lookUp(row => row.sku, sql`upper(given)`, sql`upper(p.sku) = key`);
  const byBarcode = lookUp(row => toGtin(row.barcode), sql`given`, sql`p.gtin = key`);
  const byName = lookUp(
    row => row.name,
    sql`sort_name_of(given, '')`,
    sql`p.tenant_id = ${tenantId} AND p.sort_name BETWEEN key AND key || '!'`,
  );
  const byLot = sql`
    SELECT ${productColumns} FROM products p WHERE id = ANY(ARRAY(
      SELECT product_id FROM stock_batches WHERE branch_id = ${branch?.id} AND has_units
        AND expiry = ANY(${distinct(lots.map(lot => lot.expiry))}::date[])
        AND batch_no = ANY(${distinct(lots.map(lot => !lot.hasMadeUpLot && lot.batchNo))}::text[])
      LIMIT ${lots.length * MOST_BATCHES_PER_LOT}))`;

  return queryRows(sql`
    SELECT p.*, (SELECT true FROM stock_batches WHERE product_id = p.id LIMIT 1) AS was_stocked,
      (SELECT reorder_level FROM stock_levels WHERE branch_id = ${branch?.id} AND product_id = p.id),
      (SELECT line FROM (SELECT import_id, part, line FROM import_rows WHERE product_id = p.id OFFSET 0) taken
       WHERE import_id = ${id} AND part < ${part}) AS taken_by_line
    FROM (${bySku} UNION ${byBarcode} UNION ${byName} UNION ${byLot}) p`);
};

/** The products' batches at the branch. One `isImported` if nothing but imports brought its units. */
export const batchesOf = ({ tenantId, branch }, productIds) =>
  queryRows(sql`
    SELECT b.id, b.product_id, batch_no, expiry, cost_price, qty, quarantined_qty, arrivals.*,
      has_units AND batch_no IN (
        SELECT choices #>> '{defaults,batchNo}' FROM product_imports WHERE tenant_id = ${tenantId}) AS has_made_up_lot
    FROM stock_batches b, LATERAL (
      SELECT coalesce(sum(delta), 0)::int AS received_qty, bool_and(i.id IS NOT NULL) AS is_imported
      FROM stock_moves m LEFT JOIN product_imports i ON i.id = m.ref_id
      WHERE (m.branch_id, m.product_id, m.batch_id) = (b.branch_id, b.product_id, b.id)
        AND (reason = 'receive' OR reason = 'transfer' AND delta > 0)
    ) arrivals
    WHERE b.branch_id = ${branch.id} AND b.product_id = ANY(${productIds}::uuid[])
    ORDER BY b.id`);

const PRODUCT_TYPES = {
  id: 'uuid',
  name: 'text',
  genericName: 'text',
  strength: 'text',
  form: 'text',
  category: 'text',
  price: 'numeric',
  taxRate: 'numeric',
  rxRequired: 'boolean',
  sku: 'text',
  barcode: 'text',
  packSize: 'int',
  orderMultiple: 'int',
};
const PRODUCT_COLUMNS = Object.keys(PRODUCT_TYPES).map(field => Utils.underscore(field));
const OVERWRITES = PRODUCT_COLUMNS.slice(1).map(column => `${column} = excluded.${column}`);

/** Adds or overwrites products, in the order given. */
export const writeProducts = (tenantId, products) =>
  queryRows(sql`
    INSERT INTO products (tenant_id, ${raw(PRODUCT_COLUMNS.join())})
    SELECT ${tenantId}, given.* FROM ${rowsAsTable('given', products, PRODUCT_TYPES)}
    ON CONFLICT (id) DO UPDATE SET ${raw(OVERWRITES.join())}`);

/** A row that the review refused keeps the reason that it was given there. */
export const writeRefusals = (importId, refusals) =>
  queryRows(sql`
    INSERT INTO import_refusals (import_id, line, name, problem)
    SELECT ${importId}, refused.* FROM ${rowsAsTable('refused', refusals, { line: 'int', name: 'text', problem: 'json' })}
    ON CONFLICT DO NOTHING`);
