import { sum } from 'simple-statistics';
import { DAY_MS, daysBetween } from '../time.js';
import { trendOf } from './trends.js';

export const YEAR_DAYS = 365;

const mondayOf = date => {
  const day = new Date(date);
  return new Date(day - ((day.getUTCDay() + 6) % 7) * DAY_MS).toISOString().slice(0, 10);
};

const STEPS = [
  { step: 'day', upToDays: 120, startOf: date => date },
  { step: 'week', upToDays: 2 * YEAR_DAYS, startOf: mondayOf },
  { step: 'month', upToDays: Infinity, startOf: date => `${date.slice(0, 7)}-01` },
];

const joinPoints = ([date, points]) => {
  const count = sum(points.map(point => point.count));
  const meanOf = field => sum(points.map(point => point[field] * point.count)) / count;
  return { ...points[0], date, count, value1: meanOf('value1'), value2: meanOf('value2') || null };
};

/** As `trendOf`, with a point for each `step`: a day, or where those would crowd the chart, a week or a month. */
export const longTrendOf = (type, days, options) => {
  const trend = trendOf(type, days, options);
  if (!trend) {
    return null;
  }
  const length = daysBetween(options.from, options.to);
  const { step, startOf } = STEPS.find(({ upToDays }) => length <= upToDays);
  const byStart = new Map();
  for (const point of trend.points) {
    const start = startOf(point.date);
    byStart.set(start, [...(byStart.get(start) ?? []), point]);
  }
  return { ...trend, step, points: [...byStart].map(joinPoints) };
};
