import { readLatest } from '../readings/readMeasurements.js';

const asResult = ({ value1, value2, unit, takenAt }) => ({ value1, value2, unit, takenAt });

/** The latest blood pressure and kidney results, each of which may be null. */
export const latestResults = async profileId => {
  const latest = await readLatest(profileId, ['bp', 'egfr', 'acr']);
  return Object.fromEntries(
    Object.entries(latest).map(([type, reading]) => [type, reading && asResult(reading)]),
  );
};
