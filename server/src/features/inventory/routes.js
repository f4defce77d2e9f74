import { batchQuerySchema, newBatchSchema } from '@ambervial/domain/schemas/stock';
import { canRead, canWrite } from '../../http/access.js';
import { bookOpeningStock } from './bookOpeningStock.js';
import { listBatches } from './readBatches.js';

export default [
  {
    call: 'GET /stock-batches',
    summary: 'Each product’s batches, earliest expiry first',
    access: canRead('inventory', 'pos'),
    query: batchQuerySchema,
    handle: ({ staff, query }) => listBatches(staff, query),
  },
  {
    call: 'POST /stock-batches',
    summary: 'Books opening stock',
    access: canWrite('inventory'),
    creates: true,
    body: newBatchSchema,
    handle: ({ staff, body }) => bookOpeningStock(staff, body),
  },
];
