import { found } from '@ambervial/domain/errors';
import { queryRow, sql } from '../../../db/query.js';

/** The branches that individuals may see, with only what they may know of each. */
export const listedBranches = sql`
  SELECT b.id, b.tenant_id, t.public_name AS tenant_name, b.name, b.address, b.phone, b.hours, b.time_zone,
    b.lat, b.lng, b.delivery_radius_m, b.participating, t.delivery_enabled, t.currency, t.programs_enabled
  FROM branches b JOIN tenants t ON t.id = b.tenant_id
  WHERE b.participating AND t.approved_at IS NOT NULL AND t.closed_at IS NULL`;

export const findListedBranch = async branchId =>
  found(await queryRow(sql`${listedBranches} AND b.id = ${branchId}`));
