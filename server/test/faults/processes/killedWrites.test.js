import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Branch } from '../../../src/db/models/index.js';
import { join, queryRow, raw, sql } from '../../../src/db/query.js';
import { loadFromFeatures } from '../../../src/features/loadFromFeatures.js';
import { loadCases } from '../../access/loadCases.js';
import { checkStock } from '../../stock/trading/checkStock.js';
import { checkBooks } from '../../support/books.js';
import { eventually } from '../../support/waiting.js';
import { withServer } from '../../support/withServer.js';
import { connectionsWhere } from '../support/locks.js';
import { startRelay } from '../support/relay.js';
import { sendParts, workingRequest } from '../support/workingRequest.js';
import { startProcess } from './startProcess.js';

const POSTGRES_PORT = 5432;

// The statement, and PostgreSQL's answer to it.
const BEFORE_COMMIT = 'COMMIT;\0';
const AFTER_COMMIT = 'COMMIT\0';

// Each group is in mid-write all at once, so it must fit the pool.
const GROUPS = {
  'dispensing, buying and the register': [
    'POST /dispensings',
    'POST /sales/:id/refunds',
    'POST /deliveries',
    'POST /deliveries/:id/corrections',
    'POST /purchase-orders/:id/receipts',
    'POST /supplier-returns',
    'POST /controlled-register/checks',
    'POST /controlled-register/destructions',
    'POST /controlled-register/:id/corrections',
    'POST /patients/:id/merges',
    'POST /patient-imports',
    'POST /measurement-imports',
  ],
  'payments, claims and shifts': [
    'POST /supplier-payments',
    'POST /supplier-payments/:id/cancel',
    'POST /patient-payments',
    'POST /patient-write-offs',
    'POST /patient-paybacks',
    'POST /insurer-payments',
    'POST /claims',
    'POST /claims/:id/answers',
    'POST /shifts',
    'POST /shifts/:id/counts',
    'POST /cash-moves',
    'POST /day-closes',
  ],
  'bags, deliveries to the door and a change of insurer': [
    'POST /orders/:id/unpack',
    'PUT /orders/:id/door-payments',
    'POST /orders/:id/deliver',
    'POST /orders/:id/fail-delivery',
    'POST /orders/:id/pay-back',
    'POST /sales/:id/insurer-moves',
  ],
};

const TABLES =
  `stock_batches stock_moves reservations register_entries orders refunds deliveries delivery_corrections
  supplier_returns balance_entries party_payments claims claim_lines shifts cash_moves day_closes patients
  measurements held_lots door_payments`.match(/\w+/g);

const [routes, cases] = await Promise.all([loadFromFeatures('routes.js'), loadCases()]);
const testServer = withServer();

const fingerprintOf = table =>
  sql`(SELECT md5(string_agg(t::text, '' ORDER BY t::text)) FROM ${raw(table)} t) AS ${raw(table)}`;

const readTables = () => queryRow(sql`SELECT ${join(TABLES.map(fingerprintOf))}`);

const stage = async call => {
  const route = routes.find(one => one.call === call);
  const request = await workingRequest(route, cases[call], cases[call].allow.at(-1));
  return {
    ...request,
    call,
    body: { ...(route.creates && { id: randomUUID() }), ...request.body },
  };
};

/** Starts a server, and gives a function that kills it once each of some requests has reached `moment`. */
const serverToKill = async (context, moment) => {
  const database = await startRelay(context, testServer.config.databaseUrl, POSTGRES_PORT);
  const server = await startProcess(context, { DATABASE_URL: database.url, PGAPPNAME: 'killed' });
  return async requests => {
    const stalled = database.stallAt(moment);
    const tries = Promise.allSettled(
      requests.map(request => sendParts({ ...request, url: server.url, headers: server.headers })),
    );
    await eventually(() => stalled.size >= requests.length);
    // One of those may be a job's, while a request is still on its way.
    if (moment === AFTER_COMMIT) {
      const unfinished = sql`application_name = 'killed' AND xact_start IS NOT NULL`;
      await eventually(async () => (await connectionsWhere(unfinished)).length === 0);
    }
    await server.stop('SIGKILL');
    await tries;
  };
};

for (const [name, calls] of Object.entries(GROUPS)) {
  test(`a kill around the commit of ${name} saves each whole or not at all, and a retry repeats none`, async context => {
    const [killBefore, killAfter] = await Promise.all(
      [BEFORE_COMMIT, AFTER_COMMIT].map(moment => serverToKill(context, moment)),
    );
    const requests = await Promise.all(calls.map(stage));
    const untouched = await readTables();

    await killBefore(requests);
    assert.deepEqual(await readTables(), untouched);

    await killAfter(requests);
    const saved = await readTables();
    assert.notDeepEqual(saved, untouched);

    for (const request of requests) {
      const { status, text } = await sendParts(request);
      assert.ok(status < 300 || status === 409, `${request.call} answered ${status} ${text}`);
    }
    assert.deepEqual(await readTables(), saved);

    await checkStock(new Map());
    for (const { pharmacy } of requests) {
      const branches = await Branch.findAll({ where: { tenantId: pharmacy.tenant.id } });
      await checkBooks(
        pharmacy.admin,
        branches.map(({ id }) => id),
      );
    }
  });
}
