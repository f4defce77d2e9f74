import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import { deliveryNear, readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createBatch, createProduct, createStockedProduct } from '../support/products.js';
import { saleOf, sell, units } from '../support/sales.js';
import { listenAs } from '../support/sockets.js';
import { levelOf, recall, secondBranch } from '../support/stock.js';
import { eventually, mailTo, runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

const server = withServer();

const noticesOf = async person => (await person.get('/notices')).items;

test('a recall reaches exactly the customers who got that lot, and staff see who has read it', async () => {
  const pharmacy = await createPharmacy({ deliveryEnabled: true });
  const { pharmacist } = pharmacy;
  const product = await createProduct(pharmacy);
  const sameLotNumber = await createStockedProduct(pharmacy, { name: 'Zinc' });
  const lot = await createBatch(pharmacy, product, { qty: 2, expiresInDays: 30 });
  await createBatch(pharmacy, product, { batchNo: 'B2' });

  const people = [];
  const supply = async (fullName, steps, { item = product, details, language } = {}) => {
    people.push(await createPerson({ fullName, language }));
    const order = await readyOrder(people.at(-1), pharmacy, [units(item)], details);
    for (const step of steps) {
      await step(order);
    }
    return people.at(-1);
  };
  const handOver = order => sell(pharmacist, undefined, { orderId: order.id });
  const handOverScanned = order =>
    sell(pharmacist, undefined, {
      orderId: order.id,
      scanned: [{ productId: product.id, batchNo: 'a1' }],
    });
  const dispatch = order => pharmacist.post(`/orders/${order.id}/dispatch`);
  const bringBack = order =>
    pharmacist.post(`/orders/${order.id}/fail-delivery`, { reason: 'Nobody home' });
  const details = deliveryNear(pharmacy);

  await supply('Delivery failed', [dispatch, bringBack], { details });
  const reader = await supply('Collected', [handOver], { language: 'fr' });
  await supply('On its way', [dispatch], { details });
  await supply('Scanned', [handOverScanned]);
  await supply('Other lot', [handOver]);
  await supply('Other product', [handOver], { item: sameLotNumber });
  await supply('Not collected', []);

  const { id } = await recall(pharmacist, lot);
  const [notice] = await noticesOf(reader);
  await reader.post(`/notices/${notice.id}/read`);
  const told = await eventually(async () => {
    const { items } = await pharmacist.get(`/recalls/${id}/customers`);
    return items.every(customer => customer.mailedAt) && items;
  });
  await runJob('mail-recall', { recallId: id });

  assert.deepEqual(
    told.map(({ name, hasRead }) => [name, hasRead]),
    [
      ['On its way', false],
      ['Scanned', false],
      ['Collected', true],
    ],
  );
  for (const person of people) {
    const { fullName, email } = person.profile;
    const expected = Number(told.some(({ name }) => name === fullName));
    const mails = server.mailbox.messages.filter(mail => mail.to === email);
    assert.deepEqual(
      [(await noticesOf(person)).length, mails.length],
      [expected, expected],
      fullName,
    );
  }
  assert.match((await mailTo(reader.profile.email)).text, /lot A1.*Contactez la pharmacie/s);
  assert.deepEqual(
    (await (await secondBranch(pharmacy)).pharmacist.get(`/recalls/${id}/customers`)).items,
    [],
  );
});

test('a recalled lot is held in every branch, on arrival and at the scan, and its orders are offered again', async () => {
  const pharmacy = await createPharmacy();
  const { pharmacist, inventory, admin } = pharmacy;
  const other = await secondBranch(pharmacy);
  const customer = await createPerson();
  const product = await createProduct(pharmacy);
  const supplier = await admin.post('/suppliers', { name: 'Northline' });
  const lot = await createBatch(pharmacy, product, { qty: 20, supplierId: supplier.id });
  await createBatch(pharmacy, product, { qty: 1, batchNo: 'B2', expiresInDays: 700 });
  await createBatch(other, product, { qty: 5 });
  await sell(pharmacist, [units(product, 3)]);
  const order = await readyOrder(customer, other, [units(product, 2)]);
  const transfer = await inventory.post('/transfers', {
    toBranchId: other.branch.id,
    lines: [units(product, 4)],
  });

  await recall(pharmacist, { productId: product.id, batchNo: ' a1 ' });

  const trace = await admin.get(`/lot-traces?productId=${product.id}&batchNo=A1`);
  assert.deepEqual(
    [
      trace.suppliers,
      trace.inTransit,
      trace.branches.map(branch => [branch.received, branch.sold, branch.remaining]),
    ],
    [
      ['Northline'],
      4,
      [
        [20, 3, 13],
        [5, 0, 5],
      ],
    ],
  );
  await other.inventory.post(`/transfers/${transfer.id}/receive`);
  assert.deepEqual(
    [
      (await levelOf(inventory, product)).sellable,
      (await levelOf(other.inventory, product)).sellable,
    ],
    [1, 0],
  );
  assert.equal((await customer.get(`/orders/${order.id}`)).status, 'partially_available');
  await assertRefused(
    pharmacist.attempt.post(
      '/sales',
      saleOf([units(product)], { scanned: [{ productId: product.id, batchNo: 'A1' }] }),
    ),
    422,
    'sales.packRecalled',
  );
  await assertRefused(
    pharmacist.attempt.post(`/stock-batches/${lot.id}/releases`, { qty: 1, note: 'Looks fine' }),
    422,
    'stock.recalledStaysHeld',
  );
  await assertRefused(recall(pharmacist.attempt, lot), 409, 'recalls.alreadyRecalled');
});

test('of handovers that race a recall, each is either refused or told', async () => {
  const pharmacy = await createPharmacy();
  const lot = await createBatch(pharmacy, await createProduct(pharmacy));
  const customers = await Promise.all(Array.from({ length: 6 }, () => createPerson()));
  const orders = await Promise.all(
    customers.map(customer =>
      readyOrder(customer, pharmacy, [{ productId: lot.productId, qty: 1 }]),
    ),
  );

  const [, ...sales] = await Promise.all([
    recall(pharmacy.pharmacist, lot),
    ...orders.map(order =>
      pharmacy.cashier.attempt.post('/sales', saleOf(undefined, { orderId: order.id })),
    ),
  ]);

  const notices = await Promise.all(customers.map(noticesOf));
  assert.deepEqual(
    notices.map(own => own.length),
    sales.map(sale => ({ 201: 1, 409: 0, 422: 0 })[sale.status]),
  );
});

test('a person who waits is told live and once, and only when their branch can sell the product', async () => {
  const pharmacy = await createPharmacy();
  const other = await secondBranch(pharmacy);
  const product = await createProduct(pharmacy);
  const wanted = { branchId: pharmacy.branch.id, productId: product.id };
  const [waiting, gaveUp] = [await createPerson(), await createPerson()];
  for (const person of [waiting, waiting, gaveUp]) {
    await person.post('/stock-alerts', wanted);
  }
  await gaveUp.delete(`/stock-alerts?${new URLSearchParams(wanted)}`);
  const live = await listenAs(waiting);

  await createBatch(pharmacy, product, { batchNo: 'OLD', expiresInDays: -1 });
  await createBatch(other, product);
  const transfer = await other.inventory.post('/transfers', {
    toBranchId: wanted.branchId,
    lines: [units(product)],
  });
  assert.deepEqual(
    [await noticesOf(waiting), (await levelOf(pharmacy.inventory, product)).waiting],
    [[], 1],
  );

  await pharmacy.inventory.post(`/transfers/${transfer.id}/receive`);
  await createBatch(pharmacy, product);

  assert.deepEqual(await live.drain(), [{ type: 'notice.created' }]);
  assert.deepEqual(
    (await noticesOf(waiting)).map(notice => notice.title),
    ['Paracetamol 500 mg is back in stock'],
  );
  assert.deepEqual(await noticesOf(gaveUp), []);
  await assertRefused(gaveUp.attempt.post('/stock-alerts', wanted), 409, 'recalls.alreadyInStock');
});

test('stock that a cancelled order frees is announced too', async () => {
  const pharmacy = await createPharmacy();
  const [buyer, waiting] = [await createPerson(), await createPerson()];
  const product = await createStockedProduct(pharmacy, { qty: 1 });
  const order = await readyOrder(buyer, pharmacy, [units(product)]);
  await waiting.post('/stock-alerts', { branchId: pharmacy.branch.id, productId: product.id });

  await buyer.post(`/orders/${order.id}/cancel`);
  await runJob('announce-freed-stock');

  assert.equal((await noticesOf(waiting)).length, 1);
});

test('nobody is called back to a branch while it takes no orders', async () => {
  const [pharmacy, waiting] = [await createPharmacy(), await createPerson()];
  const product = await createProduct(pharmacy);
  await waiting.post('/stock-alerts', { branchId: pharmacy.branch.id, productId: product.id });

  await pharmacy.branch.update({ participating: false });
  await createBatch(pharmacy, product);
  assert.deepEqual(await noticesOf(waiting), []);

  await pharmacy.branch.update({ participating: true });
  await runJob('announce-freed-stock');
  assert.equal((await noticesOf(waiting)).length, 1);
});

test('a person’s download holds their notices and waits, and deleting the account removes them', async () => {
  const pharmacy = await createPharmacy();
  const person = await createPerson();
  const products = [await createProduct(pharmacy), await createProduct(pharmacy, { name: 'Zinc' })];
  for (const { id: productId } of products) {
    await person.post('/stock-alerts', { branchId: pharmacy.branch.id, productId });
  }
  await createBatch(pharmacy, products[0]);

  const { notices, stockAlerts } = await person.get('/me/data');
  assert.deepEqual(
    [...notices, ...stockAlerts].map(row => row.name),
    ['Paracetamol', 'Zinc'],
  );

  await person.post('/me/deletion-request', { password: person.password });
  await runJob('erase-accounts');
  const left = await queryRows(sql`
    SELECT product_id FROM notices WHERE profile_id = ${person.profileId}
    UNION SELECT product_id FROM stock_alerts WHERE profile_id = ${person.profileId}`);
  assert.deepEqual(left, []);
});
