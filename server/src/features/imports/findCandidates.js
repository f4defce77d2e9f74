import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { mayHaveLostZeros } from '@ambervial/domain/imports/productIndex';
import { queryRows, sql } from '../../db/query.js';
import { productColumns } from '../products/productPage.js';

const distinct = values => [...new Set(values.filter(Boolean))];

/** The products that entries may stand for or clash with, and their batches at the branch. */
export const findCandidates = async ({ tenantId, branch }, entries) => {
  const rows = entries.flatMap(entry => entry.details ?? []);
  const byName = rows.filter(row => (row.sku ? mayHaveLostZeros(row.sku) : !row.barcode));
  // OFFSET 0 makes each key one look-up in its index, however few products the planner thinks that the tenant has.
  const lookUp = (keys, condition) => sql`
    SELECT p.* FROM unnest(${distinct(keys)}::text[]) key,
      LATERAL (SELECT ${productColumns} FROM products p WHERE ${condition} OFFSET 0) p
    WHERE p.tenant_id = ${tenantId}`;

  const products = await queryRows(sql`
    ${lookUp(
      rows.map(row => row.sku),
      sql`upper(p.sku) = upper(key)`,
    )}
    UNION ${lookUp(
      rows.map(row => toGtin(row.barcode)),
      sql`p.gtin = key`,
    )}
    UNION ${lookUp(
      byName.map(row => row.name),
      sql`p.tenant_id = ${tenantId} AND p.sort_name BETWEEN sort_name_of(key, '') AND sort_name_of(key, '') || '!'`,
    )}`);

  const batches = entries.some(entry => entry.lots?.length > 0)
    ? await queryRows(sql`
        SELECT product_id, batch_no, expiry, has_units AND batch_no IN (
          SELECT choices #>> '{defaults,batchNo}' FROM product_imports WHERE tenant_id = ${tenantId}) AS has_made_up_lot
        FROM stock_batches
        WHERE branch_id = ${branch.id} AND product_id = ANY(${products.map(product => product.id)}::uuid[])`)
    : [];
  return { products, batches };
};
