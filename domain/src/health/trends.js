import { max, min, sum } from 'simple-statistics';
import { dateIn } from '../time.js';
import { convert, MEASUREMENTS } from './measurementTypes.js';
import { addToGroups, GROUPS } from './readingGroups.js';

// A day is `{date, count, sum1, sum2, low, high, groups}`: one type's readings on a date of the person's, in the base unit.

export const TREND_DAYS = [7, 30, 90];

export const daysWithin = (days, { from, to }) =>
  days.filter(({ date }) => date >= from && date <= to);

/** Counts further readings, such as those that wait to be sent, into their days. */
export const addToDays = (days, readings, zone) => {
  const byDate = new Map(days.map(day => [day.date, day]));
  for (const reading of readings) {
    const { type, value1, value2, unit, takenAt } = reading;
    const date = dateIn(takenAt, zone);
    const value = convert(value1, unit, MEASUREMENTS[type].unit);
    const day = byDate.get(date) ?? { count: 0, sum1: 0, sum2: 0, low: value, high: value };
    byDate.set(date, {
      date,
      count: day.count + 1,
      sum1: day.sum1 + value,
      sum2: value2 && day.sum2 + value2,
      low: Math.min(day.low, value),
      high: Math.max(day.high, value),
      groups: addToGroups(day.groups, { ...reading, value1: value }, zone),
    });
  }
  return [...byDate.keys()].sort().map(date => byDate.get(date));
};

const totalOf = (totals, name) => sum(totals.map(total => total[name] ?? 0));

const meansOf = totals =>
  ['sum1', 'sum2'].map(name => totalOf(totals, name) / totalOf(totals, 'count'));

/**
 * One point a day over a period, with its `count` of readings, average, lowest and highest, and the `groups` that have
 * readings, in `unit`. Null without any.
 */
export const trendOf = (type, allDays, { unit, ...period }) => {
  const { addsUp, unit: baseUnit } = MEASUREMENTS[type];
  const counted = daysWithin(allDays, period);
  const days = counted.map(day =>
    addsUp ? { ...day, count: 1, low: day.sum1, high: day.sum1 } : day,
  );
  if (days.length === 0) {
    return null;
  }
  const column = name => days.map(day => day[name]);
  const asReading = (value1, value2) => ({
    type,
    unit,
    value1: convert(value1, baseUnit, unit),
    value2: value2 || null,
  });
  const groups = GROUPS.flatMap(name => {
    const totals = days.flatMap(day => day.groups?.[name] ?? []);
    return totals.length > 0
      ? { name, count: totalOf(totals, 'count'), average: asReading(...meansOf(totals)) }
      : [];
  });

  return {
    count: totalOf(counted, 'count'),
    points: days.map(day => ({
      date: day.date,
      count: day.count,
      ...asReading(day.sum1 / day.count, day.sum2 / day.count),
    })),
    average: asReading(...meansOf(days)),
    lowest: asReading(min(column('low'))),
    highest: asReading(max(column('high'))),
    groups,
  };
};

/** A trend's points as the lines of a chart: two for blood pressure, and one for the rest. */
export const linesOf = (type, points, t) => {
  const line = (label, field) => ({
    label,
    points: points.map(point => ({ ...point, x: point.date, y: point[field] })),
  });
  return type === 'bp'
    ? [line(t('health.systolic'), 'value1'), line(t('health.diastolic'), 'value2')]
    : [line(t(`health.type.${type}`), 'value1')];
};
