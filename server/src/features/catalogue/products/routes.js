import { branchChoice } from '@ambervial/domain/schemas/fields';
import {
  newProductSchema,
  productChangesSchema,
  productQuerySchema,
} from '@ambervial/domain/schemas/products';
import { canRead, canWrite, customerOr } from '../../../http/access.js';
import { catalogueFor } from './catalogueFor.js';
import { exportProducts } from './exportProducts.js';
import { findProduct, listCategories, listProducts } from './readProducts.js';
import { createProduct, updateProduct } from './saveProduct.js';

const catalogueReaders = customerOr(canRead('pos', 'inventory'));

export default [
  {
    call: 'GET /products',
    summary: 'Lists or searches a pharmacy’s products, with their stock at a branch',
    access: catalogueReaders,
    query: productQuerySchema,
    handle: async ({ query, ...caller }) =>
      listProducts(await catalogueFor(caller, query.branchId), query),
  },
  {
    call: 'GET /products/:id',
    summary: 'One product, with its stock at a branch',
    access: catalogueReaders,
    query: branchChoice,
    handle: async ({ query, params, ...caller }) =>
      findProduct(await catalogueFor(caller, query.branchId), params.id),
  },
  {
    call: 'GET /product-categories',
    summary: 'The categories of a pharmacy’s products',
    access: catalogueReaders,
    query: branchChoice,
    handle: async ({ query, ...caller }) =>
      listCategories(await catalogueFor(caller, query.branchId)),
  },
  {
    call: 'GET /products/export',
    summary: 'The products as a CSV file that can be edited and imported again',
    access: canRead('inventory'),
    handle: ({ staff, ...reader }) => exportProducts(staff, reader),
  },
  {
    call: 'POST /products',
    summary: 'Adds a product',
    access: canWrite('inventory'),
    creates: true,
    body: newProductSchema,
    handle: ({ staff, body }) => createProduct(staff, body),
  },
  {
    call: 'PATCH /products/:id',
    summary: 'Changes, archives or restores a product. A pharmacist may change rxRequired alone',
    access: canWrite('inventory', 'prescriptionSetting'),
    body: productChangesSchema,
    handle: ({ staff, params, body }) => updateProduct(staff, params.id, body),
  },
];
