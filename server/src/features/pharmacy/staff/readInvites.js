import { Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { Invite } from '../../../db/models/index.js';
import { withinReach } from './reach.js';

const NAMES = ['tenant', 'branch', 'inviter'];

const withNames = row => {
  const { tenant, branch, inviter, inviterId, ...invite } = row.get();
  return {
    ...invite,
    expired: invite.expiresAt <= Date.now(),
    tenantName: tenant.name,
    branchName: branch?.name ?? null,
    inviterName: inviter.staffName,
  };
};

export const readInvites = async where =>
  (await Invite.findAll({ where, include: NAMES, order: ['expiresAt'] })).map(withNames);

export const readInvite = async id => (await readInvites({ id }))[0];

export const openInvitesTo = ({ email }) =>
  readInvites({ email, expiresAt: { [Op.gt]: new Date() } });

export const listInvites = async (staff, page) => {
  const { items, nextCursor } = await findPage(
    Invite.within(withinReach(staff)),
    { include: NAMES, order: ['expiresAt', 'id'], descending: true },
    page,
  );
  return { items: items.map(withNames), nextCursor };
};
