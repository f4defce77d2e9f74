import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { raw, sql, when } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import { searchFor } from './searchFor.js';

export const productColumns = sql`
  p.id, p.tenant_id, p.name, p.generic_name, p.form, p.strength, p.category, p.price, p.tax_rate,
  p.rx_required, p.sku, p.barcode, p.pack_size, p.order_multiple, p.archived`;

// Walks the index of names alone, and stops at a full page. IS TRUE keeps the planner from fetching all of `ids` to sort them.
const productsAmong = (tenantId, ids) => sql`(
  SELECT ${productColumns}, p.gtin, p.search, named.sort_name FROM products named JOIN products p USING (id)
  WHERE named.tenant_id = ${tenantId} AND (named.id IN (${ids})) IS TRUE)`;

/**
 * The one product search: a page of a tenant's products, best match first and then by name.
 * `columns`, `joins` and the condition `where` are optional fragments over the alias `p`.
 * `among`, a SELECT of ids, narrows the products before the joins run.
 */
export const productPage = async (
  { tenantId, columns, joins, where, among },
  { q, barcode, ids, category, archived, limit, cursor },
) => {
  const { matches, rank } = q ? await searchFor(tenantId, q) : {};
  const by = [...(rank ? ['rank'] : []), 'sort_name', 'id'];
  // These have indexes of their own, and IS TRUE keeps a prepared plan from going through the tenant's instead.
  const isLookUp = (rank || barcode) && !among && !ids;

  // Matches are sorted before the joins, which then run for one page only.
  const page = await queryPage(
    sql`
      SELECT ${productColumns}, p.sort_name ${when(rank, sql`, p.rank`)} ${when(columns?.text, sql`, ${columns}`)}
      FROM (
        SELECT p.* ${when(rank, sql`, ${rank} AS rank`)} FROM ${among ? productsAmong(tenantId, among) : sql`products`} p
        WHERE (p.tenant_id = ${tenantId}) ${when(isLookUp, sql`IS TRUE`)} AND p.archived = ${Boolean(archived)}
          ${when(barcode, sql`AND p.gtin = ${toGtin(barcode)}`)}
          ${when(ids, sql`AND p.id = ANY(${ids}::uuid[])`)}
          ${when(category, sql`AND p.category = ${category}`)}
          ${when(matches, sql`AND ${matches}`)}
        ${when(rank, sql`ORDER BY ${raw(by.join())}`)}
      ) p ${when(joins, joins)}
      ${when(where?.text, sql`WHERE ${where}`)}`,
    { by, isPrepared: isLookUp },
    { limit, cursor },
  );
  return { ...page, items: page.items.map(({ rank: _, sortName, ...product }) => product) };
};
