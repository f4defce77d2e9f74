import { enterMoves } from '../registerEntries/enterMoves.js';
import { writeMoves } from './queries.js';

/** The one caller of `writeMoves`, so that no move of a controlled product can miss its register. */
export const recordMoves = async (staff, moves, cause) => {
  const written = await writeMoves(staff?.id, moves, cause);
  const isEntered = move => move.controlled && (move.units !== 0 || cause.kind === 'lot');
  await enterMoves(staff, written.filter(isEntered), cause);
  return written;
};
