import { sql } from '../../../db/query.js';

export default [
  {
    name: 'measurements',
    select: profileId => sql`
      SELECT id, type, value1, value2, unit, taken_at, recorded_at, source, external_id FROM measurements
      WHERE profile_id = ${profileId} ORDER BY type, taken_at`,
  },
  {
    name: 'discardedRecords',
    select: profileId =>
      sql`SELECT external_id, synced_as FROM discarded_records WHERE profile_id = ${profileId}`,
  },
];
