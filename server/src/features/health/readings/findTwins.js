import { isWholeDay } from '@ambervial/domain/health/deviceRecords';
import { convert, MEASUREMENTS } from '@ambervial/domain/health/measurementTypes';
import { dateIn, MINUTE_MS, spanOfDates } from '@ambervial/domain/time';
import { likeReadings } from './queries.js';

// How long after measuring someone may get round to typing it, or how far a monitor's clock may be off.
const TYPING_MS = 15 * MINUTE_MS;

const soughtAs = (reading, day) => {
  const { unit, places, addsUp } = MEASUREMENTS[reading.type];
  const isTotal = addsUp && isWholeDay(reading);
  const isAnyTime = Boolean(reading.untimed || isTotal);
  const near = ms => new Date(Date.parse(reading.takenAt) + ms).toISOString();
  return {
    ...reading,
    ...day,
    value: convert(reading.value1, reading.unit, unit),
    second: reading.value2,
    // A day has one total, whatever it is. Other values may differ by what rounding hides.
    margin: isTotal ? Infinity : 0.501 / 10 ** places,
    isAnyTime,
    from: isAnyTime ? day.start : near(-TYPING_MS),
    to: isAnyTime ? day.end : near(TYPING_MS),
  };
};

const dayFinder = zone => {
  const days = new Map();
  return instant => {
    const date = dateIn(instant, zone);
    if (!days.has(date)) {
      const { start, end } = spanOfDates(date, date, zone);
      days.set(date, { start: start.toISOString(), end: end.toISOString() });
    }
    return days.get(date);
  };
};

/**
 * Finds which readings the person already has, and maps the `externalId` of each to the stored one's id. A stored
 * reading is the twin of the nearest only. `parts` are lists of readings, each looked up in one statement.
 */
export const findTwins = async (person, parts, { onlyImported = false } = {}) => {
  const dayOf = dayFinder(person.timeZone);
  const pairs = [];
  for (const readings of parts) {
    const sought = readings.map(reading => soughtAs(reading, dayOf(reading.takenAt)));
    pairs.push(...(await likeReadings(person.id, sought, { onlyImported })));
  }

  const twins = new Map();
  const taken = new Set();
  for (const { externalId, id } of pairs.sort((one, other) => one.gap - other.gap)) {
    if (!twins.has(externalId) && !taken.has(id)) {
      twins.set(externalId, id);
      taken.add(id);
    }
  }
  return twins;
};
