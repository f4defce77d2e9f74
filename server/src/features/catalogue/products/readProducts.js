import { found } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { queryRow, queryRows, sql, when } from '../../../db/query.js';
import { wholeList } from '../../../db/wholeList.js';
import { joinStock } from '../../stock/ledger/sellable.js';
import { productColumns, productPage } from './productPage.js';
import { stockColumns } from './queries.js';

const RECENT_SALES = 200;

export const findProduct = async ({ tenantId, branch, seesArchived, show }, id) =>
  show(
    found(
      await queryRow(sql`
    SELECT ${productColumns} ${when(branch, branch && sql`, ${stockColumns(branch)}`)}
    FROM products p ${when(branch, branch && joinStock(branch))}
    WHERE p.id = ${id} AND p.tenant_id = ${tenantId} ${when(!seesArchived, sql`AND NOT p.archived`)}`),
    ),
  );

/** What the branch's latest sales held most often. The first products by name fill the page of a new shop. */
const topSellerIds = async (branch, limit) => {
  const rows = await queryRows(sql`
    SELECT id FROM (
      (SELECT l.product_id AS id, count(*) AS sales, sum(l.qty) AS units
       FROM sale_lines l WHERE l.sale_id = ANY(ARRAY(
         SELECT id FROM sales WHERE branch_id = ${branch.id} ORDER BY at DESC LIMIT ${RECENT_SALES}))
       GROUP BY 1 ORDER BY sales DESC, units DESC, id LIMIT ${limit})
      UNION ALL
      (SELECT id, 0, -row_number() OVER (ORDER BY sort_name, id) FROM products
       WHERE tenant_id = ${branch.tenantId} AND NOT archived ORDER BY sort_name, id LIMIT ${limit})
    ) ranked ORDER BY sales DESC, units DESC, id`);
  return [...new Set(rows.map(row => row.id))].slice(0, limit);
};

export const listProducts = async (
  { tenantId, branch, seesArchived, show },
  { sort, inStock, ...query },
) => {
  const isNarrowed = query.q || query.barcode || query.category || query.ids;
  const topIds =
    sort === 'top' && branch && !isNarrowed && (await topSellerIds(branch, query.limit));
  const ids = topIds || query.ids;

  const { items, nextCursor } = await productPage(
    {
      tenantId,
      ...(branch && { columns: stockColumns(branch), joins: joinStock(branch) }),
      where: branch && inStock && sql`stock.sellable > 0`,
    },
    { ...query, ids, archived: seesArchived && query.archived },
  );
  if (topIds) {
    items.sort((one, other) => topIds.indexOf(one.id) - topIds.indexOf(other.id));
  }
  return { items: items.map(show), nextCursor };
};

/** Hops through the index from one category to the next, so it reads one product of each. */
export const listCategories = async ({ tenantId }) =>
  wholeList(
    await queryRows(sql`
    WITH RECURSIVE categories(name) AS (
      SELECT ''
      UNION ALL
      SELECT (SELECT min(category) FROM products WHERE tenant_id = ${tenantId} AND NOT archived AND category > c.name)
      FROM categories c WHERE c.name IS NOT NULL)
    SELECT name FROM categories WHERE name <> '' LIMIT ${LIMITS.pageSize}`),
  );
