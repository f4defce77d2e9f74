import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@ambervial/domain/time';
import { ProductImport, StockMove } from '../../../src/db/models/index.js';
import { queryRow, queryRows, sql } from '../../../src/db/query.js';
import { checkStock } from '../../stock/trading/checkStock.js';
import { checkBooks } from '../../support/books.js';
import {
  countsOf,
  csv,
  endOfImport,
  importForm,
  STOCK_HEADER,
  undoCountsOf,
} from '../../support/imports.js';
import { createPharmacy } from '../../support/people.js';
import { createProduct } from '../../support/products.js';
import { eventually, runJob } from '../../support/waiting.js';
import { withServer } from '../../support/withServer.js';
import { connectionsWhere, whileLocked } from '../support/locks.js';
import { startProcess } from './startProcess.js';

// Three parts, with a product that the pharmacy already has in the second.
const ROWS = 1010;
const KNOWN_ROW = 700;

// How long a job may stay with one server, and how often each server looks for those that have.
const TAKEOVER_MS = 2 * MINUTE_MS;

const WAITS_FOR_STOCK = sql`wait_event_type = 'Lock' AND query LIKE '%stock_levels%'`;

const testServer = withServer();

const fileOf = rows =>
  csv(STOCK_HEADER, ...rows.map(n => `S${n},Item ${n},2,no,3,L${n},06/2098,1`));

/** A pharmacy, and a function that has a server of its own `start` some work and kills it as that reaches the known product. */
const openPharmacy = async context => {
  const pharmacy = await createPharmacy();
  const known = await createProduct(pharmacy, {
    sku: `S${KNOWN_ROW}`,
    name: `Item ${KNOWN_ROW}`,
    strength: null,
  });
  // The lock must last until the job reaches it, however slow the machine.
  const itsLevel = sql`
    SELECT set_config('idle_in_transaction_session_timeout', '0', true)
    FROM stock_levels WHERE product_id = ${known.id} FOR UPDATE`;

  // The test's own server is down meanwhile, or it might take the job.
  const killDuring = async (start, beforeRestart) => {
    let run;
    await testServer.restart(async () => {
      const server = await startProcess(context);
      await whileLocked(itsLevel, async () => {
        run = await start(server.reach(pharmacy.admin));
        await eventually(async () => (await connectionsWhere(WAITS_FOR_STOCK)).length > 0);
        await server.stop('SIGKILL');
      });
      beforeRestart?.();
    });
    return ProductImport.findByPk(run.id);
  };
  return { ...pharmacy, known, killDuring };
};

const jobOf = ({ id }) => sql`data->>'importId' = ${id}`;

test('a server killed in the middle of an import, and of its Undo, books each lot once and takes it out once', async context => {
  const { admin, branch, known, killDuring } = await openPharmacy(context);
  const movesWith = reason => StockMove.count({ where: { branchId: branch.id, reason } });
  const file = fileOf(Array.from({ length: ROWS }, (_, n) => n));
  const carryOn = async ({ id }) => {
    // Twice at once, as when the first server was only slow.
    await Promise.all([1, 2].map(() => runJob('import-products', { importId: id })));
    await checkStock(new Map());
    await checkBooks(admin, [branch.id]);
    return admin.get(`/product-imports/${id}`);
  };

  const run = await killDuring(client => client.post('/product-imports', importForm(file)));
  assert.deepEqual([run.status, run.created, await movesWith('receive')], ['running', 500, 500]);
  assert.deepEqual(countsOf(await carryOn(run)), {
    created: ROWS - 1,
    updated: 1,
    lotsAdded: ROWS,
  });
  assert.equal(await movesWith('receive'), ROWS);

  const undo = await killDuring(client => client.post(`/product-imports/${run.id}/undo`));
  assert.deepEqual([undo.status, await movesWith('correction')], ['undoing', 10]);
  assert.deepEqual(undoCountsOf(await carryOn(run)), {
    withdrawn: ROWS - 1,
    restored: 1,
    lotsTakenOut: ROWS,
  });
  assert.equal(await movesWith('correction'), ROWS);
  await checkStock(new Map([[known.id, 0]]));
});

test('a job that a dead server held is taken over by another after two minutes', async context => {
  const { admin, known, killDuring } = await openPharmacy(context);
  const { timers } = context.mock;
  const run = await killDuring(
    client => client.post('/product-imports', importForm(fileOf([KNOWN_ROW]))),
    () => timers.enable({ apis: ['setInterval'] }),
  );
  const readState = async () =>
    (await queryRow(sql`SELECT state FROM pgboss.job WHERE ${jobOf(run)}`)).state;

  assert.equal(await readState(), 'active');

  // The time passes in the queue's records, and on the clock of the server that lives.
  await queryRows(sql`
    UPDATE pgboss.job SET started_on = started_on - ${TAKEOVER_MS} * interval '1 ms' WHERE ${jobOf(run)}`);
  await queryRows(sql`UPDATE pgboss.version SET maintained_on = NULL`);
  timers.tick(TAKEOVER_MS);
  await eventually(async () => (await readState()) !== 'active');
  await queryRows(sql`UPDATE pgboss.job SET start_after = now() WHERE ${jobOf(run)}`);

  assert.deepEqual(countsOf(await endOfImport(admin, run.id)), { updated: 1, lotsAdded: 1 });
  await eventually(async () => (await readState()) === 'completed');
  await checkStock(new Map([[known.id, 3 * known.packSize]]));
});
