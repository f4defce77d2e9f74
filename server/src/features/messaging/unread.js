import { join, queryRow, raw, sql } from '../../db/query.js';
import { threadScopes } from './threadScope.js';

/** How many of the staff's messages the customer has not read, on the order aliased `o`. */
export const unreadByCustomer = sql`coalesce((
  SELECT thread.last_number - reader.read_number
  FROM threads thread JOIN thread_members reader ON reader.thread_id = thread.id
  WHERE thread.order_id = o.id), 0)`;

export const countUnread = async caller => {
  const counts = Object.entries(threadScopes(caller)).map(
    ([kind, { source, readNumber }]) => sql`(
      SELECT coalesce(sum(t.last_number - ${readNumber}), 0)::int FROM ${source} AND t.last_number > ${readNumber}
    ) AS ${raw(kind)}`,
  );
  return { staff: 0, ...(await queryRow(sql`SELECT ${join(counts)}`)) };
};
