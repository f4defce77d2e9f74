import { isWholeDay } from '@ambervial/domain/health/deviceRecords';
import { MEASUREMENTS } from '@ambervial/domain/health/measurementTypes';
import { dateIn } from '@ambervial/domain/time';

export const whenTaken = (reading, format, timed = format.recent) =>
  (reading.untimed || isWholeDay(reading) ? format.date : timed)(reading.takenAt);

/** A type's latest `value` and `when` it was taken. For steps and minutes that is the day's total. */
export const describeLatest = ({ latest, days }, { value, format }) => {
  const day =
    MEASUREMENTS[latest.type].addsUp &&
    days.find(({ date }) => date === dateIn(latest.takenAt, format.timeZone));
  return day
    ? { value: value({ ...latest, value1: day.sum1 }), when: format.date(day.date) }
    : { value: value(latest), when: whenTaken(latest, format) };
};
