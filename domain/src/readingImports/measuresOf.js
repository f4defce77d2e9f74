import { MEASUREMENTS } from '../health/measurementTypes.js';
import { ASKED_UNITS } from '../schemas/readingImports.js';
import { withStonesAsWeight } from './stones.js';
import { typeMeasuredIn, unitIn, unitsOf } from './units.js';
import { FIELD_TYPES } from './vocabulary.js';

// A measure is one reading as a row writes it: `{type, field, numbers, unit, pulse, meal, dayPart}`.

const PRESSURE = ['pressure', 'systolic', 'diastolic', 'pulse'];
const EVENING_PRESSURE = ['eveningPressure', 'eveningSystolic', 'eveningDiastolic', 'eveningPulse'];
const OTHER_FIELDS = Object.keys(FIELD_TYPES).filter(
  field => ![...PRESSURE, ...EVENING_PRESSURE].includes(field),
);
const FIELD_MEALS = { glucoseBefore: 'before', glucoseAfter: 'after' };

// Apps write 0 for what they did not measure.
const measured = (type, amounts) =>
  MEASUREMENTS[type].range[0] > 0 && amounts?.numbers.every(number => /^0([.,]0+)?$/.test(number))
    ? undefined
    : amounts;

const pressureAndPulse = (values, [both, upper, lower, pulseField]) => {
  const field = values[both] ? both : upper;
  const [first, diastolic] = [field, lower].map(name => measured('bp', values[name]));
  const pulse = measured('heart_rate', values[pulseField]);
  if (!first && !diastolic) {
    return pulse ? [{ ...pulse, type: 'heart_rate', field: pulseField }] : [];
  }
  const [value1, value2 = diastolic?.numbers[0], beats = pulse?.numbers[0], ...rest] =
    first?.numbers ?? [];
  return [
    {
      type: 'bp',
      field,
      unit: first?.unit,
      numbers: [value1, value2, ...rest],
      pulse: beats,
      lower,
      pulseField,
    },
  ];
};

/** In a file with a row for each reading, the type is named, or else told by the unit. */
const namedMeasures = (values, headerUnit) => {
  const unit = values.value?.unit ?? values.unit ?? headerUnit;
  const type = values.value && (values.type ?? typeMeasuredIn(unit));
  if (!type) {
    return [];
  }
  const measures =
    type === 'bp'
      ? pressureAndPulse(values, ['value', ...PRESSURE.slice(1)])
      : [{ ...values.value, type, field: 'value' }];
  return measures.map(measure => ({ ...measure, unit }));
};

/** Makes the function that gives a row's measures. A `unit` stays missing where the file does not say which it is. */
export const measuresReader = columns => {
  const headerUnits = Object.fromEntries(
    Object.entries(columns).map(([field, header]) => [field, unitIn(header)]),
  );
  const hasEvenings = EVENING_PRESSURE.some(field => columns[field]);
  const during = dayPart => measure => ({ ...measure, ...(hasEvenings && { dayPart }) });

  const unitOf = ({ type, field, unit }, rowUnit) =>
    unit ??
    [rowUnit, headerUnits[field]].find(named => unitsOf(type).includes(named)) ??
    (ASKED_UNITS[type] ? undefined : MEASUREMENTS[type].unit);

  const columnMeasures = values => [
    ...pressureAndPulse(values, PRESSURE).map(during('morning')),
    ...pressureAndPulse(values, EVENING_PRESSURE).map(during('evening')),
    ...OTHER_FIELDS.flatMap(field => {
      const type = FIELD_TYPES[field];
      return measured(type, values[field])
        ? { ...values[field], type, field, meal: FIELD_MEALS[field] }
        : [];
    }),
  ];

  return values => {
    const named = namedMeasures(values, headerUnits.value);
    return (named.length > 0 ? named : columnMeasures(withStonesAsWeight(values))).map(measure => ({
      ...measure,
      unit: unitOf(measure, values.unit),
    }));
  };
};
