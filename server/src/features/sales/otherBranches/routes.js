import { branchOf } from '@ambervial/domain/branchReach';
import { branchChoice } from '@ambervial/domain/schemas/fields';
import { canRead } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { listStockElsewhere } from './listStockElsewhere.js';
import { stockElsewhere } from './replies.js';

export default [
  {
    call: 'GET /products/:id/other-branches',
    summary: 'The pharmacy’s other branches that can sell a product, and how much',
    access: canRead('pos'),
    query: branchChoice,
    reply: pageOf(stockElsewhere),
    handle: ({ staff, params, query }) =>
      listStockElsewhere(branchOf(staff, query.branchId), params.id),
  },
];
