import { addDays } from '@ambervial/domain/time';
import { betweenDates } from '../../../db/betweenDates.js';
import { raw, sql, when } from '../../../db/query.js';
import { clockAt } from '../../pharmacy/branches/zoneHistory.js';

// Parts of statements that receipts, the history and reports share. `row` is the alias of a sale or a refund.

export const timeOf = (row, branch) => sql`to_char(${clockAt(branch, `${row}.at`)}, 'HH24:MI')`;

/** The business date decides, as it does in the totals. The wider span of instants only guides the index. */
export const onBusinessDates = (row, { from, to }) => sql`
  ${betweenDates(`${row}.at`, { from: from && addDays(from, -1), to: to && addDays(to, 1) }, 'UTC')}
  ${when(from, sql`AND ${raw(row)}.business_date >= ${from}`)}
  ${when(to, sql`AND ${raw(row)}.business_date <= ${to}`)}`;
