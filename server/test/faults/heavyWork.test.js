import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { LIMITS } from '@ambervial/domain/limits';
import sharp from 'sharp';
import { workFor } from '../../src/currentCaller.js';
import { inTransaction } from '../../src/db/connection.js';
import { inConnectionTurn, POOL_SIZE } from '../../src/db/connectionTurns.js';
import { Measurement, PrescriptionPhoto, ProductImport } from '../../src/db/models/index.js';
import { lockCatalogue } from '../../src/features/catalogue/products/queries.js';
import { exportPhotos } from '../../src/features/orders/prescriptionPhotos/exportPhotos.js';
import { downloadData } from '../../src/features/privacy/download/downloadData.js';
import { assertRefused } from '../support/client.js';
import { csv, endOfImport, importFile, importForm } from '../support/imports.js';
import { draftOrder, prescriptionForm } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { importReadings } from '../support/readingImports.js';
import { openCounter } from '../support/sales.js';
import { eventually } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

const server = withServer();

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'ivory' } });

const customerWithDraft = async () => {
  const [counter, customer] = [await openCounter(), await createPerson()];
  const { id: orderId } = await draftOrder(customer, counter, counter.lines);
  const path = `/orders/${orderId}/prescriptions`;
  const send = async image => customer.attempt.post(path, await prescriptionForm(image));
  return { customer, orderId, path, send };
};

test('a download holds a slice of one photo at a time, and gives each photo whole', async () => {
  const { customer, orderId } = await customerWithDraft();
  const images = [randomBytes(1000000), randomBytes(3 * 30000 * 2), randomBytes(1)];
  for (const image of images) {
    await PrescriptionPhoto.create({
      orderId,
      profileId: customer.profileId,
      image,
      width: 1,
      height: 1,
    });
  }

  for await (const chunk of (await downloadData({ id: customer.profileId })).content) {
    assert.ok(chunk.length < 300000, `${chunk.length} characters at once`);
  }
  const { headers, body } = await customer.attempt.get('/me/data');
  assert.equal(headers.get('content-encoding'), null);
  assert.deepEqual(
    body.prescriptions.map(photo => photo.jpegBase64),
    images.map(image => image.toString('base64')),
  );
});

test('a download that waits for its pharmacy’s reports holds up nobody else’s photos', async () => {
  const { customer, orderId } = await customerWithDraft();
  const photo = { orderId, profileId: customer.profileId, width: 1, height: 1 };
  await PrescriptionPhoto.create({ ...photo, image: randomBytes(10) });
  const { value: listed } = await exportPhotos('orderId', { where: { orderId } }).next();
  const asChain = work => workFor({ key: 'chain', load: 'report' }, work);

  let endReports;
  const slowReport = new Promise(resolve => (endReports = resolve));
  const held = [1, 2].map(() => asChain(() => inConnectionTurn(() => slowReport)));
  const slice = asChain(() => listed.jpegBase64().parts.next());
  const { prescriptions } = await customer.get('/me/data').finally(endReports);

  assert.equal((await slice).value, prescriptions[0].jpegBase64);
  await Promise.all(held);
});

test('a download has every row of a list that takes several pages, once', async () => {
  const person = await createPerson();
  const minutes = Array.from({ length: 600 }, (_, minute) => 1600000000000 + minute * 60000);
  await importReadings(person, csv('Time,kg', ...minutes.map(time => `${time},80`)));

  const { measurements } = await person.get('/me/data');
  assert.deepEqual(
    measurements.map(({ takenAt }) => Date.parse(takenAt)),
    minutes,
  );
  assert.deepEqual(
    Object.keys(measurements[0]).filter(name => !(name in Measurement.getAttributes())),
    [],
  );
});

test('a photo that cannot be decoded in bounded memory is refused, and a camera’s of that size is not', async () => {
  const { send } = await customerWithDraft();
  const [progressive, ordinary, strip, small] = await Promise.all([
    blank(5100, 5000).jpeg({ progressive: true }).toBuffer(),
    blank(5100, 5000).jpeg().toBuffer(),
    blank(LIMITS.photoSide + 1, 1)
      .png()
      .toBuffer(),
    blank(400, 300).jpeg({ progressive: true }).toBuffer(),
  ]);

  const { message } = await assertRefused(send(progressive), 422, 'orders.refusal.tooManyPixels');
  assert.match(message, /25 megapixels/);
  await assertRefused(send(strip), 422, 'orders.refusal.sideTooLong');
  assert.equal((await send(ordinary)).status, 201);
  assert.equal((await send(small)).status, 201);
});

test('stalled uploads hold up only their sender, until they are dropped', async () => {
  const [slow, other] = [await customerWithDraft(), await customerWithDraft()];
  const image = await blank(60, 80).jpeg().toBuffer();
  const stall = async () => {
    const upload = request(server.url + slow.path, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${slow.customer.token}`,
        'Content-Type': 'multipart/form-data; boundary=b',
        Expect: '100-continue',
      },
    }).on('error', () => undefined);
    await once(upload, 'continue');
    upload.write(
      '--b\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\nJFIF',
    );
    return upload;
  };
  const stalled = await Promise.all(Array.from({ length: LIMITS.uploadsAtOnce + 1 }, stall));
  assert.equal((await other.send(image)).status, 201);

  const answers = [];
  const waiting = slow.send(image).then(({ status }) => answers.push(status));
  assert.equal((await other.send(image)).status, 201);
  assert.deepEqual(answers, []);
  stalled.forEach(upload => upload.destroy());
  await waiting;
  assert.deepEqual(answers, [201]);
});

test('a pharmacy’s imports run in order, and another’s waits for none of them', async () => {
  const [chain, kiosk] = [await createPharmacy(), await createPharmacy()];
  const fileAt = price => csv('sku,name,price,rx', `Z1,Zinc,${price},no`);
  const ids = [];
  let unlock;
  const locked = inTransaction(async () => {
    await lockCatalogue(chain.tenant.id);
    await new Promise(resolve => (unlock = resolve));
  });
  await eventually(() => unlock);
  for (const price of [1, 2, 3]) {
    ids.push((await chain.inventory.post('/product-imports', importForm(fileAt(price)))).id);
  }

  assert.equal((await importFile(kiosk.inventory, fileAt(1))).created, 1);
  const runs = await ProductImport.findAll({ where: { id: ids }, order: ['at'] });
  assert.deepEqual(
    runs.map(run => run.status),
    ['running', 'queued', 'queued'],
  );
  unlock();
  await locked;
  await endOfImport(chain.inventory, ids.at(-1));
  assert.equal((await chain.inventory.get('/products')).items[0].price, '3.00');
});

test('jobs that are all due at once leave connections for calls', async () => {
  const person = await createPerson();
  let endJobs;
  const slowWork = new Promise(resolve => (endJobs = resolve));
  const jobs = Array.from({ length: 2 * POOL_SIZE }, (_, number) =>
    workFor({ key: `job ${number}`, isJob: true, load: 'bulk' }, () =>
      inTransaction(() => slowWork),
    ),
  );

  const { status } = await person.attempt.get('/me').finally(endJobs);
  assert.equal(status, 200);
  await Promise.all(jobs);
});
