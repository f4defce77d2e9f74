import { dispense, drawOf, openDispensary } from '../../../server/test/support/prescriptions.js';
import { createBatch } from '../../../server/test/support/products.js';
import { recall } from '../../../server/test/support/stock.js';
import { close, item, open, press, section, see, tab } from '../steps.js';

const withBag = async () => {
  const shop = await openDispensary({ units: 63 });
  await createBatch(shop, shop.product, { batchNo: 'B2', qty: 1, expiresInDays: 700 });
  await dispense(shop.pharmacist, shop.patient, [drawOf(shop.item)]);
  return shop;
};

const pharmacistAfterRecall = async () => {
  const { pharmacist, product } = await withBag();
  await recall(pharmacist, { productId: product.id, batchNo: 'A1' });
  return pharmacist;
};

const openBag = [section('OrderQueue'), tab('orderQueue.tab.ready'), item('Samuel')];

export default [
  {
    name: 'A dispensed order at the counter',
    login: async () => (await withBag()).cashier,
    stops: {
      'Orders: a dispensing': [...openBag, see('orderQueue.inBag')],
      'Orders: cancelling a dispensing': [press('orderQueue.cancelByPharmacy.button')],
      'Pos: a dispensing': [close, press('orderQueue.handOver'), see('pos.cart.order')],
    },
  },
  {
    name: 'A dispensed order after a recall',
    login: pharmacistAfterRecall,
    stops: { 'Orders: a dispensing to repack': [...openBag, see('orderQueue.repack.takeOut')] },
  },
  {
    name: 'Validity of prescriptions',
    login: async () => (await openDispensary()).admin,
    stops: {
      'Admin: how long prescriptions are valid': [
        section('Admin'),
        open('admin.dispensing.controlledPrescriptionDays.title'),
      ],
    },
  },
];
