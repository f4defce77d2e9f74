import { DateTime } from 'luxon';
import { Refusal } from '../errors.js';
import { checkReading } from '../health/checkReading.js';
import { MEASUREMENTS } from '../health/measurementTypes.js';
import { numberReadings } from '../numbers/numberReadings.js';
import { readingSchema } from '../schemas/health.js';
import { checkedBy } from '../sheets/readRows.js';
import { dateIn } from '../time.js';
import { zoneNamed } from '../zoneNamed.js';
import { inStoredUnit } from './units.js';

const USUAL_HOURS = { am: 8, morning: 8, noon: 12, afternoon: 15, evening: 20, night: 22 };

/** Names the field in whatever `read` refuses. */
const at = (field, read) => {
  try {
    return read();
  } catch (error) {
    throw Object.assign(error, { field: typeof field === 'string' ? field : field[error.field] });
  }
};

/** "8,500" is thousands of steps, and "81.400" no thousands of kilograms. */
const amountOf = (type, written) => {
  if (typeof written === 'number') {
    return written;
  }
  const [one, other = one] = numberReadings(written ?? '').map(({ value }) => Number(value));
  if (one === undefined) {
    throw new Refusal(written ? 'validation.number' : 'health.file.halfPressure');
  }
  if (one !== other && type === 'acr') {
    throw new Refusal('imports.ambiguousNumber', { one, other });
  }
  const larger = Math.max(one, other);
  return MEASUREMENTS[type].addsUp && larger <= MEASUREMENTS[type].range[1]
    ? larger
    : Math.min(one, other);
};

/** The range is given with its unit, which may not be the file's. */
const checked = (reading, now) => {
  try {
    return checkReading(reading, now);
  } catch (error) {
    throw error.code === 'health.refused.range'
      ? new Refusal(
          'health.file.range',
          { ...error.values, unit: reading.unit, context: reading.type },
          { field: error.field },
        )
      : error;
  }
};

/** A column beside a 12-hour time may say which half of the day it is in. */
const onFullClock = (time, dayPart) => {
  const from = { am: 0, afternoon: 12, evening: 12 }[dayPart];
  return from === undefined || time.hour === 0 || time.hour > 12
    ? time
    : { ...time, hour: from + (time.hour % 12) };
};

/** A row with columns for morning and evening has the time of only one of them. */
const duringPart = (dayPart, time) => ({
  dayPart,
  time: dayPart === (time?.hour < 12 ? 'morning' : 'evening') ? time : undefined,
});

const instantOf = ({ date, time, dayPart, zone }, now) => {
  const [year, month, day] = date.split('-').map(Number);
  const clock = time ? onFullClock(time, dayPart) : { hour: USUAL_HOURS[dayPart ?? 'noon'] };
  const instant = DateTime.fromObject(
    { year, month, day, ...clock },
    { zone: zoneNamed(zone) },
  ).toMillis();
  const isStillToCome = !time && instant > now && date === dateIn(now, zone);
  return new Date(isStillToCome ? now : instant).toISOString();
};

/**
 * A row's measure as a reading. Its `externalId` says what the file said, by which a later file's copy is known
 * even after the person has corrected it.
 */
export const toReading = (measure, { when, values }, { settled, now }) => {
  const { type, field, numbers } = measure;
  const date = when.date?.[settled.dateOrder ?? 'dayFirst'];
  if (!date) {
    throw new Refusal(
      when.date ? 'health.file.otherOrder' : 'health.file.noDate',
      {},
      { field: 'date' },
    );
  }
  const moment = { ...when, date, ...(measure.dayPart && duringPart(measure.dayPart, when.time)) };
  const given = {
    type,
    ...at(field, () =>
      inStoredUnit(
        type,
        numbers.map(written => amountOf(type, written)),
        measure.unit ?? settled[type],
      ),
    ),
    takenAt: instantOf(moment, now),
    untimed: !moment.time && !moment.dayPart,
    pulse:
      measure.pulse &&
      at(measure.pulseField, () =>
        checkedBy(readingSchema.shape.pulse, Math.round(amountOf('heart_rate', measure.pulse))),
      ),
    meal: measure.meal ?? values.meal ?? when.meal,
    note: values.note,
  };
  if (numbers.length > (type === 'bp' ? 2 : 1)) {
    throw new Refusal('validation.number', {}, { field });
  }
  const fields = {
    value1: field,
    value2: values[measure.lower] ? measure.lower : field,
    takenAt: 'date',
  };
  const reading = at(fields, () => checked(given, now));
  const time = moment.time ? reading.takenAt : [date, moment.dayPart];
  return {
    ...reading,
    externalId: `file:${[type, time, reading.value1, reading.value2, reading.pulse, reading.meal]}`,
  };
};
