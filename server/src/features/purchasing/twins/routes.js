import { productSchema } from '@ambervial/domain/schemas/products';
import { supplierSchema } from '@ambervial/domain/schemas/suppliers';
import { canRead } from '../../../http/access.js';
import { findProductTwins, findSupplierTwins } from './findTwins.js';

export default [
  {
    call: 'GET /product-twins',
    summary: 'The products that already have a name and strength, however they are written',
    access: canRead('inventory'),
    query: productSchema.pick({ name: true, strength: true }),
    handle: ({ staff, query }) => findProductTwins(staff, query),
  },
  {
    call: 'GET /supplier-twins',
    summary: 'The suppliers that already have a name, however it is written',
    access: canRead('procurement'),
    query: supplierSchema.pick({ name: true }),
    handle: ({ staff, query }) => findSupplierTwins(staff, query),
  },
];
