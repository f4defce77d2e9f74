import { AuditLog, Invite, Membership, Profile } from '../../../db/models/index.js';
import { readInvites } from './readInvites.js';

const readMemberships = async profileId => {
  const rows = await Membership.findAll({
    attributes: { exclude: ['deactivated'] },
    where: { profileId },
    include: ['tenant', { association: 'formerNames', separate: true, order: ['usedUntil'] }],
  });
  return rows.map(row => {
    const { tenant, formerNames, ...membership } = row.get();
    return {
      ...membership,
      tenantName: tenant.name,
      formerNames: formerNames.map(({ name }) => name),
    };
  });
};

// The profile is gone if another server has just erased it.
const emailOf = async profileId => (await Profile.findByPk(profileId))?.email ?? '';

const eraseInvites = async profileId => {
  const email = await emailOf(profileId);
  await Invite.destroy({ where: { email } });
  for (const entry of await AuditLog.findAll({ where: { entity: 'invite', details: { email } } })) {
    await entry.update({ details: { ...entry.details, email: '…' } });
  }
};

export default [
  {
    name: 'memberships',
    read: readMemberships,
    // For a role that was accepted in the very moment of the request.
    erase: profileId => Membership.update({ active: false }, { where: { profileId } }),
  },
  {
    name: 'invites',
    read: async profileId => readInvites({ email: await emailOf(profileId) }),
    erase: eraseInvites,
  },
];
