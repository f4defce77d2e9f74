import assert from 'node:assert/strict';
import { test } from 'node:test';
import { patientOn, today } from '../support/medicines.js';
import { createPharmacy } from '../support/people.js';
import { createProduct } from '../support/products.js';
import { supplyProduct } from '../support/refills.js';
import { withServer } from '../support/withServer.js';

withServer();

const afterSupply = async (productDetails, details) => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy, productDetails);
  const { person, id } = await patientOn({ productId: product.id, ...details });
  await supplyProduct(pharmacy, person, product);
  const [supply] = (await person.get('/supplies')).items;
  return { person, supply, read: () => person.get(`/medicines/${id}`) };
};

test('a refill and its undo leave a stock uncounted, and the open bottle’s date alone', async () => {
  const { person, supply, read } = await afterSupply({}, { stockCount: null, discardOn: today });
  const { stockCount, discardOn } = await read();
  assert.deepEqual([stockCount, discardOn], [null, today]);

  await person.post(`/supplies/${supply.id}/undo`);
  assert.equal((await read()).stockCount, null);
});

test('a pack of 5 pens is not counted as 5 units, and asks how much it holds', async () => {
  const { supply, read } = await afterSupply({ form: 'Pens', packSize: 5 }, { unit: 'unit' });
  assert.deepEqual([supply.hasPackSize, (await read()).stockCount], [false, 20]);
});
