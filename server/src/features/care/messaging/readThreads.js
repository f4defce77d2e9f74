import { found } from '@ambervial/domain/errors';
import { join, queryRow, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { threadScopes } from './threadScope.js';

const PREVIEW_LENGTH = 120;

// `otherNames` is who the caller is talking to: a pharmacy, a customer or colleagues.
const selectThreads = (caller, condition, kind) => {
  const otherNames = caller.staff
    ? sql`ARRAY(
        SELECT p.full_name FROM thread_members m JOIN profiles p ON p.id = m.profile_id
        WHERE m.thread_id = t.id AND (t.order_id IS NOT NULL OR p.id <> ${caller.person.id}) ORDER BY 1) || t.former_names`
    : sql`ARRAY(SELECT public_name FROM tenants WHERE id = t.tenant_id)`;
  const scopes = threadScopes(caller);

  return (kind ? [found(scopes[kind])] : Object.values(scopes)).map(
    ({ source, readNumber }) => sql`
      SELECT t.id, t.tenant_id, t.branch_id, t.order_id, t.subject, t.active_at,
        t.last_number - ${readNumber} AS unread, ${otherNames} AS other_names,
        ARRAY(SELECT profile_id FROM thread_members WHERE thread_id = t.id) AS members,
        (SELECT number FROM orders WHERE id = t.order_id) AS order_number,
        (SELECT left(body, ${PREVIEW_LENGTH}) FROM messages WHERE thread_id = t.id AND number = t.last_number) AS preview
      FROM ${source} AND ${condition}`,
  );
};

export const findThread = async (caller, id) =>
  found(await queryRow(join(selectThreads(caller, sql`t.id = ${id}`), ' UNION ALL ')));

export const listThreads = (caller, { kind, ...page }) =>
  queryPage(
    selectThreads(caller, sql`(t.last_number > 0 OR t.order_id IS NULL)`, kind),
    { by: ['active_at', 'id'], descending: true },
    page,
  );
