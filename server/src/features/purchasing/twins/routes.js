import { productSchema } from '@ambervial/domain/schemas/products';
import { canRead } from '../../../http/access.js';
import { findProductTwins } from './findTwins.js';

export default [
  {
    call: 'GET /product-twins',
    summary: 'The products that already have a name and strength, however they are written',
    access: canRead('inventory'),
    query: productSchema.pick({ name: true, strength: true }),
    handle: ({ staff, query }) => findProductTwins(staff, query),
  },
];
