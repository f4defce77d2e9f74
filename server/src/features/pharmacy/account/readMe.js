import { Profile } from '../../../db/models/index.js';
import { queryRows, sql } from '../../../db/query.js';
import { invitesTo } from '../staff/readInvites.js';

const readProfile = async person => {
  const { passwordHash, pinHash, ...profile } = await Profile.findByPk(person.id, { raw: true });
  return { ...profile, hasPassword: Boolean(passwordHash), hasPin: Boolean(pinHash) };
};

const readMemberships = async person => {
  const memberships = await queryRows(sql`
    SELECT id, profile_id, tenant_id, branch_id, role, active FROM memberships
    WHERE profile_id = ${person.id} AND active ORDER BY created_at, id`);
  if (memberships.length === 0) {
    return [];
  }
  const tenantIds = memberships.map(membership => membership.tenantId);
  const [tenants, branches] = await Promise.all([
    queryRows(sql`SELECT * FROM tenants WHERE id = ANY(${tenantIds})`),
    queryRows(
      sql`SELECT * FROM branches WHERE tenant_id = ANY(${tenantIds}) ORDER BY created_at, name`,
    ),
  ]);

  return memberships.map(membership => ({
    ...membership,
    tenant: tenants.find(tenant => tenant.id === membership.tenantId),
    branches: branches.filter(branch =>
      membership.branchId
        ? branch.id === membership.branchId
        : branch.tenantId === membership.tenantId,
    ),
  }));
};

export const readMe = async person => {
  const [profile, memberships, invites] = await Promise.all([
    readProfile(person),
    readMemberships(person),
    invitesTo(person),
  ]);
  return { profile, memberships, invites, sessionId: person.sessionId };
};
