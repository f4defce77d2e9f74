import { hasOneAmount, hasSteps, hasUnitsByTime } from './amounts.js';
import { datedSteps, endsWithSteps } from './steps.js';

const neededBy = (kind, field) => ({
  field,
  code: 'validation.required',
  holds: regimen => regimen.schedule !== kind || regimen[field] > 0,
});

const RULES = [
  {
    field: 'times',
    code: 'medicines.needsTime',
    holds: ({ schedule, times }) => schedule === 'as_needed' || times.length > 0,
  },
  {
    field: 'weekdays',
    code: 'medicines.needsWeekday',
    holds: ({ schedule, weekdays }) => schedule !== 'weekdays' || weekdays.length > 0,
  },
  neededBy('interval', 'everyDays'),
  neededBy('cycle', 'daysOn'),
  neededBy('cycle', 'daysOff'),
  {
    field: 'schedule',
    code: 'medicines.needsCycle',
    holds: ({ schedule, daysOn, daysOff }) => schedule === 'cycle' || !(daysOn || daysOff),
  },
  {
    field: 'schedule',
    code: 'medicines.asNeededHasOneAmount',
    holds: regimen => regimen.schedule !== 'as_needed' || hasOneAmount(regimen),
  },
  {
    field: 'unitsByTime',
    code: 'medicines.amountWithoutTime',
    holds: ({ times, unitsByTime = {} }) =>
      Object.keys(unitsByTime).every(time => times.includes(time)),
  },
  {
    field: 'steps',
    code: 'medicines.stepsOrAmounts',
    holds: regimen => !hasSteps(regimen) || !hasUnitsByTime(regimen),
  },
  {
    field: 'steps',
    code: 'medicines.stepNeedsDays',
    holds: ({ steps = [] }) => steps.slice(0, -1).every(step => step.days),
  },
  {
    field: 'endDate',
    code: 'medicines.endsBeforeStart',
    holds: ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
  },
  {
    field: 'endDate',
    code: 'medicines.stepsDecideEnd',
    holds: regimen =>
      !(regimen.startDate && regimen.endDate && endsWithSteps(regimen)) ||
      regimen.endDate === datedSteps(regimen).at(-1).to,
  },
  {
    field: 'maxPerDay',
    code: 'medicines.maxBelowDose',
    holds: ({ schedule, maxPerDay, unitsPerDose }) =>
      schedule !== 'as_needed' || !maxPerDay || maxPerDay >= unitsPerDose,
  },
];

/** What keeps a regimen's fields from making sense together, each as `{field, code}`. */
export const regimenProblems = regimen => RULES.filter(rule => !rule.holds(regimen));
