import { Membership } from '../../../db/models/index.js';

/** Who is sent a thread's events. */
export const audienceOf = async thread => {
  const { branchId, tenantId, patientId, unlinked } = thread;
  const members = (await thread.getMembers()).map(member => member.profileId);
  if (branchId) {
    return {
      profileIds: unlinked ? [] : members,
      branchId,
      modules: [patientId ? 'followUp' : 'customerThreads'],
    };
  }
  const memberships = await Membership.findAll({
    where: { tenantId, profileId: members, active: true },
  });
  return {
    membershipIds: [...new Map(memberships.map(({ profileId, id }) => [profileId, id])).values()],
  };
};
