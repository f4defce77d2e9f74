import { Conflict, found, Refusal } from '@ambervial/domain/errors';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { unitsByProduct } from '@ambervial/domain/stock/allocate';
import { chooseBatches, findSetAsidePack, freeQtyOf } from '@ambervial/domain/stock/chooseBatches';
import { whyUnsellable } from '@ambervial/domain/stock/whyUnsellable';
import { Branch } from '../../../db/models/index.js';
import { announce } from '../../../facts.js';
import { lockStock } from './lockStock.js';
import { findOrCreateBatches, lockProducts, writeMoves } from './queries.js';

// The only module that changes a batch's quantity. Each function runs in the caller's transaction,
// and `cause` is the moves' `{reason, kind, refId, note, at}`.

// These happen all day and never take what an order holds, so the till does not wait for any handler.
const UNANNOUNCED_REASONS = ['sale', 'return'];

const announceChanges = async (changes, { reason }) => {
  if (UNANNOUNCED_REASONS.includes(reason)) {
    return;
  }
  for (const { branchId, productIds } of changes) {
    await announce('stockChanged', { branch: await Branch.findByPk(branchId), productIds });
  }
};

/** Applies `{batchId, delta, quarantineDelta}` moves to the batches of products that `lockStock` has locked. */
export const moveStock = async (staff, moves, cause) =>
  announceChanges(await writeMoves(staff?.id, moves, cause), cause);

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

const allocateLines = (stock, lines, { scanned = [], held = [] }) => {
  checkHeldLots(stock, held);
  return [...unitsByProduct(lines)].flatMap(([productId, units]) => {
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
};

const productIdsOf = lines => [...unitsByProduct(lines).keys()];

/**
 * Takes `{productId, qty}` lines from the `stock` that `lockStock` gave, and gives the allocations. It takes the
 * cause's `scanned` packs first, then the lots `held` for the order that is leaving, then what expires first.
 */
export const takeLockedStock = async (staff, stock, lines, cause) => {
  const allocations = allocateLines(stock, lines, cause);
  const moves = allocations.map(({ batchId, qty }) => ({ batchId, delta: -qty }));
  await moveStock(staff, moves, cause);
  return allocations;
};

/** Locks and takes in one go. What the cause's `orderId` has reserved may be taken. */
export const takeStock = async (staff, branch, lines, { orderId, ...cause }) => {
  const stock = await lockStock(branch, productIdsOf(lines), { orderId, onHand: true });
  return takeLockedStock(staff, stock, lines, cause);
};

/**
 * Books `{productId, batchNo, expiry, qty, costPrice, supplierId, receivedAt, newBatchId}` lines in, and gives them back
 * with their `batchId`. Units join a batch only at the same lot, expiry and cost, so that valuations stay exact.
 * A line's `missingQty` never arrived, and is written off at once.
 */
export const addStock = async (staff, branch, lines, cause) => {
  await lockProducts(branch.id, productIdsOf(lines));
  const batches = await findOrCreateBatches(branch, lines, cause.at);
  const booked = lines.map((line, position) => ({ ...line, batchId: found(batches[position].id) }));

  const arrivals = booked.map(({ batchId, qty }) => ({ batchId, delta: qty }));
  const losses = booked
    .filter(line => line.missingQty > 0)
    .map(({ batchId, missingQty }) => ({ batchId, delta: -missingQty }));
  const changes = await writeMoves(staff?.id, arrivals, cause);
  if (losses.length > 0) {
    await writeMoves(staff?.id, losses, { ...cause, reason: 'adjust', kind: 'missing' });
  }
  // After the losses, so that nobody is told of units that never came.
  await announceChanges(changes, cause);
  return booked;
};
