import { queryRows, sql } from '../../../db/query.js';
import { keepNameOnTeamThreads } from './queries.js';

const threadsAsCustomer = profileId => sql`
  SELECT t.id FROM threads t JOIN thread_members m ON m.thread_id = t.id
  WHERE m.profile_id = ${profileId} AND t.order_id IS NOT NULL`;

// What a person writes at work is the pharmacy's. It is neither in their download nor erased with them.
export default [
  {
    name: 'conversations',
    select: profileId =>
      sql`SELECT id, order_id, subject FROM threads WHERE id IN (${threadsAsCustomer(profileId)})`,
    erase: async profileId => {
      // The pharmacy's replies may name its customer, so the whole conversation goes.
      await queryRows(sql`DELETE FROM threads WHERE id IN (${threadsAsCustomer(profileId)})`);
      await keepNameOnTeamThreads(profileId);
    },
  },
  {
    name: 'messages',
    select: profileId => sql`
      SELECT id, thread_id, from_staff, body, at FROM messages
      WHERE thread_id = ANY(ARRAY(${threadsAsCustomer(profileId)})) ORDER BY at`,
  },
];
