import fc from 'fast-check';
import { withConsequences } from '../../src/regimens/changeRegimen.js';
import { REGIMEN_DEFAULTS } from '../../src/schemas/regimens.js';
import { hoursBetween } from './medicines.js';

export const regimenWith = details =>
  withConsequences(
    {},
    { ...REGIMEN_DEFAULTS, times: ['08:00'], startDate: '2027-03-01', ...details },
  );

export const INSULIN = {
  unit: 'unit',
  times: ['08:00', '18:00'],
  unitsByTime: { '08:00': 18, '18:00': 10 },
};

export const TAPER = { steps: [4, 3, 2, 1].map(unitsPerDose => ({ days: 5, unitsPerDose })) };

const upTo = max => fc.integer({ min: 1, max });
const halves = upTo(12).map(count => count / 2);

/** Times in order, each with an amount that no other has. */
export const withOwnAmounts = times => {
  const sorted = [...times].sort();
  const unitsByTime = Object.fromEntries(sorted.map((time, index) => [time, 10 + index]));
  return { times: sorted, unitsByTime };
};

const schedules = fc.oneof(
  fc.constant({ schedule: 'daily' }),
  fc.record({
    schedule: fc.constant('weekdays'),
    weekdays: fc.subarray([1, 2, 4, 5, 7], { minLength: 1 }),
  }),
  fc.record({ schedule: fc.constant('interval'), everyDays: upTo(9) }),
  fc.record({ schedule: fc.constant('cycle'), daysOn: upTo(9), daysOff: upTo(5) }),
);

export const stepLists = fc.array(fc.record({ days: upTo(9), unitsPerDose: halves }), {
  minLength: 1,
  maxLength: 4,
});

const amounts = fc.oneof(
  fc.record({ times: hoursBetween(4, 22), unitsPerDose: halves }),
  fc.record({ times: hoursBetween(4, 22), steps: stepLists }),
  hoursBetween(4, 22).map(withOwnAmounts),
);

export const regimens = fc
  .tuple(schedules, amounts)
  .map(([schedule, amount]) => regimenWith({ ...schedule, ...amount }));
