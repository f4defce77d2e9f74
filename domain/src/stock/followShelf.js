import { quarantinedOf } from './batchParts.js';
import { isSameLot } from './isSameLot.js';
import { lotKey } from './planCounts.js';
import { difference, isNothing, sumQuantities, unitsOf } from './quantity.js';
import { applyCount, applyMove, changeOf, quarantineChangeOf } from './shelfMoves.js';

/** The lots, earliest expiry first, as the books had them before `moves`. One not counted is taken to be right. */
const lotsBefore = ({ batches, counts, moves, packSize }) =>
  new Map(
    [...new Set([...batches, ...counts].map(lotKey))].sort().map(key => {
      const [own, moved] = [batches, moves].map(rows => rows.filter(row => lotKey(row) === key));
      const { batchNo, expiry, recalled } = own[0] ?? counts.find(count => lotKey(count) === key);
      const books = difference(sumQuantities(own), sumQuantities(moved.map(changeOf)));
      return [
        key,
        {
          batchNo,
          expiry,
          recalled,
          packSize,
          books,
          shelf: books,
          quarantine: difference(
            sumQuantities(own.map(quarantinedOf)),
            sumQuantities(moved.map(quarantineChangeOf)),
          ),
          expected: null,
          counted: null,
          // The units counted that no booking has explained, even if they have been sold since.
          surplus: 0,
          // What it gave in place of another lot, each `{to, qty, looseQty}`.
          loans: [],
          questions: [],
        },
      ];
    }),
  );

/** A lot that was counted before it was booked may have been given another expiry. Its count moves to the booked one. */
const countsOnBookedLots = history =>
  history.counts.flatMap(count => {
    const { batches, moves, packSize } = history;
    const isBooked = batches.some(batch => lotKey(batch) === lotKey(count));
    const arrival = moves.find(
      move =>
        move.id > count.afterMoveId &&
        unitsOf(changeOf(move), packSize) > 0 &&
        isSameLot(move, count),
    );
    const wasEmpty = arrival && isNothing(lotsBefore(history).get(lotKey(arrival)).books);
    return !isBooked && wasEmpty
      ? [
          { ...count, countedQty: 0, countedLooseQty: 0 },
          { ...count, expiry: arrival.expiry },
        ]
      : count;
  });

const DELTAS = ['delta', 'looseDelta', 'quarantineDelta', 'quarantineLooseDelta'];

/** Adds up what one document did to a lot between two counts: a box less what it lacked, a transfer and its cancelling. */
const netMoves = ({ counts, moves }) => {
  const net = new Map();
  for (const move of moves) {
    const countsBefore = counts.filter(
      count => lotKey(count) === lotKey(move) && count.afterMoveId < move.id,
    );
    const document = (!isNothing(changeOf(move)) && move.refId) || move.id;
    const key = [lotKey(move), countsBefore.length, document].join();
    const sum = net.get(key);
    if (sum) {
      DELTAS.forEach(field => (sum[field] += move[field]));
    } else {
      net.set(key, { ...move });
    }
  }
  return [...net.values()];
};

const describeLot = ({ batchNo, expiry, expected, counted, shelf, books, questions }) => ({
  batchNo,
  expiry,
  expectedQty: expected && expected.qty,
  expectedLooseQty: expected && expected.looseQty,
  countedQty: counted && counted.qty,
  countedLooseQty: counted && counted.looseQty,
  changeQty: shelf.qty - books.qty,
  changeLooseQty: shelf.looseQty - books.looseQty,
  shelfQty: shelf.qty,
  shelfLooseQty: shelf.looseQty,
  questions,
});

/**
 * Follows one product's shelf from its `counts` through the `moves` booked since, both oldest first, to its `batches`
 * of today. Gives each lot that was counted or must change: the `changeQty` that brings its books to the `shelfQty`,
 * and the `questions` that the books cannot settle. Until a move has an `answer`, the likeliest stands.
 */
export const followShelf = recorded => {
  const history = { ...recorded, counts: countsOnBookedLots(recorded) };
  const lots = lotsBefore(history);
  const steps = [
    ...netMoves(history).map(move => ({ place: move.id, apply: applyMove, event: move })),
    ...history.counts.map(count => ({
      place: count.afterMoveId + 0.5,
      apply: applyCount,
      event: count,
    })),
  ].sort((one, other) => one.place - other.place);

  for (const { apply, event } of steps) {
    const lot = lots.get(lotKey(event));
    const others = [...lots.values()].filter(other => other !== lot);
    apply(lot, others, event);
  }
  return [...lots.values()]
    .filter(lot => lot.counted || !isNothing(difference(lot.shelf, lot.books)))
    .map(describeLot);
};
