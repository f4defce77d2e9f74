import Big from 'big.js';
import { firstDoseFrom, isoOf, openFrom, unaskedOf } from './schedule.js';

// The server and the offline view share these. Each takes the dose's `existing` log, if it has one,
// and gives its `log` and the medicine's `stockCount` afterwards.

const replaces = (sent, existing) =>
  sent.status !== 'missed' &&
  sent.status !== existing.status &&
  (existing.status === 'missed' || isoOf(sent.loggedAt) >= isoOf(existing.loggedAt));

export const applyLog = (medicine, existing, sent) => {
  if (existing && !replaces(sent, existing)) {
    return { log: existing, stockCount: medicine.stockCount };
  }
  const dose = existing ?? {
    ...sent,
    units: medicine.unitsPerDose,
    planned: [firstDoseFrom(medicine, sent.scheduledAt), ...unaskedOf(medicine)].includes(
      sent.scheduledAt,
    ),
  };
  const stock = Big(medicine.stockCount).plus(dose.deducted ?? 0);
  const deducted = sent.status === 'taken' ? Math.min(dose.units, stock.toNumber()) : 0;

  return {
    log: { ...dose, status: sent.status, loggedAt: sent.loggedAt, deducted },
    stockCount: stock.minus(deducted).toNumber(),
  };
};

export const applyUndo = (medicine, existing, now) => {
  const isMissed =
    existing?.planned &&
    isoOf(existing.scheduledAt) < openFrom(now) &&
    !unaskedOf(medicine).includes(isoOf(existing.scheduledAt));
  return {
    log: isMissed ? { ...existing, status: 'missed', deducted: 0 } : undefined,
    stockCount: Big(medicine.stockCount)
      .plus(existing?.deducted ?? 0)
      .toNumber(),
  };
};

/** A medicine and its `logs` after changes that the server may not have yet. A change with no `status` is an undo. */
export const withChanges = (medicine, changes, now) =>
  changes
    .filter(change => change.medicineId === medicine.id)
    .reduce((current, change) => {
      const existing = current.logs.find(log => log.scheduledAt === change.scheduledAt);
      const { log, stockCount } = change.status
        ? applyLog(current, existing, change)
        : applyUndo(current, existing, now);
      const others = current.logs.filter(other => other !== existing);
      return {
        ...current,
        stockCount,
        logs: log ? [...others, { ...log, waiting: change.waiting }] : others,
      };
    }, medicine);
