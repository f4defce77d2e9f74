import { addDays, startOfDate } from '@ambervial/domain/time';
import { Op } from 'sequelize';

/** A `where` that holds an instant to whole days in a zone. Either end may be left out. */
export const inPeriod = (attribute, { from, to }, zone) =>
  from || to
    ? {
        [attribute]: {
          ...(from && { [Op.gte]: startOfDate(from, zone) }),
          ...(to && { [Op.lt]: startOfDate(addDays(to, 1), zone) }),
        },
      }
    : {};
