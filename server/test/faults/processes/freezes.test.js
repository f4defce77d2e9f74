import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { CLOSE_CODES } from '@ambervial/domain/socketProtocol';
import { sql } from '../../../src/db/query.js';
import { assertRefused } from '../../support/client.js';
import { attemptSale, openCounter, saleOf, sell } from '../../support/sales.js';
import { listenAs } from '../../support/sockets.js';
import { eventually } from '../../support/waiting.js';
import { withServer } from '../../support/withServer.js';
import { connectionsWhere, stockLocksOf, whileLocked } from '../support/locks.js';
import { startRelay } from '../support/relay.js';
import { startProcess } from './startProcess.js';

const POSTGRES_PORT = 5432;
const TILLS = 6;
const WELL_WITHIN_A_MINUTE_MS = 40000;

const testServer = withServer();

// Both mostly wait.
describe('a freeze', { concurrency: true }, () => {
  test('of one server in mid-sale holds up its branch for seconds, and no other pharmacy', async context => {
    const server = await startProcess(context, { PGAPPNAME: 'frozen' });
    const [counter, other] = [await openCounter(), await openCounter()];
    const sales = Array.from({ length: TILLS }, () => saleOf(counter.lines));
    const ofFrozen = condition =>
      connectionsWhere(sql`application_name = 'frozen' AND ${condition}`);
    const retry = sale =>
      eventually(
        async () => (await counter.cashier.attempt.post('/sales', sale)).status === 201,
        WELL_WITHIN_A_MINUTE_MS,
      );

    const firstTries = await whileLocked(stockLocksOf(counter), async () => {
      const sent = sales.map(sale => server.reach(counter.cashier).attempt.post('/sales', sale));
      await eventually(async () => (await ofFrozen(sql`wait_event_type = 'Lock'`)).length > 1);
      server.child.kill('SIGSTOP');
      return sent;
    });
    const retries = Promise.all(sales.map(retry));
    await sell(other.cashier, other.lines);
    await retries;

    // PostgreSQL would keep every event for as long as that listener stayed.
    await eventually(
      async () => (await ofFrozen(sql`(query = 'SELECT 1' OR query LIKE '%LISTEN%')`)).length === 0,
    );
    server.child.kill('SIGCONT');
    for (const { status } of await Promise.all(firstTries)) {
      assert.ok([201, 503].includes(status), `a first try answered ${status}`);
    }
    assert.equal((await server.reach(counter.cashier).get('/sales')).items.length, TILLS);
  });

  test('of PostgreSQL makes /health and every call answer 503, and the server recovers by itself', async context => {
    const database = await startRelay(context, testServer.config.databaseUrl, POSTGRES_PORT);
    const server = await startProcess(context, { DATABASE_URL: database.url });
    const counter = await openCounter();
    const cashier = server.reach(counter.cashier);
    const closed = once((await listenAs(cashier)).socket, 'close');

    database.freeze();
    await Promise.all(
      [cashier.attempt.get('/health'), attemptSale(cashier, counter.lines)].map(attempt =>
        assertRefused(attempt, 503),
      ),
    );
    await eventually(() => server.logged().includes('event listener interrupted'));
    database.mend();

    assert.equal((await closed)[0], CLOSE_CODES.restart);
    await cashier.get('/health');
    assert.equal((await sell(cashier, counter.lines)).receiptNo, 1);
  });
});
