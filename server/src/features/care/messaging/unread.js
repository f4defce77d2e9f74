import { join, queryRow, raw, sql, when } from '../../../db/query.js';
import { customerBranchesOf, threadScopes } from './threadScope.js';

/** How many of the staff's messages the customer has not read, on the order aliased `o`. */
export const unreadByCustomer = sql`coalesce((
  SELECT thread.last_number - reader.read_number
  FROM threads thread JOIN thread_members reader ON reader.thread_id = thread.id
  WHERE thread.order_id = o.id), 0)`;

/** A further column for staff who answer customers: how many messages the branch has not read on the order `o`. */
export const unreadColumnFor = staff =>
  when(
    customerBranchesOf(staff).length > 0,
    sql`, coalesce((SELECT last_number - staff_read_number FROM threads WHERE order_id = o.id), 0) AS unread`,
  );

export const countUnread = async caller => {
  const counts = Object.entries(threadScopes(caller)).map(
    ([kind, { source, readNumber }]) => sql`(
      SELECT coalesce(sum(t.last_number - ${readNumber}), 0)::int FROM ${source} AND t.last_number > ${readNumber}
    ) AS ${raw(kind)}`,
  );
  return { staff: 0, ...(await queryRow(sql`SELECT ${join(counts)}`)) };
};
