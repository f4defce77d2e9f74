import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MEGABYTE } from '@ambervial/domain/limits';
import { DAY_MS } from '@ambervial/domain/time';
import sharp from 'sharp';
import { Order } from '../../src/db/models/index.js';
import { queryRows, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import {
  deliveryNear,
  draftOrder,
  placeOrder,
  prescriptionForm,
  prescriptionImage,
  readyOrder,
} from '../support/orders.js';
import { createPerson } from '../support/people.js';
import { units } from '../support/sales.js';
import { listenAs } from '../support/sockets.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';
import { openShop } from './openShop.js';

withServer();

const rxDraft = async () => {
  const shop = await openShop();
  const draft = await draftOrder(shop.customer, shop, [units(shop.rx)]);
  const upload = async (...form) =>
    shop.customer.attempt.post(
      `/orders/${draft.id}/prescriptions`,
      await prescriptionForm(...form),
    );
  return { ...shop, draft, upload };
};

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

test('a draft that is sent again is made once, and repeated products are added up', async () => {
  const shop = await openShop();
  const { customer, plain } = shop;
  const body = {
    id: randomUUID(),
    branchId: shop.branch.id,
    fulfilment: 'pickup',
    lines: [units(plain, 2), units(plain)],
  };

  const [first, second] = await Promise.all([
    customer.post('/orders', body),
    customer.post('/orders', body),
  ]);
  assert.deepEqual(first, second);
  assert.deepEqual([first.total, first.lines.map(line => line.qty)], ['7.20', [3]]);
  await assertRefused(customer.attempt.post('/orders', { ...body, lines: [units(plain)] }), 409);
});

test('a draft takes only this pharmacy’s current products', async () => {
  const { customer, draft, plain, rx } = await rxDraft();
  const change = (...lines) => customer.attempt.patch(`/orders/${draft.id}`, { lines });

  await assertRefused(change(units((await openShop()).plain)), 404);
  assert.equal((await change(units(plain), units(rx, 2))).body.total, '15.40');
  await plain.update({ archived: true });
  await assertRefused(
    customer.attempt.post(`/orders/${draft.id}/submit`),
    422,
    'orders.refusal.notSold',
  );
});

test('staff neither list nor hear of a draft, even a cancelled one, and it is forgotten after 30 days', async () => {
  const shop = await openShop();
  const staffSocket = await listenAs(shop.admin);
  const { id } = await draftOrder(shop.customer, shop, [units(shop.plain)]);
  await shop.customer.post(`/orders/${id}/cancel`);

  assert.deepEqual((await shop.admin.get('/orders')).items, []);
  assert.deepEqual(await staffSocket.drain(), []);

  const sent = await placeOrder(shop.customer, shop, [units(shop.plain)]);
  await Order.update({ statusAt: Date.now() - 31 * DAY_MS }, { where: { id: [id, sent.id] } });
  await runJob('forget-unsent-orders');
  assert.deepEqual(
    (await shop.customer.get('/orders')).items.map(order => order.id),
    [sent.id],
  );
});

test('a product that has become prescription-only since the draft needs an image too', async () => {
  const shop = await openShop();
  const { id } = await draftOrder(shop.customer, shop, [units(shop.plain)]);
  await shop.plain.update({ rxRequired: true });

  await assertRefused(
    shop.customer.attempt.post(`/orders/${id}/submit`),
    422,
    'orders.refusal.prescriptionNeeded',
  );
  await shop.customer.post(`/orders/${id}/prescriptions`, await prescriptionForm());
  assert.equal((await shop.customer.post(`/orders/${id}/submit`)).status, 'in_review');
});

test('the first order sets my pharmacy, and a later one elsewhere leaves it', async () => {
  const [first, second] = await Promise.all([openShop(), openShop()]);
  for (const shop of [first, second]) {
    await placeOrder(first.customer, shop, [units(shop.plain)]);
  }
  assert.equal((await first.customer.get('/me')).profile.homeBranchId, first.branch.id);
});

test('a delivery needs a point within the radius of a pharmacy that delivers, and a pickup keeps no point', async () => {
  const shop = await openShop();
  const { id } = await draftOrder(shop.customer, shop, [units(shop.plain)], {
    fulfilment: 'delivery',
  });
  const change = changes => shop.customer.attempt.patch(`/orders/${id}`, changes);
  const submit = () => shop.customer.attempt.post(`/orders/${id}/submit`);

  await assertRefused(submit(), 422, 'orders.refusal.pointNeeded');
  const { message } = await assertRefused(change({ deliveryLat: 51.55, deliveryLng: -0.12 }), 422);
  assert.match(message, /within 5 km/);
  await change(deliveryNear(shop));
  await shop.tenant.update({ deliveryEnabled: false });
  await assertRefused(submit(), 422, 'orders.refusal.noDelivery');

  const { body } = await change({ fulfilment: 'pickup' });
  assert.deepEqual([body.deliveryLat, body.deliveryLng, body.deliveryNote], [null, null, null]);
});

test('a delivery is not sent without an address', async () => {
  const shop = await openShop();
  const { id } = await draftOrder(shop.customer, shop, [units(shop.plain)], {
    ...deliveryNear(shop),
    deliveryNote: '  ',
  });

  const { fields } = await assertRefused(shop.customer.attempt.post(`/orders/${id}/submit`), 422);
  assert.deepEqual(fields, { deliveryNote: 'Enter the address to deliver to.' });
  await shop.customer.patch(`/orders/${id}`, { deliveryNote: '4 Mill Lane' });
  assert.equal((await shop.customer.post(`/orders/${id}/submit`)).status, 'submitted');
});

test('a text file named .jpg, a drawing, a cut-off photo and an empty file are refused', async () => {
  const { upload } = await rxDraft();
  const photo = await blank(600, 600).jpeg().toBuffer();
  for (const content of [
    'Take two daily',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    photo.subarray(0, photo.length / 2),
  ]) {
    await assertRefused(upload(content), 422, 'orders.refusal.notAPhoto');
  }
  await assertRefused(upload(''), 422, 'errors.fileMissing');
});

test('a photo with GPS tags is stored upright without tags', async () => {
  const { customer, upload } = await rxDraft();
  const tagged = await blank(80, 40)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(tagged).metadata()).exif);

  const { body: page } = await upload(tagged);
  const { width, height, exif, orientation } = await sharp(
    await customer.get(page.path),
  ).metadata();
  assert.deepEqual([width, height, exif, orientation], [40, 80, undefined, undefined]);
});

