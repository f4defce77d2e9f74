import { costGapOf } from '@ambervial/domain/stock/planCost';
import { StockBatch, StockMove } from '../../../db/models/index.js';
import { writeMoves } from './queries.js';

const COST_CORRECTION = { reason: 'correction', kind: 'cost' };

/**
 * Books the `{batch, held, gone}` parts of a corrected cost. The part for units that are gone comes in with the
 * rest and leaves at once as a 'recost', so it changes no batch and needs no lock.
 */
export const bookCost = async (staff, parts, { refId, note, at }) => {
  const held = parts
    .filter(part => part.held && !part.held.eq(0))
    .map(part => ({ batchId: part.batch.id, value: part.held.toFixed() }));
  await writeMoves(staff?.id, held, { ...COST_CORRECTION, refId, note, at });

  const passing = parts
    .filter(({ gone }) => gone && !gone.eq(0))
    .flatMap(({ batch: { id: batchId, branchId, productId }, gone }) => {
      const move = {
        batchId,
        branchId,
        productId,
        delta: 0,
        refId,
        note,
        at,
        membershipId: staff?.id,
      };
      return [
        { ...move, ...COST_CORRECTION, value: gone.toFixed() },
        { ...move, reason: 'recost', kind: 'cost', value: gone.neg().toFixed() },
      ];
    });
  await StockMove.bulkCreate(passing);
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
