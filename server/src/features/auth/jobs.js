import { queryRows, sql } from '../../db/query.js';

export default [
  {
    name: 'forget-expired-sign-ins',
    cron: '17 * * * *',
    run: async () => {
      await queryRows(sql`DELETE FROM sessions WHERE expires_at < now()`);
      await queryRows(sql`DELETE FROM sign_in_codes WHERE expires_at < now()`);
    },
  },
];
