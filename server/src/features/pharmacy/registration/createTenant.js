import { LIMITS } from '@ambervial/domain/limits';
import { createOnce } from '../../../db/createOnce.js';
import { Branch, Membership, Tenant } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { checkQuota, countAudited } from '../../identity/quotas/checkQuota.js';
import { checkTimeZone } from '../branches/checkTimeZone.js';
import { grantRole } from '../staff/grantRole.js';

const withFounder = async (tenantId, person) => {
  const founder = await Membership.findOne({
    where: { tenantId, profileId: person.id },
    // The founder's two roles may be made in the same instant, and 'admin' sorts first.
    order: ['createdAt', 'role'],
  });
  return { ...(await Tenant.findByPk(tenantId, { raw: true })), membershipId: founder.id };
};

/**
 * Opens a pharmacy with its first branch. The caller is its admin, and with `isPharmacist` its pharmacist too.
 * It is not listed until approved.
 */
export const createTenant = (person, { branch, ...details }) =>
  createOnce({
    id: details.id,
    sameAs: [person.id, details, branch],
    find: () => withFounder(details.id, person),
    create: async () => {
      await checkTimeZone(branch, 'branch.');
      const { isPharmacist, ...settings } = details;
      const tenant = await Tenant.create(settings);
      await Branch.create({ ...branch, tenantId: tenant.id });
      const everywhere = { tenantId: tenant.id, branchId: null };
      const admin = await grantRole(person, { ...everywhere, role: 'admin' });
      if (isPharmacist) {
        await grantRole(person, { ...everywhere, role: 'pharmacist' });
      }
      await audit(admin, 'tenant.created', tenant, { name: tenant.name });
      await checkQuota(person.id, {
        message: 'quotas.newPharmacies',
        limit: LIMITS.newPharmaciesPerMonth,
        count: () => countAudited(person.id, 'tenant.created', 30),
      });
      return withFounder(tenant.id, person);
    },
  });
