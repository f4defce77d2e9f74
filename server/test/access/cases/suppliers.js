import { PROCUREMENT_READERS, STOCK_KEEPERS } from '../who.js';

const body = { name: 'Northline Wholesale' };

const onSupplier =
  request =>
  async ({ pharmacy }) =>
    request(await pharmacy.admin.post('/suppliers', body));

export default {
  'GET /suppliers': {
    allow: PROCUREMENT_READERS,
    tenantWide: true,
    prepare: onSupplier(({ id }) => ({ hides: id })),
  },
  'GET /suppliers/:id': {
    allow: PROCUREMENT_READERS,
    tenantWide: true,
    prepare: onSupplier(({ id }) => ({ path: `/suppliers/${id}` })),
  },
  'POST /suppliers': { allow: STOCK_KEEPERS, prepare: () => ({ body }) },
  'PATCH /suppliers/:id': {
    allow: STOCK_KEEPERS,
    tenantWide: true,
    prepare: onSupplier(({ id }) => ({ path: `/suppliers/${id}`, body })),
  },
};
