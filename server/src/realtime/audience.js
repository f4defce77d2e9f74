import { Op } from 'sequelize';
import { Membership, Session } from '../db/models/index.js';

const holdersOf = async (where, include) => {
  const memberships = await Membership.findAll({
    attributes: ['profileId'],
    where: { ...where, active: true },
    include,
    raw: true,
  });
  return memberships.map(({ profileId }) => profileId);
};

const staffOfBranch = (branchId, roles) =>
  holdersOf(
    { role: roles, branchId: { [Op.or]: [branchId, null] } },
    {
      association: 'tenant',
      attributes: [],
      required: true,
      include: { association: 'branches', attributes: [], where: { id: branchId } },
    },
  );

/** Read for each event, so that a sign-out or a deactivation on any server stops events at once. */
export const sessionsIn = async ({ profileIds, membershipIds, branchId, tenantId, roles }) => {
  const people = await Promise.all([
    profileIds,
    membershipIds.length > 0 ? holdersOf({ id: membershipIds }) : [],
    branchId ? staffOfBranch(branchId, roles) : [],
    tenantId ? holdersOf({ tenantId, role: roles }) : [],
  ]);
  return Session.scope('live').findAll({
    attributes: ['id', 'profileId'],
    where: { profileId: people.flat() },
    raw: true,
  });
};
