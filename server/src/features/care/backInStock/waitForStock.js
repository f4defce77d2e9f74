import { Conflict, found } from '@ambervial/domain/errors';
import { queryRow, queryRows, sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { findListedBranch } from '../../pharmacy/directory/listedBranches.js';
import { joinStock } from '../../stock/ledger/sellable.js';

const ownRows = (person, { branchId, productId }) => sql`
  profile_id = ${person.id} ${when(branchId, sql`AND branch_id = ${branchId}`)} ${when(productId, sql`AND product_id = ${productId}`)}`;

export const listWaits = (person, query) =>
  queryPage(
    sql`SELECT branch_id, product_id, created_at FROM stock_alerts WHERE ${ownRows(person, query)}`,
    { by: ['branch_id', 'product_id'] },
    query,
  );

export const waitForStock = async (person, wanted) => {
  const branch = await findListedBranch(wanted.branchId);
  const { sellable } = found(
    await queryRow(sql`
      SELECT stock.sellable FROM products p ${joinStock(branch)}
      WHERE p.id = ${wanted.productId} AND p.tenant_id = ${branch.tenantId} AND NOT p.archived`),
  );
  if (sellable > 0) {
    throw new Conflict('recalls.alreadyInStock');
  }

  await queryRows(sql`
    WITH outdated AS (DELETE FROM notices WHERE kind = 'back_in_stock' AND ${ownRows(person, wanted)})
    INSERT INTO stock_alerts (profile_id, branch_id, product_id)
    VALUES (${person.id}, ${branch.id}, ${wanted.productId}) ON CONFLICT DO NOTHING`);
  return wanted;
};

export const stopWaiting = async (person, wanted) => {
  await queryRows(sql`DELETE FROM stock_alerts WHERE ${ownRows(person, wanted)}`);
};
