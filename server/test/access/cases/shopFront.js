import { photoForm, photograph } from '../../support/productPhotos.js';
import { createProduct } from '../../support/products.js';
import { STOCK_KEEPERS, STOCK_READERS } from '../who.js';

const photographed = async pharmacy => photograph(pharmacy.admin, await createProduct(pharmacy));

const onPhoto = (allow, bodyOf) => ({
  allow,
  tenantWide: true,
  prepare: async ({ pharmacy }) => ({
    path: `/products/${(await photographed(pharmacy)).id}/photo`,
    body: await bodyOf?.(),
  }),
});

export default {
  'GET /shop-front': {
    allow: ['customer'],
    openToCustomers: true,
    prepare: ({ pharmacy }) => ({ path: `/shop-front?branchId=${pharmacy.branch.id}` }),
  },
  'GET /shop-photos/:id': {
    allow: ['anyone'],
    prepare: async ({ pharmacy }) => ({
      path: `/shop-photos/${(await photographed(pharmacy)).photoId}`,
    }),
  },
  'GET /products/:id/photo': onPhoto(STOCK_READERS),
  'PUT /products/:id/photo': onPhoto(STOCK_KEEPERS, photoForm),
  'DELETE /products/:id/photo': onPhoto(STOCK_KEEPERS),
};
