import { BP_WINDOW_DAYS } from '../programs/bpResult.js';
import { DAY_MS } from '../time.js';
import { reasonFor } from './reasons.js';

export const timeOf = reading => new Date(reading.takenAt).getTime();

export const agesOutAt = reading => timeOf(reading) + BP_WINDOW_DAYS * DAY_MS + 1;

export const urgentReason = (reading, { branchId }) => {
  const { id, value1, value2, takenAt } = reading;
  return reasonFor(
    'urgent_reading',
    { occurrence: [id, value1, value2], place: -timeOf(reading), branchId },
    { pressure: { systolic: value1, diastolic: value2 }, takenAt: new Date(takenAt).toISOString() },
  );
};
