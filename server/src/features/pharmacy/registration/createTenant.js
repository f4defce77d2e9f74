import { createOnce } from '../../../db/createOnce.js';
import { Branch, Membership, Tenant } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { checkTimeZone } from '../branches/checkTimeZone.js';
import { grantRole } from '../staff/grantRole.js';

const withFounder = async (tenantId, person) => {
  const founder = await Membership.findOne({
    where: { tenantId, profileId: person.id },
    order: ['createdAt'],
  });
  return { ...(await Tenant.findByPk(tenantId, { raw: true })), membershipId: founder.id };
};

/** Opens a pharmacy with its first branch and the caller as its admin. It is not listed until approved. */
export const createTenant = (person, { branch, ...details }) =>
  createOnce({
    id: details.id,
    sameAs: [person.id, details, branch],
    find: () => withFounder(details.id, person),
    create: async () => {
      await checkTimeZone(branch, 'branch.');
      const tenant = await Tenant.create(details);
      await Branch.create({ ...branch, tenantId: tenant.id });
      const admin = await grantRole(person, { tenantId: tenant.id, branchId: null, role: 'admin' });
      await audit(admin, 'tenant.created', tenant, { name: tenant.name });
      return withFounder(tenant.id, person);
    },
  });
