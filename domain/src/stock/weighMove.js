import { correctsBooks } from './adjustments.js';

/** Whether the books chose the move's lot, so that the packs in hand may have been of another. */
export const isPicked = ({ delta, reason }) =>
  delta < 0 && ['sale', 'transfer', 'return'].includes(reason);

// A delivery's corrected quantity is a slip in the books, like packs that are missing or found.
const isCorrection = ({ reason, kind }) => reason === 'correction' || correctsBooks(kind);

const among = (choices, likeliest) => ({ choices: [...new Set(choices)], likeliest });

const CERTAIN = among([0], 0);

const weighArrival = (move, { surplus, wasUnbooked }) => {
  const qty = move.delta;
  const explained = Math.min(qty, surplus);
  const choices = [qty, explained, 0];

  if (isCorrection(move)) {
    return among(choices, explained);
  }
  if (explained === 0 || move.document?.type === 'refund') {
    return CERTAIN;
  }
  // A stray pack or two is no sign that a whole box was on the shelf.
  return among(choices, wasUnbooked || explained * 2 >= qty ? explained : 0);
};

const weighDeparture = (move, { shortage, onShelf, onSale, onSaleInOtherLots }) => {
  const qty = -move.delta;

  if (isPicked(move)) {
    const lacking = Math.max(qty - onSale, 0);
    const unarrived = Math.min(lacking, move.unarrivedQty);
    // A customer gets every pack, but a box can leave short.
    return move.reason === 'transfer' && onSaleInOtherLots > 0
      ? among([lacking, unarrived, 0], unarrived)
      : CERTAIN;
  }
  const explained = Math.min(qty, shortage);
  const lacking = Math.max(qty - onShelf, 0);
  const isWriteOff = move.kind && !isCorrection(move);
  return isWriteOff
    ? among([explained, lacking], lacking)
    : among([qty, explained, lacking], explained);
};

/**
 * Every figure here is in units, whatever the pack.
 * A move booked after a count may record what had happened before it. Gives the `choices` of how many of its
 * units the count already allows for, most first, and the `likeliest`. With several, the books cannot tell.
 */
export const weighMove = (move, lot) => (move.delta < 0 ? weighDeparture : weighArrival)(move, lot);
