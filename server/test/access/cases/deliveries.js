import { invoiceFile } from '../../support/deliveries.js';
import { createSupplier, deliveryOf } from '../../support/procurement.js';
import { createProduct } from '../../support/products.js';
import { PROCUREMENT_READERS, STOCK_KEEPERS } from '../who.js';

const newDelivery = async pharmacy => ({
  ...deliveryOf([{ productId: (await createProduct(pharmacy)).id, qty: 5, costPrice: '1' }]),
  branchId: pharmacy.branch.id,
  supplierId: (await createSupplier(pharmacy)).id,
});

const onDelivery =
  request =>
  async ({ pharmacy }) =>
    request(await pharmacy.admin.post('/deliveries', await newDelivery(pharmacy)));

const withFile = {
  allow: STOCK_KEEPERS,
  prepare: () => ({ body: invoiceFile(['Product,Qty', 'Paracetamol 500 mg,5']) }),
};

export default {
  'GET /deliveries': {
    allow: PROCUREMENT_READERS,
    prepare: onDelivery(({ id }) => ({ hides: id })),
  },
  'GET /deliveries/:id': {
    allow: PROCUREMENT_READERS,
    prepare: onDelivery(({ id }) => ({ path: `/deliveries/${id}` })),
  },
  'POST /deliveries': {
    allow: STOCK_KEEPERS,
    prepare: async ({ pharmacy }) => ({ body: await newDelivery(pharmacy) }),
  },
  'POST /deliveries/:id/corrections': {
    allow: STOCK_KEEPERS,
    prepare: onDelivery(({ id }) => ({
      path: `/deliveries/${id}/corrections`,
      body: { lines: [], reason: 'Booked twice' },
    })),
  },
  'POST /delivery-files/preview': withFile,
  'POST /delivery-files/rows': withFile,
};
