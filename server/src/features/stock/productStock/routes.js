import { branchChoice } from '@ambervial/domain/schemas/fields';
import { productQuerySchema } from '@ambervial/domain/schemas/products';
import { canRead, customerOr } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { catalogueFor } from '../../catalogue/products/catalogueFor.js';
import { readSubstances } from '../../catalogue/substances/productSubstances.js';
import { findProduct, listProducts } from './readProducts.js';
import { productWithSubstances, shownProduct } from './replies.js';

const access = customerOr(canRead('pos', 'inventory'));

export default [
  {
    call: 'GET /products',
    summary: 'Lists or searches a pharmacy’s products, with their stock at a branch',
    access,
    query: productQuerySchema,
    reply: pageOf(shownProduct),
    handle: async ({ query, ...caller }) =>
      listProducts(await catalogueFor(caller, query.branchId), query),
  },
  {
    call: 'GET /products/:id',
    summary: 'One product, with its substances and its stock at a branch',
    access,
    query: branchChoice,
    reply: productWithSubstances,
    handle: async ({ query, params, ...caller }) => {
      const product = await findProduct(await catalogueFor(caller, query.branchId), params.id);
      return { ...product, ...(await readSubstances(product)) };
    },
  },
];
