import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS, MEGABYTE } from '@ambervial/domain/limits';
import sharp from 'sharp';
import { ProductPhoto } from '../../src/db/models/index.js';
import { openShop } from '../orders/openShop.js';
import { assertRefused } from '../support/client.js';
import { photograph } from '../support/productPhotos.js';
import { withServer } from '../support/withServer.js';

withServer();

const shopWithPhoto = async () => {
  const shop = await openShop();
  const { photoId } = await photograph(shop.inventory, shop.plain);
  return {
    ...shop,
    photoId,
    inShop: `/shop-photos/${photoId}`,
    own: `/products/${shop.plain.id}/photo`,
  };
};

test('a photo is stored small, upright and without its tags, and a tablet may keep it', async () => {
  const { customer, branch, plain, photoId, inShop } = await shopWithPhoto();
  const { headers, body } = await customer.attempt.get(inShop);
  const { format, width, height, exif } = await sharp(body).metadata();

  assert.deepEqual([format, width, height, exif], ['jpeg', 360, 480, undefined]);
  assert.equal(headers.get('cache-control'), 'private, max-age=31536000, immutable');
  assert.equal(
    (await customer.get(`/products/${plain.id}?branchId=${branch.id}`)).photoId,
    photoId,
  );
});

test('photos sent at once leave one, and removing it twice leaves none', async () => {
  const { inventory, admin, plain, photoId, inShop, own } = await shopWithPhoto();
  const sent = await Promise.all([inventory, admin].map(staff => photograph(staff, plain)));
  const stored = async () => {
    const where = { id: [photoId, ...sent.map(product => product.photoId)] };
    return (await ProductPhoto.findAll({ where })).map(photo => photo.id);
  };
  assert.deepEqual(await stored(), [(await plain.reload()).photoId]);
  await assertRefused(admin.attempt.get(inShop), 404);

  await admin.delete(own);
  await admin.delete(own);
  assert.deepEqual(await stored(), []);
  await assertRefused(admin.attempt.get(own), 404);
});

test('a file that is no photo, or too large, is refused and the photo stays', async () => {
  const { inventory, plain, photoId } = await shopWithPhoto();
  const send = bytes => photograph(inventory.attempt, plain, bytes);

  await assertRefused(send(Buffer.from('a price list')), 422, 'orders.refusal.notAPhoto');
  await assertRefused(send(Buffer.alloc(LIMITS.prescriptionMegabytes * MEGABYTE + 1)), 413);
  assert.equal((await inventory.patch(`/products/${plain.id}`, { price: '3' })).photoId, photoId);
});

const HIDING = {
  'a counter-only product': ({ plain }) => plain.update({ counterOnly: true }),
  'an archived product': ({ plain }) => plain.update({ archived: true }),
  'a pharmacy that takes no orders': ({ branch }) => branch.update({ participating: false }),
  'a pharmacy that is not approved': ({ tenant }) => tenant.update({ approvedAt: null }),
};

for (const [what, hide] of Object.entries(HIDING)) {
  test(`only staff get the photo of ${what}`, async () => {
    const shop = await shopWithPhoto();
    await hide(shop);
    const refusal = await shop.customer.attempt.get(shop.inShop);
    const shown = await shop.inventory.attempt.get(shop.own);

    assert.deepEqual([refusal.status, refusal.headers.get('cache-control')], [404, 'no-store']);
    assert.deepEqual([shown.status, shown.headers.get('cache-control')], [200, 'no-store']);
  });
}
