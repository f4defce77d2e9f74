import { FormerStaffName, Membership } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { lockTenant } from '../settings/lockTenant.js';
import { refreshStaffLists } from './admins.js';

/** The old name is kept and the change logged, so that nobody can put their past work under another name. */
export const renameMembership = async (membership, name) => {
  if (name !== membership.staffName) {
    // First, so that the entry stands under the old name.
    await audit(membership, 'membership.renamed', membership, { name });
    await FormerStaffName.create({ membershipId: membership.id, name: membership.staffName });
    await membership.update({ staffName: name });
    await refreshStaffLists(membership.tenantId);
  }
};

/** Gives a person's new name to every role that they hold, in the caller's transaction. */
export const renameStaff = async (profileId, name) => {
  const memberships = await Membership.findAll({
    where: { profileId, active: true },
    order: ['tenantId'],
  });

  for (const membership of memberships) {
    await lockTenant(membership.tenantId);
    await renameMembership(await membership.reload(), name);
  }
};
