import { Conflict, found, Refusal } from '@ambervial/domain/errors';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { unitsByProduct } from '@ambervial/domain/stock/allocate';
import { chooseBatches, findSetAsidePack, freeQtyOf } from '@ambervial/domain/stock/chooseBatches';
import { whyUnsellable } from '@ambervial/domain/stock/whyUnsellable';
import { prepared, queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { announceStock } from '../../care/backInStock/announceStock.js';
import { addDailyChanges } from './dailyChanges.js';
import { lockStock } from './lockStock.js';

// The only module that changes a batch's quantity. Each function runs in the caller's transaction,
// and `cause` is the moves' `{reason, kind, refId, note, at}`.

const writesFor = (staff, moves, { reason, kind, refId, note, at }) => sql`
  moves AS (
    SELECT batch_id, coalesce(sum(delta), 0) AS delta, coalesce(sum(quarantine_delta), 0) AS quarantine_delta
    FROM ${rowsAsTable('given', moves, { batchId: 'uuid', delta: 'int', quarantineDelta: 'int' })} GROUP BY batch_id
  ), moved AS (
    UPDATE stock_batches b SET qty = b.qty + m.delta, quarantined_qty = b.quarantined_qty + m.quarantine_delta
    FROM moves m WHERE b.id = m.batch_id
    RETURNING b.id, b.branch_id, b.product_id, b.cost_price, m.delta, m.quarantine_delta,
      coalesce(${at}::timestamptz, clock_timestamp()) AS at
  ), levels AS (
    UPDATE stock_levels l SET open_qty = open_qty + opened, use_ceiling = use_ceiling + used / use_days
    FROM (
      SELECT branch_id, product_id, sum(delta - quarantine_delta) AS opened,
        sum(CASE WHEN delta > 0 THEN 'Infinity' ELSE -delta::float8 END) AS used
      FROM moved GROUP BY 1, 2
    ) change WHERE (l.branch_id, l.product_id) = (change.branch_id, change.product_id)
  ), changes_by_day AS (${addDailyChanges(sql`TABLE moved`)}),
  logged AS (
    INSERT INTO stock_moves (batch_id, branch_id, product_id, delta, quarantine_delta, reason, kind, ref_id, note, membership_id, at)
    SELECT id, branch_id, product_id, delta, quarantine_delta, ${reason}, ${kind}, ${refId}::uuid, ${note}, ${staff?.id}::uuid, at FROM moved
  )`;

const write = async writes => {
  await queryRows(prepared(sql`WITH ${writes} SELECT`));
};

/** Applies `{batchId, delta, quarantineDelta}` moves to the batches of products that `lockStock` has locked. */
export const moveStock = (staff, moves, cause) => write(writesFor(staff, moves, cause));

const checkHeldLots = (stock, held) => {
  const batches = [...stock.values()].flatMap(shelf => shelf.batches);
  const isThere = lot =>
    batches.some(batch => batch.id === lot.batchId && freeQtyOf(batch) >= lot.qty);
  if (!held.every(isThere)) {
    throw new Conflict('orders.refusal.repackFirst');
  }
};

const checkSupply = ({ product, batches, sellable }, line) => {
  const name = productLabel(found(product));
  if (line.qty > sellable) {
    throw new Refusal(
      'stock.short',
      { name, sellable, context: whyUnsellable(batches) },
      { details: { productId: product.id, sellable } },
    );
  }
  const pack = findSetAsidePack(batches, line);
  if (pack) {
    throw new Refusal(
      pack.code,
      { name, batchNo: pack.batchNo },
      { details: { productId: product.id } },
    );
  }
};

/**
 * Plans to take `{productId, qty}` lines from locked `stock`: the `scanned` packs, then the lots `held` for the
 * order that is leaving, then what expires first. Gives the `allocations`, and `writes`: WITH items that the caller must run.
 */
export const planTaking = (staff, stock, lines, { scanned = [], held = [], ...cause }) => {
  checkHeldLots(stock, held);
  const allocations = [...unitsByProduct(lines)].flatMap(([productId, units]) => {
    const shelf = stock.get(productId);
    const line = {
      qty: units,
      held,
      scanned: scanned.filter(pack => pack.productId === productId),
    };
    checkSupply(shelf, line);
    return chooseBatches(shelf.batches, line).map(({ batch, qty }) => {
      const { id: batchId, batchNo, expiry, costPrice, supplierId } = batch;
      return { productId, batchId, batchNo, expiry, costPrice, supplierId, qty };
    });
  });
  const moves = allocations.map(({ batchId, qty }) => ({ batchId, delta: -qty }));
  return { allocations, writes: writesFor(staff, moves, cause) };
};

/** Locks, plans and writes in one go, and gives the allocations. */
export const takeStock = async (staff, branch, lines, cause) => {
  const stock = await lockStock(branch, [...unitsByProduct(lines).keys()], {
    ...cause,
    onHand: true,
  });
  const { allocations, writes } = planTaking(staff, stock, lines, cause);
  await write(writes);
  return allocations;
};

const ARRIVAL_TYPES = {
  position: 'int',
  newBatchId: 'uuid',
  productId: 'uuid',
  batchNo: 'text',
  expiry: 'date',
  costPrice: 'numeric(16,4)',
  supplierId: 'uuid',
  receivedAt: 'timestamptz',
};

/**
 * Books `{productId, batchNo, expiry, qty, costPrice, supplierId, receivedAt, newBatchId}` lines in, and gives them back
 * with their `batchId`. Units join a batch only at the same lot, expiry and cost, so that valuations stay exact.
 * A line's `missingQty` never arrived, and is written off at once.
 */
export const addStock = async (staff, branch, lines, cause) => {
  const arrivals = rowsAsTable(
    'arrival',
    lines.map((line, position) => ({ ...line, position })),
    ARRIVAL_TYPES,
  );
  const productIds = [...unitsByProduct(lines).keys()];

  await lockStock(branch, productIds);
  await queryRows(sql`
    INSERT INTO stock_batches (id, tenant_id, branch_id, product_id, batch_no, expiry, cost_price, supplier_id, received_at)
    SELECT coalesce(new_batch_id, gen_random_uuid()), p.tenant_id, ${branch.id}, p.id, batch_no, expiry, arrival.cost_price,
      arrival.supplier_id, coalesce(arrival.received_at, ${cause.at}::timestamptz, now())
    FROM ${arrivals} JOIN products p ON p.id = arrival.product_id AND p.tenant_id = ${branch.tenantId}
    ORDER BY p.id, expiry, batch_no
    ON CONFLICT (branch_id, product_id, expiry, batch_no, cost_price) DO NOTHING`);
  const batches = await queryRows(sql`
    SELECT b.id FROM ${arrivals}
    LEFT JOIN (SELECT * FROM stock_batches WHERE branch_id = ${branch.id}) b USING (product_id, expiry, batch_no, cost_price)
    ORDER BY arrival.position`);

  const booked = lines.map((line, position) => ({ ...line, batchId: found(batches[position].id) }));
  await moveStock(
    staff,
    booked.map(({ batchId, qty }) => ({ batchId, delta: qty })),
    cause,
  );
  const losses = booked
    .filter(line => line.missingQty > 0)
    .map(({ batchId, missingQty }) => ({ batchId, delta: -missingQty }));
  if (losses.length > 0) {
    await moveStock(staff, losses, { ...cause, reason: 'adjust', kind: 'missing' });
  }
  await announceStock(branch, productIds);
  return booked;
};
