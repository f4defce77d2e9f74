import { addDays, startOfDate } from '@ambervial/domain/time';
import { raw, sql, when } from './query.js';

/** Conditions, each with its AND, that hold an instant to whole days in a zone. Either end may be left out. */
export const betweenDates = (column, { from, to }, zone) => {
  const start = from && startOfDate(from, zone);
  const end = to && startOfDate(addDays(to, 1), zone);
  return sql`
    ${when(start, sql`AND ${raw(column)} >= ${start}`)}
    ${when(end, sql`AND ${raw(column)} < ${end}`)}`;
};
