import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { priceOffer } from '@ambervial/domain/prices/priceOffer';
import { AuditLog, Product, RepricingLine, Supplier } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { importFile, listed } from '../support/imports.js';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

const preview = (client, rule) =>
  client.post('/repricings', { id: randomUUID(), method: 'raise', percent: '10', ...rule });

const belowCost = async client => (await client.get('/products-below-cost')).items;

const openShop = async () => {
  const pharmacy = await createPharmacy();
  const [aspirin, codeine, zinc] = await Promise.all(
    [
      { name: 'Aspirin', price: '2.00', category: 'Pain', sellLoose: true, loosePrice: '0.20' },
      { name: 'Codeine', price: '4.10', category: 'Pain' },
      { name: 'Zinc', price: '1.80' },
    ].map(details => createProduct(pharmacy, details)),
  );
  return { ...pharmacy, aspirin, codeine, zinc };
};

const pricesAt = client => listed(client, 'price', 'loosePrice');

test('bought at 70, then at 125, and sold at 120: it is flagged until its price is mended', async () => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy, { price: '120.00' });
  await createBatch(pharmacy, product, { costPrice: '70' });
  assert.deepEqual(await belowCost(pharmacy.inventory), []);

  await createBatch(pharmacy, product, { batchNo: 'B2', costPrice: '125' });
  const [flagged] = await belowCost(pharmacy.inventory);
  const offer = priceOffer(
    flagged,
    { oldCost: flagged.oldCost, newCost: flagged.costPrice },
    'USD',
  );
  assert.equal(offer.price, '215.00');
  assert.equal(
    Number((await pharmacy.inventory.get(`/products/${product.id}/cost`)).costPrice),
    125,
  );

  await pharmacy.inventory.patch(`/products/${product.id}`, offer);
  assert.deepEqual(await belowCost(pharmacy.inventory), []);

  await pharmacy.inventory.patch(`/products/${product.id}`, { sellLoose: true, loosePrice: '6' });
  assert.equal((await belowCost(pharmacy.inventory)).length, 1);
});

test('a category is repriced as previewed, once however often that is asked', async () => {
  const { inventory } = await openShop();
  const { id, lineCount } = await preview(inventory, { category: 'Pain', roundTo: '0.05' });
  const { items } = await inventory.get(`/repricings/${id}/lines`);

  assert.deepEqual(
    [lineCount, ...items.map(line => `${line.product.name} ${line.newPrice}`)],
    [2, 'Aspirin 2.20', 'Codeine 4.55'],
  );
  assert.deepEqual(await pricesAt(inventory), ['2.00|0.20', '4.10|', '1.80|']);

  await Promise.all([1, 2].map(() => inventory.post(`/repricings/${id}/apply`)));
  assert.deepEqual(await pricesAt(inventory), ['2.20|0.22', '4.55|', '1.80|']);
  assert.deepEqual(
    (await AuditLog.findAll({ where: { entityId: id } })).map(entry => entry.details),
    [{ count: 2 }],
  );
});

test('a supplier’s products get a markup on the dearest pack in stock', async () => {
  const shop = await openShop();
  const { id: supplierId } = await Supplier.create({ tenantId: shop.tenant.id, name: 'North' });
  await createBatch(shop, shop.codeine, { supplierId, costPrice: '4' });
  await createBatch(shop, shop.codeine, { batchNo: 'B2', costPrice: '3' });
  await createBatch(shop, shop.zinc);

  const { id } = await preview(shop.admin, { supplierId, method: 'markup', percent: '50' });
  await shop.admin.post(`/repricings/${id}/apply`);

  assert.deepEqual(await pricesAt(shop.inventory), ['2.00|0.20', '6.00|', '1.80|']);
  await assertRefused(preview((await createPharmacy()).admin.attempt, { supplierId }), 404);
});

test('a preview lists first what would fall below cost', async () => {
  const shop = await openShop();
  await createBatch(shop, shop.zinc, { costPrice: '1.70' });
  const repricing = await preview(shop.admin, { method: 'lower' });
  const { items } = await shop.admin.get(`/repricings/${repricing.id}/lines`);

  assert.deepEqual([repricing.belowCost, items[0].product.name], [1, 'Zinc']);
  await assertRefused(preview(shop.admin.attempt, { method: 'lower', percent: '100' }), 422);
});

test('nothing is applied if a price has changed since the preview', async () => {
  const { inventory, codeine } = await openShop();
  const { id } = await preview(inventory);
  await inventory.patch(`/products/${codeine.id}`, { price: '9' });

  await assertRefused(
    inventory.attempt.post(`/repricings/${id}/apply`),
    409,
    'prices.changedSincePreview',
  );
  await assertRefused(inventory.attempt.post(`/repricings/${id}/undo`), 409, 'prices.notApplied');
  assert.deepEqual(await pricesAt(inventory), ['2.00|0.20', '9.00|', '1.80|']);
});

test('an undo spares a price that was set since, and a late repeat does not apply it again', async () => {
  const { inventory, codeine } = await openShop();
  const { id } = await preview(inventory, { percent: '100' });
  await inventory.post(`/repricings/${id}/apply`);
  await inventory.patch(`/products/${codeine.id}`, { price: '5' });

  for (const step of ['undo', 'undo', 'apply']) {
    const { status, restored } = await inventory.post(`/repricings/${id}/${step}`);
    assert.deepEqual([status, restored], ['undone', 2]);
  }
  assert.deepEqual(await pricesAt(inventory), ['2.00|0.20', '5.00|', '1.80|']);
});

test('the form, an import and a repricing note when a price changed, and nothing else does', async () => {
  const { inventory, aspirin, zinc } = await openShop();
  const areStamped = async () => (await listed(inventory, 'priceChangedAt')).map(Boolean);

  await inventory.patch(`/products/${zinc.id}`, { price: '1.8', category: 'Minerals' });
  await inventory.patch(`/products/${aspirin.id}`, { loosePrice: '0.25' });
  assert.deepEqual(await areStamped(), [true, false, false]);

  await importFile(
    inventory,
    'name,price,rx,shelf\nAspirin,2,no,A1\nCodeine,5,no,\nZinc,1.8,no,Z1',
  );
  assert.deepEqual(await areStamped(), [true, true, false]);

  const { id } = await preview(inventory, { category: 'Minerals' });
  await inventory.post(`/repricings/${id}/apply`);
  assert.deepEqual(await areStamped(), [true, true, true]);
});

test('a large catalogue’s preview has every price once, with those below cost first', async () => {
  const pharmacy = await createPharmacy();
  const item = { tenantId: pharmacy.tenant.id, price: '1.00', rxRequired: false };
  await Product.bulkCreate(Array.from({ length: 2050 }, (_, at) => ({ ...item, name: `A${at}` })));
  const last = await createProduct(pharmacy, { name: 'Zinc' });
  await createBatch(pharmacy, last, { costPrice: '9' });

  const { id, lineCount, belowCost: flagged } = await preview(pharmacy.inventory);

  const lines = await RepricingLine.findAll({ where: { repricingId: id }, order: ['position'] });
  assert.deepEqual([lineCount, flagged, lines[0].productId], [2051, 1, last.id]);
  assert.deepEqual([lines.length, lines.at(-1).position], [2051, 2050]);
});
