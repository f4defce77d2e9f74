import { Membership, Profile } from '../../../db/models/index.js';
import { openInvitesTo } from '../staff/readInvites.js';
import { membershipsWithRegister } from './queries.js';

const readProfile = async person => {
  const { passwordHash, pinHash, ...profile } = await Profile.scope('withSecrets').findByPk(
    person.id,
    { raw: true },
  );
  return { ...profile, hasPassword: Boolean(passwordHash), hasPin: Boolean(pinHash) };
};

const withBranchesInReach = membership => {
  const { tenant, branchId } = membership;
  return {
    ...membership.get(),
    branches: tenant.branches.filter(({ id }) => !branchId || id === branchId),
  };
};

const readMemberships = async person => {
  const memberships = await Membership.ofPerson(person).findAll({
    where: { active: true },
    include: {
      association: 'tenant',
      include: { association: 'branches', separate: true, order: ['createdAt', 'name'] },
    },
    order: ['createdAt', 'id'],
  });
  const withRegister = memberships.length > 0 ? await membershipsWithRegister(person) : [];
  return memberships.map(membership => ({
    ...withBranchesInReach(membership),
    hasRegister: withRegister.some(({ id }) => id === membership.id),
  }));
};

export const readMe = async person => {
  const [profile, memberships, invites] = await Promise.all([
    readProfile(person),
    readMemberships(person),
    openInvitesTo(person),
  ]);
  return { profile, memberships, invites, sessionId: person.sessionId };
};
