import { sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { listedBranches } from './listedBranches.js';

export const listPharmacies = ({ q, ...page }) =>
  queryPage(
    sql`${listedBranches}
      ${when(q, sql`AND strpos(lower(unaccent(concat_ws(' ', t.public_name, b.name, b.address))), lower(unaccent(${q}))) > 0`)}`,
    { by: ['tenant_name', 'name', 'id'] },
    page,
  );
