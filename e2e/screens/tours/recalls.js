import { openShop } from '../../../server/test/orders/openShop.js';
import { readyOrder } from '../../../server/test/support/orders.js';
import { createBatch } from '../../../server/test/support/products.js';
import { sell, units } from '../../../server/test/support/sales.js';
import { recall, secondBranch } from '../../../server/test/support/stock.js';
import { close, discard, item, press, section, see, tab, type } from '../steps.js';

/** A shop that has recalled lot K17, which a customer has, a ready order holds and a transfer is bringing. */
const shopWithRecall = async () => {
  const shop = await openShop();
  const { customer, plain, pharmacist } = shop;
  await customer.profile.update({ phone: '+1 207 555 0117' });
  const other = await secondBranch(shop);
  const lines = [units(plain, 2)];
  const lot = await createBatch(shop, plain, { batchNo: 'K17', expiresInDays: 200 });
  await createBatch(shop, plain, { batchNo: 'K1721SN993', expiresInDays: 400 });
  await createBatch(other, plain, { batchNo: 'K17', expiresInDays: 200 });

  await sell(pharmacist, undefined, { orderId: (await readyOrder(customer, shop, lines)).id });
  const order = await readyOrder(customer, shop, [...lines, units(shop.rx)]);
  await other.inventory.post('/transfers', { toBranchId: shop.branch.id, lines });
  return { ...shop, order, recalled: await recall(pharmacist, lot) };
};

const customerOfLiftedRecall = async () => {
  const { customer, pharmacist, recalled } = await shopWithRecall();
  await pharmacist.post(`/recalls/${recalled.id}/lift`, {
    reason: 'We typed the wrong lot number',
  });
  return customer;
};

const cashierWithCancelledBag = async () => {
  const { cashier, customer, order } = await shopWithRecall();
  await customer.post(`/orders/${order.id}/cancel`, {});
  return cashier;
};

const openLiftedCard = ({ page }) =>
  page.getByRole('group').filter({ hasText: 'K17' }).getByRole('button').last().click();

export default [
  {
    name: 'Recalls at the counter',
    login: async () => (await shopWithRecall()).pharmacist,
    once: true,
    stops: {
      'OrderQueue: repack': [
        section('OrderQueue'),
        tab('orderQueue.tab.ready'),
        see('orderQueue.repack.takeOut'),
      ],
      'OrderQueue: is it repacked': [press('orderQueue.repack.label')],
      'Inventory: a recall with a lookalike': [
        close,
        section('Inventory'),
        tab('inventory.tab.recalls'),
      ],
      'Inventory: lift a recall': [
        press('recalls.lift.open'),
        type('inventory.reason', 'We typed the wrong lot number'),
      ],
      'Inventory: a lifted recall': [
        press('recalls.lift.confirm'),
        see('recalls.lift.recalledFor'),
      ],
    },
  },
  {
    name: 'Recalls in the stockroom',
    login: async () => (await shopWithRecall()).inventory,
    once: true,
    stops: {
      'Inventory: adding a recalled lot': [
        item('Paracetamol'),
        press('inventory.opening.open'),
        type('inventory.field.batchNo', 'K17'),
        see('recalls.arrival.advice'),
      ],
      'Inventory: a transfer with a recalled lot': [close, discard, tab('inventory.tab.transfers')],
      'Inventory: receiving a recalled lot': [press('inventory.transfer.receive')],
    },
  },
  {
    name: 'Recalled packs in a cancelled order',
    login: cashierWithCancelledBag,
    once: true,
    stops: {
      'OrderQueue: a bag to unpack': [section('OrderQueue'), see('orderQueue.unpack.open')],
      'QueuedOrder: unpacking': [press('orderQueue.unpack.open'), see('orderQueue.repack.takeOut')],
      'QueuedOrder: is it unpacked': [press('orderQueue.unpack.confirm')],
    },
  },
  {
    name: 'Recalls at home',
    login: customerOfLiftedRecall,
    once: true,
    largeText: true,
    stops: {
      'Today: a lifted recall': [],
      'RecallNotice: lifted': [openLiftedCard, see('recalls.yours.whyLifted')],
    },
  },
];
