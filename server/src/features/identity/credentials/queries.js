import { sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';

/** The caller's own device comes first, which is an order that no column holds. */
export const listDevices = (person, page) =>
  queryPage(
    sql`
      SELECT id, device_name, created_at, id = ${person.sessionId} AS is_current FROM sessions
      WHERE profile_id = ${person.id} AND expires_at > now()`,
    { by: ['is_current', 'created_at', 'id'], descending: true },
    page,
  );
