import { col, fn, Op, where } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { Membership, Profile } from '../../../db/models/index.js';
import { withinReach } from './reach.js';

const NAME_AND_EMAIL = fn('concat_ws', ' ', col('staff_name'), col('profile.email'));

const withDetails = membership => ({
  ...membership.get(),
  branchName: membership.branch?.name ?? null,
  email: membership.profile?.email ?? null,
  hasPin: Boolean(membership.profile?.pinHash),
});

export const listMemberships = async (staff, { q, ...page }) => {
  const { items, nextCursor } = await findPage(
    Membership.within(withinReach(staff)),
    {
      where: q && where(NAME_AND_EMAIL, { [Op.iLike]: `%${q.replace(/[\\%_]/g, '\\$&')}%` }),
      include: [
        { association: 'branch', attributes: ['name'] },
        {
          model: Profile.scope('withSecrets'),
          as: 'profile',
          attributes: ['email', 'pinHash'],
          where: { deletionRequestedAt: null },
          required: false,
        },
      ],
      order: ['deactivated', 'staffName', 'id'],
    },
    page,
  );
  return { items: items.map(withDetails), nextCursor };
};
