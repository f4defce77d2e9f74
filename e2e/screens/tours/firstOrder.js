import { createPharmacy } from '../../../server/test/support/people.js';
import { submitPurchaseOrder } from '../../../server/test/support/procurement.js';
import { createBatch, createProduct } from '../../../server/test/support/products.js';
import { units } from '../../../server/test/support/sales.js';
import { close, discard, item, open, press, section, see, tab, type } from '../steps.js';

const officerOfNewPharmacy = async () => {
  const pharmacy = await createPharmacy();
  const archived = await createProduct(pharmacy, { name: 'No-Spa', archived: true });
  await createBatch(pharmacy, archived, { qty: 4, expiresInDays: -1 });
  await submitPurchaseOrder(pharmacy, [
    { ...units(await createProduct(pharmacy, { name: 'Zinc' }), 2), unitCost: '' },
    units(await createProduct(pharmacy), 10),
  ]);
  return pharmacy.procurement;
};

const saveTwin = [press('common.save'), see('common.twins.title')];

export default [
  {
    name: 'A first order, and twins',
    login: officerOfNewPharmacy,
    stops: {
      'Procurement: a cost not known': [
        section('Procurement'),
        item('Northline'),
        see('procurement.knownTotal'),
      ],
      'Procurement: down to the reorder level': [
        section('Procurement'),
        tab('procurement.tab.suggested'),
      ],
      'Suppliers: a twin': [
        section('Suppliers'),
        press('suppliers.add'),
        type('suppliers.name', 'northline wholesale'),
        ...saveTwin,
      ],
      'Inventory: archived and expired': [
        close,
        close,
        discard,
        section('Inventory'),
        tab('inventory.tab.expiring'),
      ],
      'ProductForm: a twin': [
        item('No-Spa'),
        open('inventory.details'),
        type('products.field.name', 'zinc'),
        ...saveTwin,
      ],
    },
  },
];
