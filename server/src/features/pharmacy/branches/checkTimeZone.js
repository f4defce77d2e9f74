import { Refusal } from '@ambervial/domain/errors';
import { queryRow, sql } from '../../../db/query.js';

/** Reports hand a branch's zone to PostgreSQL, which lacks some old names and reads "IST" or "CET" its own way. */
export const checkTimeZone = async ({ timeZone }, fieldPrefix = '') => {
  const isUsable =
    !timeZone ||
    (await queryRow(sql`
      SELECT name FROM pg_timezone_names
      WHERE lower(name) = lower(${timeZone}) AND (name LIKE '%/%' OR name IN ('UTC', 'GMT'))`));
  if (!isUsable) {
    throw new Refusal('validation.timeZone', {}, { field: `${fieldPrefix}timeZone` });
  }
};
