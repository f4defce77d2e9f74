import { isoOf } from './schedule.js';

const MOST_EARLIER_DOSAGES = 50;

/** What one dose is, for a medicine, a dose or a log. A log keeps its own, whatever becomes of the medicine. */
export const dosageOf = ({ name, strength, dose, unit, unitsPerDose, units = unitsPerDose }) => ({
  name,
  strength,
  dose,
  unit,
  units,
});

/** The dosage that a medicine had at an instant. Only the server knows the earlier ones. */
export const dosageAt = (medicine, instant) =>
  dosageOf(medicine.earlierDosages?.find(({ until }) => until > isoOf(instant)) ?? medicine);

/** A medicine's `earlierDosages` after an edit, for the logs that are still on their way. */
export const earlierDosagesAfter = (before, after, now) => {
  const [was, next] = [before, after].map(dosageOf);
  return Object.keys(was).every(field => was[field] === next[field])
    ? before.earlierDosages
    : [...before.earlierDosages, { ...was, until: isoOf(now) }].slice(-MOST_EARLIER_DOSAGES);
};
