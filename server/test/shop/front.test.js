import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openShop } from '../orders/openShop.js';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createLinkedPatient } from '../support/patients.js';
import { createPerson } from '../support/people.js';
import { createProduct, createStockedProduct } from '../support/products.js';
import { refund, sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const namesOf = products => products.map(product => product.name);

const frontOf = async (person, { branch }) => {
  const { boughtBefore, popular } = await person.get(`/shop-front?branchId=${branch.id}`);
  return { bought: namesOf(boughtBefore), popular: namesOf(popular) };
};

const collectOrder = async (shop, product) => {
  const { id: orderId } = await readyOrder(shop.customer, shop, [units(product)]);
  await sell(shop.pharmacist, undefined, { orderId });
};

test('a prescription medicine is on the front of whoever bought it there, and of nobody else', async () => {
  const shop = await openShop();
  await collectOrder(shop, shop.plain);
  await collectOrder(shop, shop.rx);
  const popular = ['Paracetamol'];

  assert.deepEqual(await frontOf(shop.customer, shop), {
    bought: ['Amlodipine', 'Paracetamol'],
    popular,
  });
  assert.deepEqual(await frontOf(await createPerson(), shop), { bought: [], popular });
  assert.deepEqual(await frontOf(shop.customer, await openShop()), { bought: [], popular });
});

test('a counter sale on a linked record counts until all of it is refunded', async () => {
  const shop = await openShop();
  const { id: patientId } = await createLinkedPatient(shop, shop.customer);
  const sale = await sell(shop.pharmacist, [units(shop.plain, 2)], { patientId });

  await refund(shop.admin, sale, [units(shop.plain)]);
  assert.deepEqual((await frontOf(shop.customer, shop)).bought, ['Paracetamol']);
  await refund(shop.admin, sale, [units(shop.plain)]);
  assert.deepEqual((await frontOf(shop.customer, shop)).bought, []);
});

test('best sellers come first, without what is out of stock or has left the shop', async () => {
  const shop = await openShop();
  await createProduct(shop, { name: 'Melatonin' });
  await createStockedProduct(shop, { name: 'Aspirin' });
  await sell(shop.cashier, [units(await createStockedProduct(shop, { name: 'Zinc' }))]);
  await collectOrder(shop, shop.plain);
  await shop.plain.update({ counterOnly: true });

  assert.deepEqual(await frontOf(shop.customer, shop), {
    bought: [],
    popular: ['Zinc', 'Aspirin'],
  });
});

test('an unlisted pharmacy has no front', async () => {
  const { customer, branch } = await openShop();
  await branch.update({ participating: false });
  await assertRefused(customer.attempt.get(`/shop-front?branchId=${branch.id}`), 404);
});

test('the list leaves prescription medicines out only when asked to', async () => {
  const { customer, branch } = await openShop();
  const listed = async query =>
    namesOf((await customer.get(`/products?branchId=${branch.id}&${query}`)).items);

  assert.deepEqual(await listed(''), ['Amlodipine', 'Paracetamol']);
  assert.deepEqual(await listed('rxRequired=false'), ['Paracetamol']);
  assert.deepEqual(await listed('rxRequired=true&q=tablets'), ['Amlodipine']);
});
