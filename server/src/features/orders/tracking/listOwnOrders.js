import { isOpen } from '@ambervial/domain/orders/orderSteps';
import { unreadByMember } from '@ambervial/domain/unreadMessages';
import { Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { Order, OrderLine, Thread } from '../../../db/models/index.js';
import { BRANCH_AND_TENANT, toPlainOrder } from '../core/loadOrder.js';
import { wantedStatuses } from './wantedStatuses.js';

const LINES = {
  association: 'lines',
  attributes: ['orderId', ...OrderLine.BRIEF],
  include: { association: 'product', attributes: ['rxRequired'] },
  separate: true,
  order: ['position'],
};

/** A Map from the id of each order with messages that the person has not read, to their number. */
const unreadByOrder = async ({ id: profileId }) => {
  const threads = await Thread.findAll({
    attributes: ['orderId', 'lastNumber'],
    where: { orderId: { [Op.ne]: null } },
    include: { association: 'members', where: { profileId } },
  });
  const counts = threads.map(thread => [thread.orderId, unreadByMember(thread, profileId)]);
  return new Map(counts.filter(([, count]) => count > 0));
};

const filtersOf = (query, unread) => {
  const status = wantedStatuses(query);
  const wantsSent = query.placed || query.open !== undefined;
  const awaitsReply = [{ status: 'partially_available' }, { id: [...unread.keys()] }];
  return [
    status && { status },
    wantsSent && { submittedAt: { [Op.ne]: null } },
    query.awaitingReply && { [Op.or]: awaitsReply },
    query.needsAttention && { [Op.or]: [{ unseenBadNews: true }, ...awaitsReply] },
  ].filter(Boolean);
};

/** The lines of an open order say whether their product needs a prescription today. */
const shownLines = order =>
  order.lines.map(({ product, ...line }) => (isOpen(order) ? { ...line, ...product } : line));

export const listOwnOrders = async (person, query) => {
  const unread = await unreadByOrder(person);
  const page = await findPage(
    Order.ofPerson(person),
    {
      where: { [Op.and]: filtersOf(query, unread) },
      include: [...BRANCH_AND_TENANT, LINES],
      order: ['createdAt', 'id'],
      descending: !query.oldestFirst,
    },
    query,
  );
  const items = page.items
    .map(toPlainOrder)
    .map(order => ({ ...order, lines: shownLines(order), unread: unread.get(order.id) ?? 0 }));
  return { ...page, items };
};
