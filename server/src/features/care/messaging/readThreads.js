import { unreadByBranch, unreadByMember } from '@ambervial/domain/unreadMessages';
import { Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { Profile } from '../../../db/models/index.js';
import { findVisibleThread, visibleThreads } from './visibleThreads.js';

const PREVIEW_LENGTH = 120;

const include = [
  { association: 'tenant', attributes: ['publicName', 'closedAt'] },
  { association: 'order', attributes: ['number'] },
  { association: 'patient', attributes: ['fullName'] },
  { association: 'lastMessage', attributes: ['body'] },
  { association: 'members', separate: true },
];

const memberIdsOf = thread => thread.members.map(member => member.profileId);

/** Why nobody can write in a thread any more, or null. */
export const endOf = (thread, tenant) => {
  if (tenant.closedAt) {
    return 'closed';
  }
  return thread.unlinked ? 'unlinked' : null;
};

/** Who the caller is talking to: a pharmacy, a customer or colleagues. */
const otherNamesIn = (thread, { person, staff }, profiles) => {
  if (!staff) {
    return [thread.tenant.publicName];
  }
  if (thread.patient && !thread.unlinked) {
    return [thread.patient.fullName];
  }
  const otherIds = memberIdsOf(thread).filter(id => thread.branchId || id !== person.id);
  const others = profiles.filter(profile => otherIds.includes(profile.id));
  return [...others.map(profile => profile.fullName), ...thread.formerNames];
};

const describeThreads = async (caller, threads) => {
  const profiles = await Profile.findAll({
    attributes: ['id', 'fullName'],
    where: { id: threads.flatMap(memberIdsOf) },
    order: ['fullName'],
  });
  return threads.map(thread => ({
    ...thread.get(),
    members: memberIdsOf(thread),
    otherNames: otherNamesIn(thread, caller, profiles),
    ended: endOf(thread, thread.tenant),
    orderNumber: thread.order && thread.order.number,
    preview: thread.lastMessage && [...thread.lastMessage.body].slice(0, PREVIEW_LENGTH).join(''),
    unread:
      caller.staff && thread.branchId
        ? unreadByBranch(thread)
        : unreadByMember(thread, caller.person.id),
  }));
};

export const findThread = async (caller, id) => {
  const thread = await findVisibleThread(caller, id, { include });
  return (await describeThreads(caller, [thread]))[0];
};

export const findThreads = async (caller, where) =>
  describeThreads(caller, await visibleThreads(caller).findAll({ include, where }));

/** A customer's thread is listed from its first message on. */
export const listThreads = async (caller, { kind, ...page }) => {
  const { items, nextCursor } = await findPage(
    visibleThreads(caller, kind),
    {
      include,
      where: { [Op.or]: [{ lastNumber: { [Op.gt]: 0 } }, { branchId: null }] },
      order: ['activeAt', 'id'],
      descending: true,
    },
    page,
  );
  return { items: await describeThreads(caller, items), nextCursor };
};
