import { sequelize } from '../../db/connection.js';
import { anyone } from '../../http/access.js';

export default [
  {
    call: 'GET /health',
    summary: 'Answers 200 while the database does',
    access: anyone,
    handle: () => sequelize.authenticate().then(() => ({ status: 'ok' })),
  },
];
