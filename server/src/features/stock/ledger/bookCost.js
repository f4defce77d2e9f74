import { costGapOf } from '@ambervial/domain/stock/planCost';
import { StockBatch, StockMove } from '../../../db/models/index.js';
import { addToMoveValues } from './queries.js';
import { recordMoves } from './recordMoves.js';

/** Two moves that bring a value into a batch for one reason, and take it out again for another. */
const passThrough = (staff, batch, value, { comesAs, leavesAs, ...cause }) => {
  const { id: batchId, branchId, productId } = batch;
  const move = {
    ...cause,
    batchId,
    branchId,
    productId,
    delta: 0,
    kind: 'cost',
    membershipId: staff?.id,
  };
  return [
    { ...move, reason: comesAs, value: value.toFixed() },
    { ...move, reason: leavesAs, value: value.neg().toFixed() },
  ];
};

const recordPassing = async moves => addToMoveValues(await StockMove.bulkCreate(moves));

/**
 * Books the `{batch, held, gone}` parts of a corrected cost. The part for units that are gone comes in with the
 * rest and leaves at once as a 'recost', so it changes no batch and needs no lock.
 */
export const bookCost = async (staff, parts, { refId, note, at }) => {
  const held = parts
    .filter(part => part.held && !part.held.eq(0))
    .map(part => ({ batchId: part.batch.id, value: part.held.toFixed() }));
  await recordMoves(staff, held, { reason: 'correction', kind: 'cost', refId, note, at });

  const passing = parts
    .filter(({ gone }) => gone && !gone.eq(0))
    .flatMap(({ batch, gone }) =>
      passThrough(staff, batch, gone, {
        comesAs: 'correction',
        leavesAs: 'recost',
        refId,
        note,
        at,
      }),
    );
  await recordPassing(passing);
};

/** A corrected cost of goods that went back is their supplier's affair, so its `value` is taken out of the 'recost'. */
export const bookReturnedCost = async (staff, batch, value, cause) => {
  if (!value.eq(0)) {
    await recordPassing(
      passThrough(staff, batch, value, {
        ...cause,
        comesAs: 'recost',
        leavesAs: 'supplier_return',
      }),
    );
  }
};

/**
 * Units that were away while their cost was corrected come in at the old one.
 * This moves their part of the correction back into stock, from the batch that they had left.
 */
export const settleCosts = async (staff, moves, written, cause) => {
  for (const { batchId } of written.filter(move => move.mayHaveOldCost)) {
    const { leftBatchId = batchId } = moves.find(move => move.batchId === batchId);
    const batch = await StockBatch.findByPk(batchId, { raw: true });
    const gap = costGapOf(batch);
    const parts = [
      { batch, held: gap },
      { batch: await StockBatch.findByPk(leftBatchId), gone: gap.neg() },
    ];
    await bookCost(staff, parts, cause);
  }
};
