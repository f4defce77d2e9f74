import Big from 'big.js';
import { MOST_ENTRIES } from '../schemas/medicines.js';
import { dosageAt, dosageOf } from './dosage.js';
import { doseMeant } from './doseMeant.js';
import { isoOf, isPlanned, missedAt, openFrom, unaskedOf } from './schedule.js';

// The server and the offline view share these. Each takes the dose's `existing` log, if it has one,
// and gives its `log` and the medicine's `stockCount` afterwards.

// A log's entries are the Takes and Skips sent for it and not undone, in the order that they arrived.
const entriesOf = log => log?.entries ?? [];

const latestOf = entries =>
  entries.reduce((latest, entry) => (entry.loggedAt >= latest.loggedAt ? entry : latest));

/** Gives the log a status, and moves the stock by as much as that changes. */
const settle = (medicine, log, { status, loggedAt }) => {
  if (status === log.status) {
    return { log, stockCount: medicine.stockCount };
  }
  const stock = Big(medicine.stockCount).plus(log.deducted);
  const deducted = status === 'taken' ? Math.min(log.units, stock.toNumber()) : 0;
  return {
    log: { ...log, status, loggedAt, deducted },
    stockCount: stock.minus(deducted).toNumber(),
  };
};

const blankLog = (medicine, { id, medicineId, scheduledAt }) => ({
  id,
  medicineId,
  scheduledAt,
  planned: isPlanned(medicine, scheduledAt),
  deducted: 0,
});

/** What was taken: as the sender says, or else as the dose stood when it was logged. */
const dosageSent = (medicine, existing, sent) => {
  const stood =
    existing && sent.loggedAt >= missedAt(sent.scheduledAt)
      ? dosageOf(existing)
      : dosageAt(medicine, sent.loggedAt);
  const said = Object.entries(dosageOf(sent)).filter(([, value]) => value !== undefined);
  // The label's words may name the amount.
  const dose = (sent.units ?? stood.units) === stood.units ? stood.dose : null;
  return { ...stood, dose, ...Object.fromEntries(said) };
};

export const applyLog = (medicine, existing, sent) => {
  const { id, status, loggedAt } = sent;
  if (existing && (status === 'missed' || entriesOf(existing).some(entry => entry.id === id))) {
    return { log: existing, stockCount: medicine.stockCount };
  }
  const entries = [...entriesOf(existing), { id, status, loggedAt }].slice(-MOST_ENTRIES);
  const latest = latestOf(entries);
  const log = {
    ...(existing ?? blankLog(medicine, sent)),
    ...(latest.status !== existing?.status && dosageSent(medicine, existing, sent)),
    entries: status === 'missed' ? [] : entries,
  };
  return settle(medicine, log, latest);
};

/**
 * An undo takes back the entries that its sender saw, and leaves any from another tablet that it did not. One that
 * names none follows its own log in a queue, so it reaches as far as the entry that arrived last.
 */
export const applyUndo = (medicine, existing, { entryIds }, now) => {
  if (!existing) {
    return { stockCount: medicine.stockCount };
  }
  const entries = entriesOf(existing).filter(entry =>
    entryIds?.length
      ? !entryIds.includes(entry.id)
      : entry.loggedAt > existing.entries.at(-1).loggedAt,
  );
  if (entries.length > 0) {
    return settle(medicine, { ...existing, entries }, latestOf(entries));
  }
  const scheduledAt = isoOf(existing.scheduledAt);
  const isMissed =
    existing.planned && scheduledAt < openFrom(now) && !unaskedOf(medicine).includes(scheduledAt);
  const { log, stockCount } = settle(
    medicine,
    { ...existing, entries },
    { ...existing, status: 'missed' },
  );
  return { log: isMissed ? log : undefined, stockCount };
};

/** A medicine and its `logs` after changes that the server may not have yet. A change with no `status` is an undo. */
export const withChanges = (medicine, changes, now) =>
  changes
    .filter(change => change.medicineId === medicine.id)
    .reduce((current, change) => {
      const { scheduledAt, existing } = doseMeant(current, current.logs, change);
      const { log, stockCount } = change.status
        ? applyLog(current, existing, { ...change, scheduledAt })
        : applyUndo(current, existing, change, now);
      const others = current.logs.filter(other => other !== existing);
      return {
        ...current,
        stockCount,
        logs: log ? [...others, { ...log, waiting: change.waiting }] : others,
      };
    }, medicine);
