import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { raw, sql, unseen, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { searchFor } from '../search/searchFor.js';
import { readingsOf, withSlipsMended } from '../search/typedWords.js';

export const productColumns = sql`
  p.id, p.tenant_id, p.name, p.generic_name, p.form, p.strength, p.category, p.price, p.tax_rate,
  p.rx_required, p.sku, p.barcode, p.pack_size, p.order_multiple, p.archived`;

// Walks the index of names alone, and stops at a full page. IS TRUE keeps the planner from fetching all of `ids` to sort them.
const productsAmong = (tenantId, ids) => sql`(
  SELECT ${productColumns}, p.gtin, named.sort_name FROM products named JOIN products p USING (id)
  WHERE named.tenant_id = ${tenantId} AND (named.id IN (${ids})) IS TRUE)`;

const pageFoundBy = (ways, source, { q, barcode, ids, category, archived, limit, cursor }) => {
  const { tenantId, columns, joins, where, among, withArchived } = source;
  const by = [...(q ? ['rank'] : []), 'sort_name', 'id'];
  const isPrepared = Boolean(q || barcode) && !among && !ids;
  const isOwn = sql`(p.tenant_id = ${isPrepared ? unseen(tenantId) : tenantId})`;

  // IS TRUE keeps a prepared plan from going through the tenant's index where a better one is at hand.
  // Matches are sorted before the joins, which then run for one page only.
  const select = ({ matches, rank, hasIndex }) => sql`
    SELECT ${productColumns}, p.sort_name ${when(q, sql`, p.rank`)} ${when(columns, sql`, ${columns}`)}
    FROM (
      SELECT p.* ${when(q, sql`, ${rank} AS rank`)} FROM ${among && !q ? productsAmong(tenantId, among) : sql`products`} p
      WHERE ${isOwn} ${when(hasIndex || (isPrepared && barcode), sql`IS TRUE`)}
        ${when(archived || !withArchived, sql`AND p.archived = ${Boolean(archived)}`)}
        ${when(barcode, sql`AND p.gtin = ${toGtin(barcode)}`)}
        ${when(ids, sql`AND p.id = ANY(${ids}::uuid[])`)}
        ${when(category, sql`AND p.category = ${category}`)}
        ${when(q && among, sql`AND (p.id IN (${among})) IS TRUE`)}
        ${when(q, sql`AND ${matches}`)}
      ${when(hasIndex, sql`ORDER BY ${raw(by.join())}`)}
    ) p ${when(joins, joins)}
    ${when(where, sql`WHERE ${where}`)}`;

  return queryPage(
    ways.map(select),
    { by, isPrepared, hidden: ['rank', 'sort_name'] },
    { limit, cursor },
  );
};

/**
 * The one product search: a page of a tenant's products, best match first and then by name.
 * In `source`, `columns`, `joins` and the condition `where` are optional fragments over the alias `p`.
 * `among`, a SELECT of ids, narrows the products before the joins run. `withArchived` lists archived ones too.
 */
export const productPage = async (source, query) => {
  if (!query.q) {
    return pageFoundBy([{}], source, query);
  }
  const { tenantId } = source;
  const pageFor = readings => pageFoundBy(searchFor(tenantId, query.q, readings), source, query);

  const readings = await readingsOf(tenantId, query.q);
  const page = await pageFor(readings);
  const mended = page.items.length === 0 && (await withSlipsMended(tenantId, readings));
  return mended ? pageFor(mended) : page;
};
