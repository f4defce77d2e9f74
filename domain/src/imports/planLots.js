import Big from 'big.js';
import { Refusal } from '../errors.js';
import { isSameLot } from '../stock/isSameLot.js';
import { isNothing } from '../stock/quantity.js';
import { lotNote } from './lotNote.js';
import { isSameBatch, mayBeSameBatch } from './productKeys.js';

const total = (rows, field) => rows.reduce((sum, row) => sum + (row[field] ?? 0), 0);

const isAmong = (others, lot) => others.some(other => isSameBatch(lot, other));

const lacksCostOf = (others, { costPrice }) =>
  !others.some(other => Big(other.costPrice).eq(costPrice));

const keepsQuantityNote = batches => {
  const [qty, looseQty] = ['qty', 'looseQty'].map(field => total(batches, field));
  const { batchNo } = batches[0];
  return looseQty > 0
    ? lotNote('keepsLoose', { batchNo, qty, looseQty })
    : lotNote('keepsQuantity', { batchNo, qty });
};

/** Compares the file's rows of one lot, one for each cost, with that lot's batches. */
const compareLot = (given, batches) => {
  const { batchNo } = batches[0];
  const onShelf = batches.filter(batch => !isNothing(batch));
  const stale = onShelf.filter(batch => lacksCostOf(given, batch));
  const [fresh, another] = given.filter(lot => lacksCostOf(onShelf, lot));

  const quantityDiffers = ![
    ['qty', 'looseQty'],
    ['receivedQty', 'receivedLooseQty'],
  ].some(
    ([packs, loose]) =>
      total(batches, packs) === total(given, 'qty') &&
      total(batches, loose) === total(given, 'looseQty'),
  );
  const costDiffers = stale.length > 0 && !given.some(lot => lot.hasMadeUpCost);
  // A delivery's cost is its invoice's, which no file overrules.
  const isCorrection =
    costDiffers &&
    fresh &&
    !another &&
    stale.every(batch => batch.isImported && batch.quarantinedQty === 0);

  return {
    newCosts: isCorrection ? stale.map(batch => ({ batch, costPrice: fresh.costPrice })) : [],
    notes: [
      quantityDiffers && keepsQuantityNote(batches),
      costDiffers && !isCorrection && lotNote('keepsCost', { batchNo }),
    ].filter(Boolean),
  };
};

/**
 * What a product's `lots` in a file do to its `batches`: those that the branch never had are `arriving`, and the
 * others may bring `newCosts` or `notes`. `strays` are batches booked under a namesake whose rows do not list them.
 */
export const planLots = (lots, batches, strays) => {
  const unknown = lots.filter(lot => !isAmong(batches, lot));
  const astray = unknown.filter(lot => !lot.hasMadeUpLot && isAmong(strays, lot));
  const arriving = unknown.filter(lot => !astray.includes(lot));
  // It may be a known batch under a corrected lot or expiry.
  const twin = batches.find(
    batch => !isAmong(lots, batch) && arriving.some(lot => mayBeSameBatch(lot, batch)),
  );
  if (twin) {
    throw new Refusal('imports.mayBeInStock', { batchNo: twin.batchNo });
  }

  const compared = lots
    .filter((lot, place) => !unknown.includes(lot) && !isAmong(lots.slice(0, place), lot))
    .map(lot =>
      compareLot(...[lots, batches].map(all => all.filter(other => isSameBatch(lot, other)))),
    );
  return {
    arriving,
    newCosts: compared.flatMap(lot => lot.newCosts),
    notes: [
      ...compared.flatMap(lot => lot.notes),
      ...astray.map(({ batchNo }) => ({ code: 'imports.note.underNamesake', values: { batchNo } })),
    ],
  };
};

/** A product's batches that its entry, if the file has one, does not list. */
export const unlistedBatches = (entry, { batches }) =>
  batches.filter(batch => !isAmong(entry?.lots ?? [], batch));

/** Notes on the lots that come in and cannot be sold. */
export const unsellableNotes = (lots, recalls, today) =>
  lots.flatMap(lot => {
    const isRecalled = recalls.some(recall => isSameLot(lot, recall));
    const code = isRecalled ? 'imports.note.recalled' : 'imports.note.expired';
    return isRecalled || (lot.expiry && lot.expiry < today)
      ? [{ code, values: { batchNo: lot.batchNo } }]
      : [];
  });
