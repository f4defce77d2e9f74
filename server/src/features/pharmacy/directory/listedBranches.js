import { found } from '@ambervial/domain/errors';
import { Branch } from '../../../db/models/index.js';
import { sql } from '../../../db/query.js';
import { listedBranchReply } from './replies.js';

/** The branches that individuals may see, with only what they may know of each. */
export const listedBranches = sql`
  SELECT b.id, b.tenant_id, t.public_name AS tenant_name, b.name, b.address, b.phone, b.hours, b.time_zone,
    b.lat, b.lng, b.delivery_radius_m, b.participating, t.delivery_enabled, t.currency, t.programs_enabled
  FROM branches b JOIN tenants t ON t.id = b.tenant_id
  WHERE b.participating AND t.approved_at IS NOT NULL AND t.closed_at IS NULL`;

/** What individuals may know of a branch that has its `tenant` included. */
export const toListedBranch = branch => {
  const { publicName, deliveryEnabled, currency, programsEnabled } = branch.tenant;
  return listedBranchReply.parse({
    ...branch.get(),
    tenantName: publicName,
    deliveryEnabled,
    currency,
    programsEnabled,
  });
};

export const findListedBranches = async where =>
  (await Branch.scope('listed').findAll({ where })).map(toListedBranch);

export const findListedBranch = async (id = null) => found((await findListedBranches({ id }))[0]);
