import { found } from '@ambervial/domain/errors';
import { Session } from '../../../db/models/index.js';
import { sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';

export const listDevices = (person, page) =>
  queryPage(
    sql`
      SELECT id, device_name, created_at, id = ${person.sessionId} AS is_current FROM sessions
      WHERE profile_id = ${person.id} AND expires_at > now()`,
    { by: ['is_current', 'created_at', 'id'], descending: true },
    page,
  );

export const signOutDevice = async (person, id) => {
  found(await Session.destroy({ where: { id, profileId: person.id } }));
};
