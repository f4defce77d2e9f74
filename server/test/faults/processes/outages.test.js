import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { CLOSE_CODES } from '@ambervial/domain/socketProtocol';
import { ConnectionError, Sequelize } from 'sequelize';
import { sequelize } from '../../../src/db/connection.js';
import { queryRow, queryRows, sql } from '../../../src/db/query.js';
import { inviteCodeMailedTo } from '../../support/admin.js';
import { assertRefused, createClient } from '../../support/client.js';
import { interruptAt } from '../../support/interruptAt.js';
import { readyOrder } from '../../support/orders.js';
import { createPerson } from '../../support/people.js';
import { openCounter, sell } from '../../support/sales.js';
import { listenAs } from '../../support/sockets.js';
import { recall } from '../../support/stock.js';
import { eventually, mailTo } from '../../support/waiting.js';
import { withServer } from '../../support/withServer.js';
import { openBusyShop } from '../support/busyShop.js';
import { startRelay } from '../support/relay.js';
import { startProcess } from './startProcess.js';

const POSTGRES_PORT = 5432;
const CUTS = 3;

const testServer = withServer();

// It would take jobs from the server under test.
const withoutTestServer = work => testServer.restart(work);

const connectionsOf = name => sql`
  pg_stat_activity WHERE datname = current_database() AND application_name = ${name}`;

test('a server whose database connections are cut while tills sell loses no sale and repeats none', async context => {
  const database = await startRelay(context, testServer.config.databaseUrl, POSTGRES_PORT);
  const server = await startProcess(context, { DATABASE_URL: database.url, PGAPPNAME: 'selling' });
  const shop = await openBusyShop();
  const endFromInside = () =>
    queryRows(sql`SELECT pg_terminate_backend(pid) FROM ${connectionsOf('selling')}`);
  const cutOnTheWire = () => {
    database.cut();
    database.mend();
  };
  const moreSales = () => {
    const soldBefore = shop.acknowledged.length;
    return eventually(() => shop.acknowledged.length > soldBefore + 8);
  };

  const interrupted = await shop.sellDuring(server, async () => {
    await moreSales();
    for (const cut of Array(CUTS).fill([endFromInside, cutOnTheWire]).flat()) {
      await cut();
      await moreSales();
    }
  });

  assert.ok(interrupted >= CUTS, `only ${interrupted} sales were interrupted`);
  await shop.checkBooks();
});

test('a connection that PostgreSQL ends in the moment it opens fails as a lost connection, without a crash', async context => {
  const acceptedThenEnded = 'R\0\0\0\x08\0\0\0\0Z\0\0\0\x05IE\0\0\0\x13SFATAL\0C57P01\0\0';
  const closing = createServer(socket => socket.once('data', () => socket.end(acceptedThenEnded)));
  await once(closing.listen(0, '127.0.0.1'), 'listening');
  context.after(() => closing.close());
  const { dialectModule } = sequelize.options;
  const database = new Sequelize(`postgres://ada@127.0.0.1:${closing.address().port}/closing`, {
    dialectModule,
  });

  await assert.rejects(database.authenticate(), ConnectionError);
});

test('when the database goes away in mid-job, calls answer 503, and afterwards events and jobs resume by themselves', async context => {
  const database = await startRelay(context, testServer.config.databaseUrl, POSTGRES_PORT);
  const server = await startProcess(context, { DATABASE_URL: database.url });
  const admin = server.reach((await openCounter()).admin);
  const closed = once((await listenAs(admin)).socket, 'close');
  const invite = email =>
    admin.post('/invites', { email, role: 'cashier' }).then(() => inviteCodeMailedTo(email));
  const runJobAgain = () =>
    eventually(() =>
      queryRow(
        sql`UPDATE pgboss.job SET state = 'created' WHERE name = 'mail-invite' AND state = 'completed' RETURNING id`,
      ),
    );

  await withoutTestServer(async () => {
    await invite('before@example.test');
    await interruptAt('invites', runJobAgain, database.cut);
    await assertRefused(admin.attempt.get('/health'), 503, 'errors.unavailable');
    await assertRefused(admin.attempt.get('/me'), 503, 'errors.unavailable');
    await assertRefused(
      admin.attempt.post('/auth/codes', { email: 'ada@example.test' }),
      503,
      'errors.unavailable',
    );
    await eventually(() =>
      ['job failed', 'event listener still away'].every(entry => server.logged().includes(entry)),
    );
    database.mend();

    assert.equal((await closed)[0], CLOSE_CODES.restart);
    const { next } = await listenAs(admin);
    await admin.patch('/me', { fullName: 'Ada Obi' });
    await next('me.updated');
    await invite('after@example.test');
  });
});

test('with SMTP down, whoever asks for a code is told, other mail goes later, and nothing waits for it', async context => {
  const smtp = await startRelay(context, testServer.mailbox.url);
  const server = await startProcess(context, { SMTP_URL: smtp.url });
  const [counter, customer] = [await openCounter(), await createPerson()];
  const order = await readyOrder(customer, counter, counter.lines);
  const admin = server.reach(counter.admin);
  const askForCode = () =>
    server.reach(createClient()).attempt.post('/auth/codes', { email: 'ada@example.test' });
  smtp.cut();

  await withoutTestServer(async () => {
    await sell(admin, undefined, { orderId: order.id });
    await recall(admin, { productId: counter.product.id, batchNo: 'A1' });
    await admin.post('/invites', { email: 'later@example.test', role: 'cashier' });
    for (let tries = 0; tries < 6; tries += 1) {
      await assertRefused(askForCode(), 503, 'errors.mailDown');
    }

    const failed = sql`state = 'retry' AND name LIKE 'mail-%'`;
    await eventually(
      async () => (await queryRows(sql`SELECT id FROM pgboss.job WHERE ${failed}`)).length === 2,
    );
    smtp.mend();
    await queryRows(sql`UPDATE pgboss.job SET start_after = now() WHERE ${failed}`);

    await inviteCodeMailedTo('later@example.test');
    assert.match((await mailTo(customer.profile.email)).text, /Wrong leaflet/);
    assert.equal((await askForCode()).status, 200);
  });
});
