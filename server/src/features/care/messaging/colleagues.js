import { Op } from 'sequelize';
import { Membership } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';

export const listColleagues = async staff => {
  const memberships = await Membership.ofTenant(staff).findAll({
    where: { active: true, profileId: { [Op.ne]: staff.profileId } },
    order: ['staffName', 'profileId'],
  });
  const colleagues = [...new Set(memberships.map(({ profileId }) => profileId))].map(id => {
    const own = memberships.filter(({ profileId }) => profileId === id);
    return { id, name: own[0].staffName, roles: [...new Set(own.map(({ role }) => role))].sort() };
  });
  return wholeList(colleagues);
};
