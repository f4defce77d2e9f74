import { queryRows, sql } from '../../db/query.js';
import { runImport } from './runImport.js';

export default [
  { name: 'import-products', run: runImport },
  {
    name: 'forget-old-imports',
    cron: '43 3 * * *',
    run: () => queryRows(sql`DELETE FROM product_imports WHERE at < now() - interval '90 days'`),
  },
];
