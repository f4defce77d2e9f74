import { branchIdsOf } from '@ambervial/domain/branchReach';
import { queryRows, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';

/** The `{id}` of each patient with an open balance, the longest owed first. */
export const pageOpenAccounts = (staff, page) =>
  queryPage(
    sql`
    SELECT party_id AS id, min(due_date) AS due_date FROM balance_entries
    WHERE branch_id = ANY(${branchIdsOf(staff)}) AND party = 'patient' AND open_amount <> 0 GROUP BY party_id`,
    { by: ['due_date', 'id'] },
    page,
  );

export const findErasedByName = ({ tenantId }, name) =>
  queryRows(sql`
    SELECT id FROM erased_debtors
    WHERE tenant_id = ${tenantId} AND strpos(folded(full_name), folded(${name})) > 0 ORDER BY full_name, id`);
