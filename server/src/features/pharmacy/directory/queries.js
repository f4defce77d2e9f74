import { sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';

/** A page of the branches in Branch's `listed` scope whose names or address hold `q`, whatever the accents. */
export const searchListedBranches = ({ q, ...page }) =>
  queryPage(
    sql`
      SELECT b.*, t.public_name AS tenant_name, t.delivery_enabled, t.currency, t.programs_enabled,
        t.prices_include_tax, t.cash_rounding
      FROM branches b JOIN tenants t ON t.id = b.tenant_id
      WHERE b.participating AND t.approved_at IS NOT NULL AND t.closed_at IS NULL
      ${when(q, sql`AND strpos(lower(unaccent(concat_ws(' ', t.public_name, b.name, b.address))), lower(unaccent(${q}))) > 0`)}`,
    { by: ['tenant_name', 'name', 'id'] },
    page,
  );
