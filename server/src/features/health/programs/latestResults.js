import { readLatest } from '../readings/readMeasurements.js';

const asResult = ({ value1, value2, unit, takenAt }) => ({
  value1,
  value2,
  unit,
  takenAt: takenAt.toISOString(),
});

/** The latest blood pressure and kidney results, ready to be stored as JSON. Each may be null. */
export const latestResults = async profileId => {
  const latest = await readLatest(profileId, ['bp', 'egfr', 'acr']);
  return Object.fromEntries(
    Object.entries(latest).map(([type, reading]) => [type, reading && asResult(reading)]),
  );
};
