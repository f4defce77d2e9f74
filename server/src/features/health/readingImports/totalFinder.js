import { isWholeDay } from '@ambervial/domain/health/deviceRecords';
import { MEASUREMENTS } from '@ambervial/domain/health/measurementTypes';
import { dateIn } from '@ambervial/domain/time';
import { inPeriod } from '../../../db/inPeriod.js';
import { Measurement } from '../../../db/models/index.js';

/**
 * Steps and minutes add up, so another figure for a day or moment that has its total would count it twice.
 * Makes the function that gives that total for one of `readings`, which are in order of time.
 */
export const totalFinder = async (person, readings) => {
  const adding = readings.filter(({ type }) => MEASUREMENTS[type].addsUp);
  if (adding.length === 0) {
    return () => undefined;
  }
  const dateOf = ({ takenAt }) => dateIn(takenAt, person.timeZone);
  const dayKey = reading => `${reading.type} ${dateOf(reading)}`;
  const momentKey = ({ type, takenAt }) => `${type} ${new Date(takenAt).getTime()}`;
  const stored = await Measurement.ofPerson(person).findAll({
    where: {
      type: [...new Set(adding.map(({ type }) => type))],
      ...inPeriod(
        'takenAt',
        { from: dateOf(adding[0]), to: dateOf(adding.at(-1)) },
        person.timeZone,
      ),
    },
    raw: true,
  });
  const totals = new Map([
    ...stored.filter(row => row.untimed || isWholeDay(row)).map(row => [dayKey(row), row.value1]),
    ...stored.filter(row => row.importId).map(row => [momentKey(row), row.value1]),
  ]);
  return reading => totals.get(dayKey(reading)) ?? totals.get(momentKey(reading));
};
