import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { raw, sql, when } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import { searchFor } from './searchFor.js';

export const productColumns = sql`
  p.id, p.tenant_id, p.name, p.generic_name, p.form, p.strength, p.category, p.price, p.tax_rate,
  p.rx_required, p.sku, p.barcode, p.pack_size, p.order_multiple, p.archived`;

/**
 * The one product search: a page of a tenant's products, best match first and then by name.
 * `columns`, `joins` and the condition `where` are optional fragments over the alias `p`.
 * `among`, a SELECT of ids, narrows the products before the joins run.
 */
export const productPage = async (
  { tenantId, columns, joins, where, among },
  { q, barcode, category, archived, limit, cursor },
) => {
  const { matches, rank } = q ? await searchFor(tenantId, q) : {};
  const by = [...(rank ? ['rank'] : []), 'sort_name', 'id'];

  // Matches are sorted before the joins, which then run for one page only.
  const page = await queryPage(
    sql`
      SELECT ${productColumns}, p.sort_name ${when(rank, sql`, p.rank`)} ${when(columns?.text, sql`, ${columns}`)}
      FROM (
        SELECT p.* ${when(rank, sql`, ${rank} AS rank`)} FROM products p
        WHERE p.tenant_id = ${tenantId} AND p.archived = ${Boolean(archived)}
          ${when(barcode, sql`AND p.gtin = ${toGtin(barcode)}`)}
          ${when(category, sql`AND p.category = ${category}`)}
          ${when(matches, sql`AND ${matches}`)}
          ${when(among, sql`AND p.id = ANY(ARRAY(${among}))`)}
        ${when(rank || among, sql`ORDER BY ${raw(by.join())}`)}
      ) p ${when(joins, joins)}
      ${when(where?.text, sql`WHERE ${where}`)}`,
    { by },
    { limit, cursor },
  );
  return { ...page, items: page.items.map(({ rank: _, sortName, ...product }) => product) };
};
