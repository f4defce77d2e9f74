import Big from 'big.js';
import { MOST_ENTRIES } from '../schemas/medicines.js';
import { dosageAt, dosageOf, plannedUnitsOf } from './dosage.js';
import { doseMeant } from './doseMeant.js';
import { isCounted } from './homeStock.js';
import { isoOf, isPlanned, missedAt, openFrom, unaskedOf } from './schedule.js';

// The server and the offline view share these. Each takes the dose's `existing` log, if it has one,
// and gives its `log` and the medicine's `stockCount` afterwards.

// A log's entries are the Takes and Skips sent for it and not undone, in the order that they arrived.
const entriesOf = log => log?.entries ?? [];

const latestOf = entries =>
  entries.reduce((latest, entry) => (entry.loggedAt >= latest.loggedAt ? entry : latest));

const stated = fields =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** The amount, time and reason, each as the latest entry of that status to speak of it says. */
const detailsOf = (log, status) => {
  const said = field => {
    const entries = log.entries.filter(entry => entry.status === status && field in entry);
    return entries.length > 0 ? latestOf(entries)[field] : null;
  };
  const planned = plannedUnitsOf(log);
  const units = said('units') ?? planned;
  return {
    units,
    plannedUnits: units === planned ? null : planned,
    takenAt: said('takenAt'),
    skipReason: said('skipReason'),
  };
};

/** Gives the log a status and its details, and moves the stock by as much as that changes. */
const settle = (medicine, before, { status, loggedAt }) => {
  const log = {
    ...before,
    ...detailsOf(before, status),
    ...(status !== before.status && { status, loggedAt }),
  };
  if (status === before.status && log.units === before.units) {
    return { log, stockCount: medicine.stockCount };
  }
  if (!isCounted(medicine)) {
    return { log: { ...log, deducted: 0 }, stockCount: null };
  }
  const stock = Big(medicine.stockCount).plus(log.deducted);
  const deducted = status === 'taken' ? Math.min(log.units, stock.toNumber()) : 0;
  return { log: { ...log, deducted }, stockCount: stock.minus(deducted).toNumber() };
};

const blankLog = (medicine, { id, medicineId, scheduledAt }) => ({
  id,
  medicineId,
  scheduledAt,
  planned: isPlanned(medicine, scheduledAt),
  deducted: 0,
});

/** What was to be taken: the dose as it stood when it was logged, unless the sender knew another strength or form. */
const dosageSent = (medicine, existing, sent) => {
  const stood =
    existing && sent.loggedAt >= missedAt(sent.scheduledAt)
      ? { ...dosageOf(existing), units: plannedUnitsOf(existing) }
      : dosageAt(medicine, sent);
  // The label's words may name the amount.
  const dose = (sent.units ?? stood.units) === stood.units ? stood.dose : null;
  const said = { ...stood, dose, ...stated(dosageOf(sent)) };
  const isSameThing = said.strength === stood.strength && said.unit === stood.unit;
  return { ...said, units: isSameThing ? stood.units : said.units, plannedUnits: null };
};

/** A plain Take says nothing of the amount, so it leaves one that the person gave on another tablet. */
const entryOf = ({ id, status, loggedAt, units, takenAt, skipReason }, dosage) => ({
  id,
  status,
  loggedAt,
  ...stated(
    status === 'taken'
      ? { takenAt, units: takenAt || units !== dosage.units ? units : undefined }
      : { skipReason },
  ),
});

export const applyLog = (medicine, existing, sent) => {
  const { id, status } = sent;
  if (existing && (status === 'missed' || entriesOf(existing).some(entry => entry.id === id))) {
    return { log: existing, stockCount: medicine.stockCount };
  }
  const dosage = dosageSent(medicine, existing, sent);
  const entries = [...entriesOf(existing), entryOf(sent, dosage)].slice(-MOST_ENTRIES);
  const latest = latestOf(entries);
  const log = {
    ...(existing ?? blankLog(medicine, sent)),
    ...(latest.status !== existing?.status && dosage),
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
