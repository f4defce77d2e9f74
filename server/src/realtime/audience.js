import { Op } from 'sequelize';
import { Branch, Membership, Session } from '../db/models/index.js';

const staffConditions = async ({ branchId, tenantId, roles }) => {
  const branch = branchId && (await Branch.findByPk(branchId, { attributes: ['tenantId'] }));
  if (branch) {
    return [branchId, null].map(id => ({ tenantId: branch.tenantId, branchId: id, role: roles }));
  }
  return tenantId ? [{ tenantId, role: roles }] : [];
};

const staffIn = async audience =>
  Membership.findAll({
    attributes: ['profileId'],
    where: {
      active: true,
      [Op.or]: [{ id: audience.membershipIds }, ...(await staffConditions(audience))],
    },
    raw: true,
  });

/** Read for each event, so that a sign-out or a deactivation on any server stops events at once. */
export const sessionsIn = async audience => {
  const staff = await staffIn(audience);
  return Session.scope('live').findAll({
    attributes: ['id', 'profileId'],
    where: { profileId: [...audience.profileIds, ...staff.map(({ profileId }) => profileId)] },
    raw: true,
  });
};
