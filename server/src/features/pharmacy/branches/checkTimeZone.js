import { Refusal } from '@ambervial/domain/errors';
import { findPostgresTimeZone } from './queries.js';

export const checkTimeZone = async ({ timeZone }, fieldPrefix = '') => {
  if (timeZone && !(await findPostgresTimeZone(timeZone))) {
    throw new Refusal('validation.timeZone', {}, { field: `${fieldPrefix}timeZone` });
  }
};
