import { openShop } from '../../../server/test/orders/openShop.js';
import { openLooseCount } from '../../../server/test/support/looseCounts.js';
import { placeOrder, readyOrder } from '../../../server/test/support/orders.js';
import { createPharmacy } from '../../../server/test/support/people.js';
import { createStockedProduct } from '../../../server/test/support/products.js';
import { units } from '../../../server/test/support/sales.js';
import { secondBranch } from '../../../server/test/support/stock.js';
import { back, close, item, press, section, see, tab, type } from '../steps.js';

const STICK = { name: 'Walking stick', strength: null, form: null, packSize: 1, tracking: 'count' };

const looseShop = async () => {
  const shop = await openShop();
  const { customer, plain, rx } = shop;
  await Promise.all([plain, rx].map(product => product.update({ sellLoose: true, shelf: 'B4' })));
  const stick = await createStockedProduct(shop, STICK);
  await readyOrder(customer, shop, [{ ...units(plain), looseQty: 12 }, units(stick)]);
  await placeOrder(customer, shop, [{ productId: rx.id, looseQty: 14 }]);
  return shop;
};

const looseCounter = async () => {
  const pharmacy = await createPharmacy();
  await secondBranch(pharmacy);
  await createStockedProduct(pharmacy, { ...STICK, shelf: 'Window' });
  const shelf = await openLooseCount(pharmacy, { A: [3, 0], B: [19, 2] });
  await shelf.count({ A: [2, 7], B: [18, 1] });
  await shelf.adjust('missing', [0, 5]);
  return pharmacy.inventory;
};

export default [
  {
    name: 'Loose units in the shop',
    login: async () => (await looseShop()).customer,
    once: true,
    largeText: true,
    stops: {
      'Pharmacy: sold loose': [section('Pharmacy'), item('Paracetamol'), see('shop.loose.units')],
      'Checkout: sold loose': [press('shop.cart.add'), press('shop.checkout.title')],
    },
  },
  {
    name: 'Loose units in orders',
    login: async () => (await looseShop()).pharmacist,
    stops: {
      'Orders: a box to open': [
        section('OrderQueue'),
        tab('orderQueue.tab.ready'),
        item('Paracetamol'),
        see('orderQueue.openPacks'),
      ],
      'OrderReview: a loose quantity': [
        section('Review'),
        press('review.start'),
        press('review.substituteNamed'),
        type('products.search', 'Amlodipine'),
        see('products.rx'),
        item('Amlodipine'),
      ],
    },
  },
  {
    name: 'Loose units in the stockroom',
    login: looseCounter,
    stops: {
      'Stocktake: goods without a lot': [
        tab('inventory.tab.stocktakes'),
        press('inventory.stocktake.resume'),
        item('Walking stick'),
      ],
      'Stocktake: a loose question': [close, press('inventory.stocktake.checkQuestions')],
      'Stocktake: boxes and loose units': [press('inventory.stocktake.recount')],
      'Stocktake: a loose difference': [close, press('inventory.stocktake.review')],
      'TransferForm: loose units': [
        back,
        tab('inventory.tab.transfers'),
        press('inventory.transfer.new'),
        press('products.lines.add'),
        item('Paracetamol'),
      ],
    },
  },
];
