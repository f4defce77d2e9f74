import { runsWholePharmacy } from '@ambervial/domain/admin/rules';
import { found, NotAllowed } from '@ambervial/domain/errors';
import { Membership, Tenant } from '../../../db/models/index.js';

/** Makes changes to a pharmacy's staff, branches and settings take turns. Sales do not wait for it. */
export const lockTenant = async id => found(await Tenant.findByPk(id, { lock: 'NO KEY UPDATE' }));

/** The same for an admin, who may have lost that role while waiting for the turn. */
export const lockAsAdmin = async ({ id, tenantId, role, branchId }) => {
  const tenant = await lockTenant(tenantId);
  if (!(await Membership.findOne({ where: { id, role, branchId, active: true } }))) {
    throw new NotAllowed();
  }
  return tenant;
};

export const lockWholePharmacy = staff => {
  if (!runsWholePharmacy(staff)) {
    throw new NotAllowed();
  }
  return lockAsAdmin(staff);
};
