import { Invite, Membership } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { lockTenant } from '../settings/lockTenant.js';
import { keepOneAdmin, refreshStaffLists } from './admins.js';

/** Ends every role that a person holds, in the caller's transaction. It refuses for a pharmacy's last admin. */
export const leavePharmacies = async profileId => {
  const memberships = await Membership.findAll({
    where: { profileId, active: true },
    order: ['tenantId'],
  });

  for (const membership of memberships) {
    const tenant = await lockTenant(membership.tenantId);
    await membership.update({ active: false });
    await keepOneAdmin(tenant);
    await Invite.destroy({ where: { inviterId: membership.id } });
    await audit(membership, 'membership.left', membership, { role: membership.role });
    await refreshStaffLists(tenant.id);
  }
};
