import { branchIdsOf } from '@ambervial/domain/branchReach';
import { CLOSED_STATUSES, isOpen, OPEN_STATUSES } from '@ambervial/domain/orders/orderSteps';
import { Product } from '../../../db/models/index.js';
import { queryRows, sql, unseen, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { unreadByCustomer, unreadColumnFor } from '../../care/messaging/unread.js';
import { ordersWithBranch } from './findOrder.js';
import { needsRepackColumn } from './queries.js';
import { briefLines } from './saveLines.js';

const FEW_PEOPLE = 30;

const statusFilter = ({ status, open }) => sql`
  ${when(status, sql`AND o.status = ANY(${status})`)}
  ${when(open !== undefined, sql`AND o.status = ANY(${open ? OPEN_STATUSES : CLOSED_STATUSES}) AND o.submitted_at IS NOT NULL`)}`;

/** People who have, for each typed word, a name that starts with it. */
const peopleNamed = q => sql`
  SELECT id FROM profiles WHERE array_to_tsvector(search_words(full_name)) @@ (
    SELECT string_agg(quote_literal(word) || ':*', ' & ')::tsquery FROM unnest(search_words(${q})) word)`;

const searchFilter = async (staff, q) => {
  const number = q.match(/^#?(\d{1,9})$/)?.[1];
  if (number) {
    return sql`o.tenant_id = ${staff.tenantId} AND o.number = ${number}`;
  }
  const people = await queryRows(
    sql`WITH named AS MATERIALIZED (${peopleNamed(q)}) TABLE named LIMIT ${FEW_PEOPLE + 1}`,
  );
  // The orders of many people soon fill a page in order of time, and IS TRUE keeps the planner from fetching them all.
  return people.length > FEW_PEOPLE
    ? sql`(o.profile_id IN (${peopleNamed(q)})) IS TRUE`
    : sql`o.profile_id = ANY(${people.map(({ id }) => id)}::uuid[])`;
};

const awaitsReply = sql`(o.status = 'partially_available' OR ${unreadByCustomer} > 0)`;

/** Says of each line of an open order whether its product needs a prescription today. */
const withRxRequired = async orders => {
  const id = orders.filter(isOpen).flatMap(order => order.lines.map(line => line.productId));
  if (id.length === 0) {
    return orders;
  }
  const products = await Product.findAll({
    attributes: ['id'],
    where: { id, rxRequired: true },
    raw: true,
  });
  const rxIds = new Set(products.map(product => product.id));
  const marked = line => ({ ...line, rxRequired: rxIds.has(line.productId) });
  return orders.map(order =>
    isOpen(order) ? { ...order, lines: order.lines.map(marked) } : order,
  );
};

export const listOwnOrders = async (person, query) => {
  const page = await queryPage(
    sql`
      SELECT o.*, ${briefLines} AS lines, ${unreadByCustomer} AS unread FROM ${ordersWithBranch} o
      WHERE o.profile_id = ${person.id} ${statusFilter(query)}
        ${when(query.placed, sql`AND o.submitted_at IS NOT NULL`)}
        ${when(query.awaitingReply, sql`AND ${awaitsReply}`)}
        ${when(query.needsAttention, sql`AND (o.unseen_bad_news OR ${awaitsReply})`)}`,
    { by: ['created_at', 'id'], descending: !query.oldestFirst },
    query,
  );
  return { ...page, items: await withRxRequired(page.items) };
};

export const listBranchOrders = async (staff, query) => {
  const matches = query.q ? await searchFilter(staff, query.q) : sql`true`;
  const isPrepared = !query.q && !query.status && query.open === undefined;
  return queryPage(
    branchIdsOf(staff, query.branchId).map(
      branchId => sql`
      SELECT o.id, o.branch_id, o.number, o.status, o.version, o.fulfilment, o.total, o.submitted_at, ${briefLines} AS lines, ${needsRepackColumn},
        (SELECT full_name FROM profiles WHERE id = o.profile_id) AS customer_name ${unreadColumnFor(staff)}
      FROM orders o
      WHERE o.branch_id = ${isPrepared ? unseen(branchId) : branchId} AND o.submitted_at IS NOT NULL ${statusFilter(query)}
        AND ${matches}`,
    ),
    { by: ['submitted_at', 'id'], descending: !query.oldestFirst, isPrepared },
    query,
  );
};

/** Open orders by status. `review` and `queue` are those that wait for a pharmacist and for the counter. */
export const countOpenOrders = async (staff, { branchId }) => {
  const rows = await queryRows(sql`
    SELECT status, count(*)::int FROM orders
    WHERE status = ANY(${OPEN_STATUSES}) AND branch_id = ANY(${branchIdsOf(staff, branchId)}) GROUP BY status`);
  const byStatus = Object.fromEntries(
    OPEN_STATUSES.map(status => [status, rows.find(row => row.status === status)?.count ?? 0]),
  );
  return { review: byStatus.in_review, queue: byStatus.submitted + byStatus.ready, byStatus };
};
