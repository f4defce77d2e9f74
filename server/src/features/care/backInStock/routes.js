import { stockAlertQuerySchema, stockAlertSchema } from '@ambervial/domain/schemas/notices';
import { signedIn } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { newStockAlert, stockAlert } from './replies.js';
import { listStockAlerts, stopWaiting, waitForStock } from './waitForStock.js';

export default [
  {
    call: 'GET /stock-alerts',
    summary: 'The products that the person waits for',
    access: signedIn,
    query: stockAlertQuerySchema,
    reply: pageOf(stockAlert),
    handle: ({ person, query }) => listStockAlerts(person, query),
  },
  {
    call: 'POST /stock-alerts',
    summary: 'Asks to be told when a product is back at a branch',
    access: signedIn,
    body: stockAlertSchema,
    reply: newStockAlert,
    handle: ({ person, body }) => waitForStock(person, body),
  },
  {
    call: 'DELETE /stock-alerts',
    summary: 'Stops waiting for a product',
    access: signedIn,
    query: stockAlertSchema,
    reply: noContent,
    handle: ({ person, query }) => stopWaiting(person, query),
  },
];