test('a photo past the limit of bytes or pixels is refused, with the limit', async () => {
  const { upload } = await rxDraft();
  assert.match(
    (await assertRefused(upload(Buffer.alloc(15 * MEGABYTE + 1)), 413)).message,
    /15 MB/,
  );
  const huge = await blank(8000, 7501).jpeg({ optimiseCoding: false }).toBuffer();
  assert.match((await assertRefused(upload(huge), 422)).message, /60 megapixels/);
});

test('a page that is sent again is stored once, and a sixth is refused', async () => {
  const { customer, draft, upload } = await rxDraft();
  const id = randomUUID();
  assert.deepEqual((await upload(undefined, { id })).body, (await upload(undefined, { id })).body);

  const replies = await Promise.all(Array.from({ length: 5 }, () => upload()));
  assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 201, 201, 201, 422]);
  assert.equal((await customer.post(`/orders/${draft.id}/submit`)).prescriptions.length, 5);
  await assertRefused(customer.attempt.delete(`/prescriptions/${id}`), 409);
});

test('a reviewer learns of an image’s earlier orders at this pharmacy only, and each view is audited', async () => {
  const elsewhere = await openShop();
  await placeOrder(elsewhere.customer, elsewhere, [units(elsewhere.rx)]);
  const shop = await rxDraft();
  const earlier = await placeOrder(await createPerson(), shop, [units(shop.rx)]);
  await shop.upload();
  await shop.upload(await prescriptionImage('pink'));
  const order = await shop.customer.post(`/orders/${shop.draft.id}/submit`);
  const usesSeenBy = async (client, { id }) =>
    (await client.get(`/orders/${id}`)).prescriptions.map(page =>
      page.earlierUses?.map(use => use.number),
    );

  assert.deepEqual(await usesSeenBy(shop.pharmacist, order), [[earlier.number], []]);
  assert.deepEqual(await usesSeenBy(shop.pharmacist, earlier), [[]]);
  assert.deepEqual(await usesSeenBy(shop.customer, order), [undefined, undefined]);
  assert.deepEqual(await usesSeenBy(shop.cashier, order), []);

  for (const viewer of [shop.pharmacist, shop.customer, shop.admin, shop.pharmacist]) {
    await viewer.get(order.prescriptionPath);
  }
  const views = await queryRows(
    sql`SELECT actor_id FROM audit_logs WHERE entity_id = ${order.prescriptions[0].id} ORDER BY at`,
  );
  assert.deepEqual(
    views.map(view => view.actorId),
    [shop.pharmacist, shop.admin, shop.pharmacist].map(staff => staff.membershipId),
  );
});

test('lists filter by status, name, number and need of a reply, and page oldest first', async () => {
  const shop = await openShop();
  const { customer, cashier, plain, rx } = shop;
  await placeOrder(customer, shop, [units(rx)]);
  await placeOrder(await createPerson({ fullName: 'Hélène Moreau' }), shop, [units(rx)]);
  await readyOrder(customer, shop, [units(plain, 99)]);
  await placeOrder(customer, shop, [units(plain)]);
  await draftOrder(customer, shop, [units(plain)]);
  const numbers = async (client, query) =>
    (await client.get(`/orders?${query}`)).items.map(order => order.number);

  const oldest = 'status=in_review&oldestFirst=true&limit=1';
  assert.deepEqual(await numbers(cashier, oldest), [1]);
  assert.deepEqual(
    await numbers(
      cashier,
      `${oldest}&cursor=${(await cashier.get(`/orders?${oldest}`)).nextCursor}`,
    ),
    [2],
  );
  assert.deepEqual(await numbers(cashier, 'q=helene'), [2]);
  await queryRows(sql`
    INSERT INTO profiles (email, full_name)
    SELECT n || '@example.test', 'Helen ' || n FROM generate_series(1, 40) n`);
  assert.deepEqual(await numbers(cashier, 'q=h'), [2]);
  assert.deepEqual(await numbers(cashier, 'q=3'), [3]);
  assert.deepEqual(await numbers(customer, 'awaitingReply=true'), [3]);
  assert.deepEqual(await numbers(customer, 'open=true'), [4, 3, 1]);
  const { review, queue } = await cashier.get('/orders/counts');
  assert.deepEqual({ review, queue }, { review: 2, queue: 1 });
});
