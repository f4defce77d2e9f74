import {
  difference,
  isNothing,
  leftAfter,
  netOf,
  quantityOf,
  splitUnits,
  sumQuantities,
  unitsOf,
} from './quantity.js';
import { isPicked, weighMove } from './weighMove.js';

// What a count or a move does to the lots that followShelf keeps. A lot's `shelf`, `books` and `quarantine` are quantities.

const plus = (...quantities) => sumQuantities(quantities);

const times = ({ qty, looseQty }, sign) => ({
  qty: qty * sign || 0,
  looseQty: looseQty * sign || 0,
});

export const changeOf = move => quantityOf({ qty: move.delta, looseQty: move.looseDelta });

export const quarantineChangeOf = move =>
  quantityOf({ qty: move.quarantineDelta, looseQty: move.quarantineLooseDelta });

const outsideQuarantine = ({ shelf, quarantine }) => ({
  qty: Math.max(shelf.qty - quarantine.qty, 0),
  looseQty: Math.max(shelf.looseQty - quarantine.looseQty, 0),
});

// A recall quarantines its lot, so until then the lot was on sale.
const wasOnSale = (lot, date) =>
  (!lot.expiry || lot.expiry >= date) && !(lot.recalled && !isNothing(lot.quarantine));

/** As much of `wanted` as `held` can give. Only a sealed pack is a whole one. */
const suppliedBy = (held, wanted, packSize) => {
  const qty = Math.min(wanted.qty, held.qty);
  return { qty, looseQty: Math.min(wanted.looseQty, unitsOf(difference(held, { qty }), packSize)) };
};

/** Takes what it can of `wanted` from the part of a lot's shelf that is `held`, and gives that. */
const takeFrom = (lot, held, wanted) => {
  const taken = suppliedBy(held, wanted, lot.packSize);
  lot.shelf = plus(difference(lot.shelf, held), leftAfter(held, taken, lot.packSize));
  return taken;
};

/** What the lot lacks is made up from the `lenders`, and failing that from its quarantine. */
const takeOut = (lot, lenders, wanted) => {
  let lacking = difference(wanted, takeFrom(lot, outsideQuarantine(lot), wanted));
  for (const lender of lenders) {
    const lent = takeFrom(lender, outsideQuarantine(lender), lacking);
    lender.loans.push({ to: lot, ...lent });
    lacking = difference(lacking, lent);
  }
  takeFrom(lot, lot.shelf, lacking);
};

/** The books opened a pack and nothing left. The shelf did too, unless it had more loose units than they. */
const followOpening = (lot, change) => {
  const opened = plus(lot.shelf, change);
  if (change.qty < 0 && opened.qty >= 0 && lot.shelf.looseQty <= lot.books.looseQty) {
    lot.shelf = opened;
  }
};

const surplusOf = lot => unitsOf(difference(lot.shelf, lot.books), lot.packSize);

export const applyMove = (lot, others, move) => {
  const { packSize } = lot;
  const change = changeOf(move);
  const units = unitsOf(change, packSize);
  const booked = times(netOf(change, packSize), Math.sign(units));
  const lenders = others.filter(other => wasOnSale(other, move.date));
  const inUnits = { ...move, delta: units, unarrivedQty: unitsOf(move.unarrived, packSize) };

  const { choices, likeliest } = weighMove(inUnits, {
    ...lot,
    shortage: Math.max(-surplusOf(lot), 0),
    onShelf: unitsOf(lot.shelf, packSize),
    onSale: unitsOf(suppliedBy(outsideQuarantine(lot), booked, packSize), packSize),
    onSaleInOtherLots: unitsOf(sumQuantities(lenders.map(outsideQuarantine)), packSize),
  });
  const answer = move.answer && unitsOf(move.answer, packSize);
  const answered = choices.includes(answer);
  const allowed = answered ? answer : likeliest;
  const moved = allowed > 0 ? splitUnits(Math.abs(units) - allowed, packSize) : booked;

  lot.quarantine = plus(lot.quarantine, quarantineChangeOf(move));
  if (units > 0) {
    lot.shelf = plus(lot.shelf, moved);
  } else if (units < 0) {
    takeOut(lot, isPicked(inUnits) ? lenders : [], moved);
  } else {
    followOpening(lot, change);
  }
  lot.books = plus(lot.books, change);
  if (allowed > 0) {
    lot.surplus = Math.max(surplusOf(lot), 0);
  }

  if (lot.counted && allowed > 0) {
    lot.expected = splitUnits(
      unitsOf(lot.expected, packSize) + Math.sign(units) * allowed,
      packSize,
    );
  }
  if (lot.counted && choices.length > 1) {
    lot.questions.push({
      move,
      moved: times(booked, Math.sign(units)),
      choices: choices.map(choice => splitUnits(choice, packSize)),
      allowed: splitUnits(allowed, packSize),
      answered,
    });
  }
};

export const applyCount = (lot, others, count) => {
  const books = { qty: count.bookQty, looseQty: count.bookLooseQty };
  const counted = { qty: count.countedQty, looseQty: count.countedLooseQty };

  // With units to spare, the lot never ran out: its earlier count was wrong.
  if (unitsOf(difference(counted, lot.shelf), lot.packSize) > 0) {
    for (const other of others) {
      other.shelf = plus(other.shelf, ...other.loans.filter(loan => loan.to === lot));
      other.loans = other.loans.filter(loan => loan.to !== lot);
    }
  }
  Object.assign(lot, { books, shelf: counted, expected: books, counted, loans: [], questions: [] });
  Object.assign(lot, { surplus: Math.max(surplusOf(lot), 0), wasUnbooked: isNothing(books) });
};
