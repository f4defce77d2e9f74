import { allocate } from './allocate.js';
import { isSameLot } from './isSameLot.js';
import { lotKey } from './planCounts.js';
import { isPicked, weighMove } from './weighMove.js';

const total = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

/** The lots, earliest expiry first, as the books had them before `moves`. One not counted is taken to be right. */
const lotsBefore = ({ batches, counts, moves }) =>
  new Map(
    [...new Set([...batches, ...counts].map(lotKey))].sort().map(key => {
      const [own, moved] = [batches, moves].map(rows => rows.filter(row => lotKey(row) === key));
      const { batchNo, expiry, recalled } = own[0] ?? counts.find(count => lotKey(count) === key);
      const inBooks = total(own, 'qty') - total(moved, 'delta');
      return [
        key,
        {
          batchNo,
          expiry,
          recalled,
          inBooks,
          onShelf: inBooks,
          inQuarantine: total(own, 'quarantinedQty') - total(moved, 'quarantineDelta'),
          expectedQty: null,
          countedQty: null,
          // The packs counted that no booking has explained, even if they have been sold since.
          surplus: 0,
          // The packs that it gave in place of another lot's, each `{to, qty}`.
          loans: [],
          questions: [],
        },
      ];
    }),
  );

/** A lot that was counted before it was booked may have been given another expiry. Its count moves to the booked one. */
const countsOnBookedLots = ({ batches, counts, moves }) =>
  counts.flatMap(count => {
    const isBooked = batches.some(batch => lotKey(batch) === lotKey(count));
    const arrival = moves.find(
      move => move.id > count.afterMoveId && move.delta > 0 && isSameLot(move, count),
    );
    const wasEmpty =
      arrival && lotsBefore({ batches, counts, moves }).get(lotKey(arrival)).inBooks === 0;
    return !isBooked && wasEmpty
      ? [
          { ...count, countedQty: 0 },
          { ...count, expiry: arrival.expiry },
        ]
      : count;
  });

/** Adds up what one document did to a lot between two counts: a box less what it lacked, a transfer and its cancelling. */
const netMoves = ({ counts, moves }) => {
  const net = new Map();
  for (const move of moves) {
    const countsBefore = counts.filter(
      count => lotKey(count) === lotKey(move) && count.afterMoveId < move.id,
    );
    const document = (move.delta !== 0 && move.refId) || move.id;
    const key = [lotKey(move), countsBefore.length, document].join();
    const sum = net.get(key) ?? { ...move, delta: 0, quarantineDelta: 0 };
    sum.delta += move.delta;
    sum.quarantineDelta += move.quarantineDelta;
    net.set(key, sum);
  }
  return [...net.values()];
};

const outsideQuarantine = lot => Math.max(lot.onShelf - lot.inQuarantine, 0);

// A recall quarantines its lot, so until then the lot was on sale.
const wasOnSale = (lot, date) => lot.expiry >= date && !(lot.recalled && lot.inQuarantine > 0);

const applyCount = (lot, others, { bookQty, countedQty }) => {
  // With packs to spare, the lot never ran out: its earlier count was wrong.
  if (countedQty > lot.onShelf) {
    for (const other of others) {
      const repaid = other.loans.filter(loan => loan.to === lot);
      other.onShelf += total(repaid, 'qty');
      other.loans = other.loans.filter(loan => loan.to !== lot);
    }
  }
  Object.assign(lot, {
    inBooks: bookQty,
    onShelf: countedQty,
    surplus: Math.max(countedQty - bookQty, 0),
    wasUnbooked: bookQty === 0,
    expectedQty: bookQty,
    countedQty,
    loans: [],
    questions: [],
  });
};

/** Makes up `qty` packs that a lot lacks from the next ones to expire. */
const borrow = (lot, lenders, qty) => {
  for (const { batch, qty: lent } of allocate(lenders, qty)) {
    batch.lot.onShelf -= lent;
    batch.lot.loans.push({ to: lot, qty: lent });
    lot.onShelf += lent;
  }
};

const applyMove = (lot, others, move) => {
  const lenders = others
    .filter(other => wasOnSale(other, move.date))
    .map(other => ({ lot: other, usableQty: outsideQuarantine(other) }));
  const { choices, likeliest } = weighMove(move, {
    ...lot,
    shortage: Math.max(lot.inBooks - lot.onShelf, 0),
    onSale: outsideQuarantine(lot),
    onSaleInOtherLots: total(lenders, 'usableQty'),
  });
  const answered = choices.includes(move.answer);
  const allowedQty = answered ? move.answer : likeliest;
  const onPaper = Math.sign(move.delta) * allowedQty;
  const inPacks = move.delta - onPaper;

  if (isPicked(move)) {
    borrow(lot, lenders, Math.max(-inPacks - outsideQuarantine(lot), 0));
  }
  lot.onShelf = Math.max(lot.onShelf + inPacks, 0);
  lot.inBooks += move.delta;
  lot.inQuarantine += move.quarantineDelta;
  if (allowedQty > 0) {
    lot.surplus = Math.max(lot.onShelf - lot.inBooks, 0);
  }
  if (lot.countedQty !== null) {
    lot.expectedQty += onPaper;
    if (choices.length > 1) {
      lot.questions.push({ move, choices, allowedQty, answered });
    }
  }
};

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
    .filter(lot => lot.countedQty !== null || lot.onShelf !== lot.inBooks)
    .map(({ batchNo, expiry, expectedQty, countedQty, questions, onShelf, inBooks }) => ({
      batchNo,
      expiry,
      expectedQty,
      countedQty,
      changeQty: onShelf - inBooks,
      shelfQty: onShelf,
      questions,
    }));
};
