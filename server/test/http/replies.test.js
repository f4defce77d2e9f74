import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { z } from 'zod';
import { createApp } from '../../src/app.js';
import { Profile } from '../../src/db/models/index.js';
import { anyone } from '../../src/http/access.js';
import { fieldsOf, pageOf } from '../../src/http/replies.js';
import { createClient } from '../support/client.js';

const CONFIG = { requestsPerMinute: 10 };
const route = {
  call: 'GET /people',
  access: anyone,
  handle: () => ({
    items: [Profile.build({ fullName: 'Maya', phone: null, passwordHash: 'secret' })],
    nextCursor: null,
  }),
};

test('a route that declares no reply cannot be mounted', () => {
  assert.throws(() => createApp(CONFIG, [route]), /declares no reply/);
});

test('only the fields that a reply declares leave the server', async context => {
  const reply = pageOf(z.object(fieldsOf(Profile, 'fullName phone')));
  const server = createApp(CONFIG, [{ ...route, reply }]).listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');

  const client = createClient({ url: `http://127.0.0.1:${server.address().port}` });
  assert.deepEqual((await client.get('/people')).items, [{ fullName: 'Maya', phone: null }]);
});
