import { stockAlertQuerySchema, stockAlertSchema } from '@ambervial/domain/schemas/notices';
import { signedIn } from '../../../http/access.js';
import { listWaits, stopWaiting, waitForStock } from './waitForStock.js';

export default [
  {
    call: 'GET /stock-alerts',
    summary: 'The products that the person waits for',
    access: signedIn,
    query: stockAlertQuerySchema,
    handle: ({ person, query }) => listWaits(person, query),
  },
  {
    call: 'POST /stock-alerts',
    summary: 'Asks to be told when a product is back at a branch',
    access: signedIn,
    body: stockAlertSchema,
    handle: ({ person, body }) => waitForStock(person, body),
  },
  {
    call: 'DELETE /stock-alerts',
    summary: 'Stops waiting for a product',
    access: signedIn,
    query: stockAlertSchema,
    handle: ({ person, query }) => stopWaiting(person, query),
  },
];
