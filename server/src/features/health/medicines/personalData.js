import { sql } from '../../../db/query.js';
import { LOG_COLUMNS } from './readDoseLogs.js';
import { MEDICINE_COLUMNS } from './readMedicines.js';

export default [
  {
    name: 'medicines',
    select: profileId =>
      sql`SELECT ${MEDICINE_COLUMNS}, earlier_dosages FROM medicines WHERE profile_id = ${profileId}`,
  },
  {
    name: 'doseLogs',
    select: profileId => sql`SELECT ${LOG_COLUMNS} FROM dose_logs WHERE profile_id = ${profileId}`,
  },
];
