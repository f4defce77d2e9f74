import { queryRows, sql } from '../../db/query.js';

const orderThreadsOf = profileId => sql`
  SELECT t.id FROM threads t JOIN thread_members m ON m.thread_id = t.id
  WHERE m.profile_id = ${profileId} AND t.order_id IS NOT NULL`;

// Left at an erased message's number, a thread would stay unread with nothing to read.
const eraseMessages = profileId =>
  queryRows(sql`
    WITH erased AS (
      DELETE FROM messages WHERE sender_id = ${profileId} RETURNING thread_id, number
    ), kept AS (
      SELECT thread_id, number AS erased_number, coalesce((
        SELECT max(m.number) FROM messages m WHERE m.thread_id = erased.thread_id AND m.sender_id <> ${profileId}), 0) AS number
      FROM erased
    ), shortened AS (
      UPDATE threads t SET last_number = kept.number, staff_read_number = least(staff_read_number, kept.number)
      FROM kept WHERE t.id = kept.thread_id AND t.last_number = kept.erased_number
      RETURNING t.id, t.last_number
    )
    UPDATE thread_members SET read_number = least(read_number, last_number) FROM shortened WHERE thread_id = id`);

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
    erase: eraseMessages,
  },
];
