import { Membership } from '../../db/models/Membership.js';
import { publish } from '../../realtime/publish.js';

// An event with its audience must fit PostgreSQL's 8,000 bytes.
const PEOPLE_PER_EVENT = 150;

/** Has these people's tablets read their profile, roles and invites again. */
export const refreshAccounts = async profileIds => {
  for (let start = 0; start < profileIds.length; start += PEOPLE_PER_EVENT) {
    await publish(
      { type: 'me.updated' },
      { profileIds: profileIds.slice(start, start + PEOPLE_PER_EVENT) },
    );
  }
};

export const refreshStaffAccounts = async tenantId => {
  const memberships = await Membership.findAll({ where: { tenantId, active: true }, raw: true });
  await refreshAccounts(memberships.map(({ profileId }) => profileId));
};
