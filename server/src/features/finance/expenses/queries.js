import { queryRows, sql } from '../../../db/query.js';

/** The `{branchId, date, at}` of the latest close at each of the branches that has one. */
export const lastClosesAt = branchIds =>
  queryRows(sql`
    SELECT latest.* FROM unnest(${branchIds}::uuid[]) branch (id), LATERAL (
      SELECT branch_id, date, at FROM day_closes WHERE branch_id = branch.id ORDER BY date DESC LIMIT 1) latest`);
