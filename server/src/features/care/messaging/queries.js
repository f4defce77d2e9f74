import { queryRow, sql } from '../../../db/query.js';

/**
 * The id of the team thread that a request to start one leads to: the one that it made before, or else the
 * last used with exactly these members and this subject.
 */
export const findTeamThreadId = async (person, { id, tenantId, members, subject }) => {
  const thread = await queryRow(sql`
    SELECT t.id FROM thread_members me JOIN threads t ON t.id = me.thread_id
    WHERE me.profile_id = ${person.id} AND t.tenant_id = ${tenantId} AND t.order_id IS NULL AND (
      t.id = ${id} OR (
        lower(t.subject) IS NOT DISTINCT FROM lower(${subject}) AND t.former_names = '{}' AND (
          SELECT array_agg(profile_id) @> ${members}::uuid[] AND array_agg(profile_id) <@ ${members}::uuid[]
          FROM thread_members WHERE thread_id = t.id)))
    ORDER BY t.id = ${id} DESC, t.last_number > 0 DESC, t.active_at DESC LIMIT 1`);
  return thread?.id;
};

/** Leaves a person's name on their team threads, for when their account is gone. */
export const keepNameOnTeamThreads = profileId =>
  queryRow(sql`
    UPDATE threads t SET former_names = former_names || ARRAY(
      SELECT staff_name FROM memberships WHERE profile_id = ${profileId} AND tenant_id = t.tenant_id
      ORDER BY created_at DESC LIMIT 1)
    FROM thread_members m WHERE m.thread_id = t.id AND m.profile_id = ${profileId} AND t.order_id IS NULL`);
