import { Conflict, found } from '@ambervial/domain/errors';
import { drawLines } from './drawLines.js';
import { unitsInReview } from './unitsInReview.js';

/** Refuses the repeats of an order that is being sent, unless the customer's own locked record has them left. */
export const checkRepeats = async (patient, order, lines) => {
  const repeats = lines.filter(line => line.prescriptionItemId);
  if (repeats.length === 0) {
    return;
  }
  const draws = await drawLines(found(patient), order, repeats);
  const ordered = await unitsInReview(draws.map(({ item }) => item.id));
  const excess = draws.find(
    ({ item, units }) => units + (ordered.get(item.id) ?? 0) > item.unitsLeft,
  );
  if (excess) {
    throw new Conflict('repeats.refusal.alreadyOrdered', { name: excess.item.name });
  }
};
