import { Membership } from '../../db/models/Membership.js';
import { publishToPeople } from '../../realtime/publish.js';

/** Has these people's tablets read their profile, roles and invites again. */
export const refreshAccounts = profileIds => publishToPeople({ type: 'me.updated' }, profileIds);

export const refreshStaffAccounts = async tenantId => {
  const memberships = await Membership.findAll({ where: { tenantId, active: true }, raw: true });
  await refreshAccounts(memberships.map(({ profileId }) => profileId));
};
