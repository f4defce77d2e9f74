import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import https from 'node:https';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { CLOSE_CODES } from '@ambervial/domain/socketProtocol';
import WebSocket from 'ws';
import { createScratchDatabase } from '../../../../dev/database.js';
import { readConfig } from '../../../src/config.js';
import { queryRow, sql } from '../../../src/db/query.js';
import { makeCertificate } from '../../support/certificate.js';
import { assertRefused, createClient } from '../../support/client.js';
import { interruptAt } from '../../support/interruptAt.js';
import { createPerson } from '../../support/people.js';
import { openCounter, sell } from '../../support/sales.js';
import { connectSocket, listenAs } from '../../support/sockets.js';
import { eventually } from '../../support/waiting.js';
import { withServer } from '../../support/withServer.js';
import { startProcess } from './startProcess.js';

const testServer = withServer();

const assertRefusedAsPlain = async client => {
  await assertRefused(client.attempt.get('/me'), 422, 'errors.httpsOnly');
  await assert.rejects(connectSocket(client), /Unexpected server response: 422/);
};

test('the server refuses to start without its secrets, and names each', async context => {
  await assert.rejects(
    startProcess(context, { DATABASE_URL: undefined, SECRET_KEY: '', SMTP_URL: undefined }),
    {
      message:
        'Ambervial cannot start: DATABASE_URL is not set; SECRET_KEY is not set; SMTP_URL is not set',
    },
  );
});

test('settings with a short key, or with no way to HTTPS, are refused', () => {
  const read = changes => () => readConfig({ ...testServer.settings, ...changes });

  assert.throws(read({ SECRET_KEY: 'short' }), /SECRET_KEY must have at least 32/);
  assert.throws(read({ TRUST_PROXY: '' }), /TLS_KEY_FILE must both be set/);
  assert.throws(read({ TLS_CERT_FILE: 'cert.pem' }), /TLS_KEY_FILE must both be set/);
});

test('with a certificate it serves HTTPS and wss, and no plain HTTP', async context => {
  const files = await makeCertificate(context);
  const { url } = await startProcess(context, { ...files, TRUST_PROXY: undefined });
  const { token, profileId } = await createPerson();
  const ca = await readFile(files.TLS_CERT_FILE);

  const request = https.get(`${url.replace('http', 'https')}/me`, {
    ca,
    headers: { Authorization: `Bearer ${token}` },
  });
  const [response] = await once(request, 'response');
  assert.equal((await json(response)).profile.id, profileId);
  assert.match(response.headers['strict-transport-security'], /max-age/);

  const socket = new WebSocket(`${url.replace('http', 'wss')}/ws`, { ca });
  await once(socket, 'open');
  socket.send(token);
  assert.deepEqual(JSON.parse((await once(socket, 'message'))[0]), { type: 'ready' });
  socket.terminate();

  await assert.rejects(fetch(`${url}/health`), /fetch failed/);
});

test('a sender that is not the named proxy cannot vouch for HTTPS, though it may probe /health', async context => {
  const { reach } = await startProcess(context, { TRUST_PROXY: '127.0.0.2' });

  await assertRefusedAsPlain(reach(await createPerson()));
  assert.deepEqual(await reach(createClient()).get('/health'), { status: 'ok' });
});

test('behind a proxy', async context => {
  const server = await startProcess(context);

  await context.test('plain HTTP is refused, for calls and for the socket', async () => {
    const person = server.reach(await createPerson());

    await assertRefusedAsPlain(person.with({ headers: {} }));
    await assertRefusedAsPlain(person.with({ headers: { 'X-Forwarded-Proto': 'http' } }));
  });

  await context.test(
    'the log holds no personal data, even when a query fails and quotes its row',
    async () => {
      const person = server.reach(await createPerson());
      await queryRow(sql`ALTER TABLE profiles ADD CONSTRAINT broken CHECK (allergies IS NULL)`);

      await person.post('/auth/sign-in', {
        email: person.profile.email,
        password: person.password,
      });
      await person.get('/pharmacies?q=Penicillin');
      await person.attempt.get(`/orders/${person.profileId}`);
      const refusal = await assertRefused(
        person.attempt.patch('/me', { allergies: 'Rash\n    at Penicillin' }),
        500,
      );
      await eventually(() => server.logged().includes('"status":500'));

      assert.deepEqual(Object.keys(refusal), ['code', 'message']);
      assert.match(server.logged(), /"constraint":"broken".*updateProfile\.js/);
      for (const secret of [
        'Penicillin',
        'Lindgren',
        person.profile.email,
        person.profileId,
        person.password,
        person.token,
      ]) {
        assert.ok(!server.logged().includes(secret), secret);
      }
    },
  );

  await context.test(
    'told to stop, it finishes the sale in flight, sends sockets elsewhere and exits with 0',
    async () => {
      const { cashier, lines } = await openCounter();
      const { socket } = await listenAs(server.reach(cashier));
      let exited;

      const sale = await interruptAt(
        'sales',
        () => sell(server.reach(cashier), lines),
        async () => {
          exited = server.stop();
          assert.equal((await once(socket, 'close'))[0], CLOSE_CODES.restart);
          server.child.kill('SIGTERM');
        },
      );

      assert.equal(sale.receiptNo, 1);
      assert.equal(await exited, 0);
    },
  );
});

test('servers that start together on an empty database all come up', async context => {
  const database = await createScratchDatabase();
  const starts = await Promise.allSettled(
    [1, 2, 3].map(() => startProcess(context, { DATABASE_URL: database.url })),
  );
  context.after(database.drop);

  assert.deepEqual(
    starts.filter(start => start.reason),
    [],
  );
  for (const { value: server } of starts) {
    await server.reach(createClient()).post('/auth/codes', { email: 'first@example.test' });
  }
});
