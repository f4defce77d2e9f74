import { branchIdsOf } from '@ambervial/domain/branchReach';
import { OPEN_STATUSES } from '@ambervial/domain/orders/orderSteps';
import { Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { HeldLot, Order, OrderLine } from '../../../db/models/index.js';
import { idsOfPeopleNamed } from './queries.js';
import { queueDetails } from './queueDetails.js';
import { SENT, statusFilters } from './statusFilters.js';

const searchFilter = ({ tenantId }, q) => {
  const number = q.match(/^#?(\d{1,9})$/)?.[1];
  return number ? { tenantId, number } : { profileId: { [Op.in]: idsOfPeopleNamed(q) } };
};

const idsOf = orders => orders.map(({ id }) => id);

const withDetails = async (staff, orders) => {
  const ready = orders.filter(({ status }) => status === 'ready');
  const [lines, heldLots] = await Promise.all([
    OrderLine.findAll({
      attributes: ['orderId', ...OrderLine.BRIEF],
      where: { orderId: idsOf(orders) },
      order: ['position'],
      raw: true,
    }),
    ready.length > 0 ? HeldLot.findAll({ where: { orderId: idsOf(ready) }, raw: true }) : [],
  ]);
  return orders.map(order => {
    const isOwn = ({ orderId }) => orderId === order.id;
    const details = queueDetails(staff, { ...order, heldLots: heldLots.filter(isOwn) });
    return { ...order, ...details, lines: lines.filter(isOwn) };
  });
};

export const listBranchOrders = async (staff, query) => {
  const filters = [SENT, ...statusFilters(query), query.q ? searchFilter(staff, query.q) : {}];
  const page = await findPage(
    Order,
    {
      attributes: [
        'id',
        'branchId',
        'number',
        'status',
        'version',
        'fulfilment',
        'total',
        'submittedAt',
      ],
      include: [
        { association: 'profile', attributes: ['fullName'] },
        { association: 'thread', attributes: ['lastNumber', 'staffReadNumber'] },
      ],
      where: { [Op.and]: filters },
      parts: branchIdsOf(staff, query.branchId).map(branchId => ({ branchId })),
      order: ['submittedAt', 'id'],
      descending: !query.oldestFirst,
      raw: true,
      nest: true,
    },
    query,
  );
  return { ...page, items: await withDetails(staff, page.items) };
};

/** Open orders by status. `review` and `queue` are those that wait for a pharmacist and for the counter. */
export const countOpenOrders = async (staff, { branchId }) => {
  const rows = await Order.ofBranches(staff, branchId).count({
    where: { status: OPEN_STATUSES },
    group: ['status'],
  });
  const byStatus = Object.fromEntries(
    OPEN_STATUSES.map(status => [status, rows.find(row => row.status === status)?.count ?? 0]),
  );
  return { review: byStatus.in_review, queue: byStatus.submitted + byStatus.ready, byStatus };
};
