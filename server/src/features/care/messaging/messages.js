import { createOnce } from '../../../db/createOnce.js';
import { Membership } from '../../../db/models/index.js';
import { queryRow, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { publish } from '../../../realtime/publish.js';
import { findThread } from './readThreads.js';

const messagesOf = thread => sql`
  SELECT m.id, m.thread_id, m.number, m.sender_id, m.from_staff, m.body, m.at,
    coalesce(m.staff_name, (SELECT full_name FROM profiles WHERE id = m.sender_id)) AS sender_name
  FROM messages m WHERE m.thread_id = ${thread.id}`;

const audienceOf = async ({ orderId, members, branchId, tenantId }) => {
  if (orderId) {
    return { profileIds: members, branchId, modules: ['customerThreads'] };
  }
  const memberships = await Membership.findAll({
    where: { tenantId, profileId: members, active: true },
  });
  return {
    membershipIds: [...new Map(memberships.map(({ profileId, id }) => [profileId, id])).values()],
  };
};

/** Counts as read the messages up to `number`, and the `written` ones that the caller has just added. */
const moveReadMark = ({ person, staff }, thread, number, { written = 0 } = {}) => {
  const moved = mark => sql`least(greatest(${mark}, ${number}) + ${written}, last_number)`;
  return queryRow(
    staff && thread.orderId
      ? sql`UPDATE threads SET staff_read_number = ${moved(sql`staff_read_number`)} WHERE id = ${thread.id}`
      : sql`
          UPDATE thread_members SET read_number = ${moved(sql`read_number`)}
          FROM threads WHERE id = thread_id AND id = ${thread.id} AND profile_id = ${person.id}`,
  );
};

export const listMessages = async (caller, threadId, page) =>
  queryPage(
    messagesOf(await findThread(caller, threadId)),
    { by: ['number'], descending: true },
    page,
  );

export const markRead = async (caller, threadId, number) => {
  const thread = await findThread(caller, threadId);
  await moveReadMark(caller, thread, number);
  await publish({ type: 'message.read', threadId }, await audienceOf(thread));
};

/** `readNumber` is the last message that the writer has seen. Any that came after it stay unread. */
export const postMessage = async (caller, threadId, { id, body, readNumber }) => {
  const { person, staff } = caller;
  const thread = await findThread(caller, threadId);
  const find = () => queryRow(sql`${messagesOf(thread)} AND m.id = ${id}`);

  return createOnce({
    id,
    sameAs: [person.id, threadId, body],
    find,
    create: async () => {
      // An admin who writes in a colleagues' thread joins it.
      const { number } = await queryRow(sql`
        WITH thread AS (
          UPDATE threads SET last_number = last_number + 1, active_at = clock_timestamp()
          WHERE id = ${threadId} RETURNING *
        ), joined AS (
          INSERT INTO thread_members (thread_id, profile_id)
          SELECT id, ${person.id} FROM thread WHERE order_id IS NULL ON CONFLICT DO NOTHING
        )
        INSERT INTO messages (id, thread_id, number, sender_id, from_staff, staff_name, body)
        SELECT ${id}, id, last_number, ${person.id}, ${Boolean(staff)}, ${staff?.name}, ${body}
        FROM thread RETURNING number`);
      await moveReadMark(caller, thread, readNumber ?? number - 1, { written: 1 });
      await publish(
        { type: 'message.created', threadId, messageId: id, orderId: thread.orderId },
        await audienceOf(thread),
      );
      return find();
    },
  });
};
