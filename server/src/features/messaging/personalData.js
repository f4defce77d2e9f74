import { queryRows, sql } from '../../db/query.js';

const orderThreadsOf = profileId => sql`
  SELECT t.id FROM threads t JOIN thread_members m ON m.thread_id = t.id
  WHERE m.profile_id = ${profileId} AND t.order_id IS NOT NULL`;

export default [
  {
    name: 'conversations',
    select: profileId => sql`
      SELECT t.id, t.order_id, t.subject FROM threads t JOIN thread_members m ON m.thread_id = t.id
      WHERE m.profile_id = ${profileId}`,
    // The pharmacy's replies may name the person, so the whole conversation goes.
    erase: profileId =>
      queryRows(sql`DELETE FROM threads WHERE id IN (${orderThreadsOf(profileId)})`),
  },
  {
    name: 'messages',
    select: profileId => sql`
      SELECT id, thread_id, from_staff, body, at FROM messages
      WHERE sender_id = ${profileId} OR thread_id = ANY(ARRAY(${orderThreadsOf(profileId)})) ORDER BY at`,
  },
];
