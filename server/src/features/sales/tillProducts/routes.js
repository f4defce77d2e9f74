import { tillProductsQuerySchema } from '@ambervial/domain/schemas/products';
import { canWrite } from '../../../http/access.js';
import { listChangedProducts } from './listChangedProducts.js';
import { changedProducts } from './replies.js';

export default [
  {
    call: 'GET /till-products',
    summary: 'The products that have changed after a revision, for a till’s copy of the catalogue',
    access: canWrite('pos'),
    query: tillProductsQuerySchema,
    reply: changedProducts,
    handle: ({ staff, query }) => listChangedProducts(staff, query),
  },
];
