import { Profile } from '../../../db/models/index.js';
import { refreshAccounts } from '../../identity/profiles/refreshAccounts.js';
import { refreshStaffLists } from './admins.js';

/** Shows that an invite came or went, to the admins and to the invitee if they have an account. */
export const publishInviteChange = async ({ tenantId, email }) => {
  const invitees = await Profile.findAll({ where: { email }, attributes: ['id'] });
  await refreshAccounts(invitees.map(({ id }) => id));
  await refreshStaffLists(tenantId);
};
