import { branchChoice } from '@ambervial/domain/schemas/fields';
import {
  newProductSchema,
  productChangesSchema,
  productSchema,
} from '@ambervial/domain/schemas/products';
import { canRead, canWrite, customerOr } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { catalogueFor } from './catalogueFor.js';
import { exportProducts } from './exportProducts.js';
import { findProductTwins } from './findProductTwins.js';
import { listCategories } from './listCategories.js';
import { category, savedProduct } from './replies.js';
import { createProduct, updateProduct } from './saveProduct.js';

// GET /products and GET /products/:id show stock, so they are in stock/productStock.
export default [
  {
    call: 'GET /product-categories',
    summary: 'The categories of a pharmacy’s products',
    access: customerOr(canRead('pos', 'inventory')),
    query: branchChoice,
    reply: pageOf(category),
    handle: async ({ query, ...caller }) =>
      listCategories(await catalogueFor(caller, query.branchId)),
  },
  {
    call: 'GET /product-twins',
    summary: 'The products that already have a name and strength, however they are written',
    access: canRead('inventory'),
    query: productSchema.pick({ name: true, strength: true }),
    reply: pageOf(savedProduct),
    handle: ({ staff, query }) => findProductTwins(staff, query),
  },
  {
    call: 'GET /products/export',
    summary: 'The products as a CSV file that can be edited and imported again',
    access: canRead('inventory'),
    reply: noContent,
    file: 'text/csv',
    handle: ({ staff, ...reader }) => exportProducts(staff, reader),
  },
  {
    call: 'POST /products',
    summary: 'Adds a product',
    access: canWrite('inventory'),
    creates: true,
    body: newProductSchema,
    reply: savedProduct,
    handle: ({ staff, body }) => createProduct(staff, body),
  },
  {
    call: 'PATCH /products/:id',
    summary:
      'Changes, archives or restores a product. A pharmacist may change rxRequired and controlled alone',
    access: canWrite('inventory', 'prescriptionSetting'),
    body: productChangesSchema,
    reply: savedProduct,
    handle: ({ staff, params, body }) => updateProduct(staff, params.id, body),
  },
];
