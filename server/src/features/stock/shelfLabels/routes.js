import { repricedQuery, shelfLabelsQuery } from '@ambervial/domain/schemas/printing';
import { printJobReply } from '../../../documents/printJobs/printJob.js';
import { canRead } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { product } from '../../catalogue/products/replies.js';
import { listRepriced } from './listRepriced.js';
import { printShelfLabels } from './printShelfLabels.js';

export default [
  {
    call: 'GET /repriced-products',
    summary: 'The products whose price last changed in a period, by name',
    access: canRead('inventory'),
    query: repricedQuery,
    reply: pageOf(product),
    handle: ({ staff, query }) => listRepriced(staff, query),
  },
  {
    call: 'GET /shelf-labels',
    summary: 'A label with the price and barcode of each product, in the order of the shelves',
    access: canRead('inventory'),
    query: shelfLabelsQuery,
    reply: printJobReply,
    file: 'application/pdf',
    handle: ({ query, ...reader }) => printShelfLabels(reader, query),
  },
];
