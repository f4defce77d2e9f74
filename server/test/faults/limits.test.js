import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { LIMITS, MEGABYTE } from '@ambervial/domain/limits';
import fc from 'fast-check';
import sharp from 'sharp';
import { createApp } from '../../src/app.js';
import { loadFromFeatures } from '../../src/features/loadFromFeatures.js';
import { assertRefused } from '../support/client.js';
import { importForm } from '../support/imports.js';
import { openOrderThread } from '../support/messaging.js';
import { draftOrder, prescriptionForm, prescriptionImage } from '../support/orders.js';
import { createPerson } from '../support/people.js';
import { openCounter, saleOf, units } from '../support/sales.js';
import { listenAs } from '../support/sockets.js';
import { withServer } from '../support/withServer.js';
import { damaged } from './support/spoiledRequests.js';
import { withinBudget } from './support/withinBudget.js';

const FRAME_TOO_LARGE = 1009;
const FRAME_NOT_TEXT = 1007;
const FRAME_MALFORMED = 1002;

const testServer = withServer();

/** Sends these lines as they are, and gives the reply's status and code. */
const sendRaw = async (...lines) => {
  const socket = connect(new URL(testServer.url).port, '127.0.0.1');
  socket.write(lines.join('\r\n'));
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  const { code, message } = JSON.parse(body);
  assert.notEqual(message, code);
  return [Number(head.split(' ')[1]), code];
};

test('input past a limit is refused at once, with the limit', async () => {
  const [counter, customer] = [await openCounter(), await createPerson()];
  const { admin, product, lines } = counter;
  const thread = await openOrderThread(customer, counter);
  const draft = await draftOrder(customer, counter, lines);
  const fileOver = megabytes => Buffer.alloc(megabytes * MEGABYTE + 1, 'a');
  const sale = saleLines => [admin, 'post', '/sales', saleOf(saleLines)];

  const requests = [
    [/ 1 MB/, customer, 'patch', '/me', { allergies: 'a'.repeat(MEGABYTE) }],
    [/ 1,000\b/, customer, 'post', '/measurements/bulk', { items: Array(1001).fill({}) }],
    [/ 200\b/, customer, 'get', '/orders?limit=201'],
    [/ 200\b/, ...sale(Array(201).fill(lines[0]))],
    [/ 200\b/, ...sale(Array(300000).fill({}))],
    [/ 99,999\b/, ...sale([units(product, 100000)])],
    [/ 4,000\b/, customer, 'post', `/threads/${thread.id}/messages`, { body: 'a'.repeat(4001) }],
    [/ 20 MB/, admin, 'post', '/product-imports', importForm(fileOver(20))],
    [
      / 100,000\b/,
      admin,
      'post',
      '/product-imports/preview',
      importForm(`name,price\n${'Zinc,1\n'.repeat(100001)}`),
    ],
    [
      / 15 MB/,
      customer,
      'post',
      `/orders/${draft.id}/prescriptions`,
      await prescriptionForm(fileOver(15)),
    ],
  ];
  for (const [limit, client, method, path, body] of requests) {
    const reply = await withinBudget(path, () => client.attempt[method](path, body));
    assert.ok([413, 422].includes(reply.status), `${path} answered ${reply.status}`);
    assert.match(reply.body.message, limit);
  }
});

test('requests are counted by person, so one who sends too many holds up no colleague', async context => {
  const app = createApp(
    { ...testServer.config, requestsPerMinute: 3 },
    await loadFromFeatures('routes.js'),
  );
  const strict = app.listen(0, '127.0.0.1');
  context.after(() => strict.close());
  await once(strict, 'listening');
  const url = `http://127.0.0.1:${strict.address().port}`;
  const [hasty, colleague] = [await createPerson(), await createPerson()].map(person =>
    person.with({ url }),
  );

  await Promise.all([1, 2, 3].map(() => hasty.get('/me')));
  assert.match((await assertRefused(hasty.attempt.get('/me'), 429)).message, /3 a minute/);
  assert.equal((await colleague.attempt.get('/me')).status, 200);
});

test('what never reaches a route is refused in the same shape as the rest', async () => {
  const headers = ['Host: ambervial.test', 'Connection: close'];
  const get = (path, ...more) => sendRaw(`GET ${path} HTTP/1.1`, ...headers, ...more, '', '');

  assert.deepEqual(await get('/nowhere'), [404, 'errors.notFound']);
  assert.deepEqual(await get('/orders/%E0%A4%A'), [404, 'errors.notFound']);
  assert.deepEqual(await get('/health', `Cookie: ${'a'.repeat(20000)}`), [
    431,
    'errors.headersTooLarge',
  ]);
  assert.deepEqual(await sendRaw('Hello?', '', ''), [400, 'errors.unreadable']);
  assert.deepEqual(
    await sendRaw(
      'POST /auth/codes HTTP/1.1',
      ...headers,
      'Content-Type: application/json',
      'Content-Length: 9',
      '',
      '{"email":',
    ),
    [422, 'errors.unreadable'],
  );
});

test('a broken or oversized frame closes its own socket and no other', async () => {
  const person = await createPerson();
  const bystander = await listenAs(person);
  const closeCodeAfter = async (...frame) => {
    const { socket } = await listenAs(person);
    socket.send(...frame);
    return (await once(socket, 'close'))[0];
  };

  assert.equal(await closeCodeAfter('a'.repeat(LIMITS.socketFrameBytes + 1)), FRAME_TOO_LARGE);
  assert.equal(await closeCodeAfter(Buffer.from([0xff, 0xfe]), { binary: false }), FRAME_NOT_TEXT);
  assert.equal(await closeCodeAfter('ping', { mask: false }), FRAME_MALFORMED);
  await person.patch('/me', { fullName: 'Ada Obi' });
  await bystander.next('me.updated');
});

test('a damaged photo is stored as a whole JPEG or refused as no photo', async () => {
  const [counter, customer] = [await openCounter(), await createPerson()];

  for (const format of ['jpeg', 'png', 'webp']) {
    const whole = await sharp(await prescriptionImage())
      .toFormat(format)
      .toBuffer();
    const { id } = await draftOrder(customer, counter, counter.lines);
    for (const bytes of fc.sample(damaged(whole), { seed: 1, numRuns: 12 })) {
      const { status, body } = await customer.attempt.post(
        `/orders/${id}/prescriptions`,
        await prescriptionForm(bytes),
      );
      if (status === 201) {
        assert.equal((await sharp(await customer.get(body.path)).metadata()).format, 'jpeg');
        await customer.delete(body.path);
      } else {
        assert.match(body.code, /notAPhoto|tooManyPixels/);
      }
    }
  }
});
