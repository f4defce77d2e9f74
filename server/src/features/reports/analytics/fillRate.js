import { shareOf } from '@ambervial/domain/finance/takings';
import { spanOfDates } from '@ambervial/domain/time';
import { join, queryRow, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { periodScope } from '../../finance/dayClose/periodScope.js';

/**
 * The lines that count, from orders placed in the period: those of completed orders, and the short ones of
 * cancelled orders, since a customer who gives up over a shortfall was not supplied. Rejected lines never count.
 */
const linesIn = ({ branches, from, to }) => {
  const placed = branches.map(branch => {
    const { start, end } = spanOfDates(from, to, branch.timeZone);
    return sql`(o.branch_id = ${branch.id} AND o.submitted_at >= ${start} AND o.submitted_at < ${end})`;
  });
  return sql`
    SELECT l.id, o.number, o.submitted_at, l.name, l.qty AS requested,
      CASE WHEN o.status = 'completed' THEN least(coalesce(l.available, l.substitute_qty), l.qty) ELSE 0 END AS supplied
    FROM orders o JOIN order_lines l ON l.order_id = o.id
    WHERE (${join(placed, ' OR ')}) AND l.review_status <> 'rejected'
      AND (o.status = 'completed' OR o.status = 'cancelled' AND l.available IS NOT NULL)`;
};

export const readFillRate = async scope => {
  const units = await queryRow(sql`
    SELECT coalesce(sum(requested), 0)::float8 AS requested, coalesce(sum(supplied), 0)::float8 AS supplied
    FROM (${linesIn(scope)}) lines`);
  return { ...units, share: shareOf(units.supplied, units.requested) };
};

export const listOrderFills = (staff, query) =>
  queryPage(
    sql`SELECT *, requested - supplied AS short FROM (${linesIn(periodScope(staff, query))}) lines`,
    { by: ['short', 'number', 'id'], descending: true },
    query,
  );
