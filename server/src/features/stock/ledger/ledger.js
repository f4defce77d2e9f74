import { COST_PLACES } from '@ambervial/domain/money';
import { removalOf } from '@ambervial/domain/stock/adjustments';
import Big from 'big.js';
import { Branch } from '../../../db/models/index.js';
import { announce } from '../../../facts.js';
import { allocateLines } from './allocateLines.js';
import { batchIdsFor } from './batchIdsFor.js';
import { settleCosts } from './bookCost.js';
import { lockStock } from './lockStock.js';
import { lockProducts } from './queries.js';
import { recordMoves } from './recordMoves.js';

// Only this folder changes a batch. Each function runs in the caller's transaction,
// and `cause` is the moves' `{reason, kind, refId, note, at}`. For a controlled product's register it also has
// what only the caller knows: `supplierId`, `otherBranchId`, `saleId`, a sale's `handover`, or the `entry`'s own fields.

// These happen all day and never take what an order holds, so the till does not wait for any handler.
const UNANNOUNCED_REASONS = ['sale', 'return'];

const productIdsOf = rows => [...new Set(rows.map(row => row.productId))];

/** Announces a change to the stock of `{branchId, productId}` rows. */
export const announceChanges = async (rows, { reason } = {}) => {
  if (UNANNOUNCED_REASONS.includes(reason)) {
    return;
  }
  for (const branchId of new Set(rows.map(row => row.branchId))) {
    const changed = rows.filter(row => row.branchId === branchId);
    const branch = await Branch.findByPk(branchId);
    await announce('stockChanged', { branch, productIds: productIdsOf(changed) });
  }
};

const applyMoves = async (staff, moves, cause) => {
  const written = await recordMoves(staff, moves, cause);
  await settleCosts(staff, moves, written, cause);
  return written;
};

/**
 * Applies `{batchId, delta, looseDelta, quarantineDelta, quarantineLooseDelta, value}` moves to the batches of products
 * that `lockStock` has locked, and gives each batch's `{batchId, value}`. Without a `value`, what leaves takes its
 * share of the batch's, and what comes in is worth its cost.
 */
export const moveStock = async (staff, moves, cause) => {
  const written = await applyMoves(staff, moves, cause);
  await announceChanges(written, cause);
  return written;
};

/**
 * Takes `{productId, qty, looseQty}` lines from the `stock` that `lockStock` gave, and gives the allocations with their `value`.
 * It takes the cause's `scanned` packs first, then the lots `held` for the order that is leaving, then what expires first.
 */
export const takeLockedStock = async (staff, stock, lines, cause) => {
  const picks = allocateLines(stock, lines, cause);
  const moves = await moveStock(
    staff,
    picks.map(pick => removalOf(pick.batch, pick)),
    cause,
  );

  return picks.map(({ batch, ...quantity }) => {
    const { id: batchId, productId, batchNo, expiry, costPrice, supplierId, packSize } = batch;
    const value = Big(moves.find(move => move.batchId === batchId).value)
      .abs()
      .toFixed(COST_PLACES);
    return {
      productId,
      batchId,
      batchNo,
      expiry,
      costPrice,
      supplierId,
      packSize,
      ...quantity,
      value,
    };
  });
};

/** Locks and takes in one go. What the cause's `orderId` has reserved may be taken. */
export const takeStock = async (staff, branch, lines, { orderId, ...cause }) => {
  const stock = await lockStock(branch, productIdsOf(lines), { orderId, onHand: true });
  return takeLockedStock(staff, stock, lines, cause);
};

/**
 * Books `{productId, qty, looseQty, value}` lines in, and gives them back with the `batchId` that they joined.
 * A line names the `batchId` that its goods belong to, at any branch, or else describes new ones with
 * `{batchNo, expiry, costPrice, supplierId, receivedAt, newBatchId, fromDelivery}`.
 * Its `missingQty` and `missingLooseQty` never arrived, and are written off at once.
 */
export const addStock = async (staff, branch, lines, cause) => {
  await lockProducts(branch.id, productIdsOf(lines));
  const batchIds = await batchIdsFor(branch, lines, cause.at);
  const booked = lines.map((line, position) => ({ ...line, batchId: batchIds[position] }));

  const arrivals = booked.map(({ batchId, qty, looseQty, value }, position) => ({
    batchId,
    leftBatchId: lines[position].batchId,
    delta: qty,
    looseDelta: looseQty,
    value,
  }));
  const losses = booked
    .map(({ batchId, missingQty = 0, missingLooseQty = 0 }) => ({
      batchId,
      delta: -missingQty,
      looseDelta: -missingLooseQty,
    }))
    .filter(({ delta, looseDelta }) => delta < 0 || looseDelta < 0);
  const written = await applyMoves(staff, arrivals, cause);
  if (losses.length > 0) {
    await recordMoves(staff, losses, { ...cause, reason: 'adjust', kind: 'missing' });
  }
  // After the losses, so that nobody is told of units that never came.
  await announceChanges(written, cause);
  return booked;
};
