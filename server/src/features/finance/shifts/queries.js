import { queryRow, queryRows, sql } from '../../../db/query.js';

export const sumShiftFlows = shiftIds =>
  queryRows(sql`
    SELECT shift_id, till_date, flow, sum(amount) AS amount, sum(flow_count)::int AS flow_count
    FROM drawer_flows WHERE shift_id = ANY(${shiftIds}) GROUP BY shift_id, till_date, flow`);

const soldOutsideShifts = (branchId, firstDate, date) => sql`
  SELECT till_date, taken - refunded AS amount FROM daily_payments
  WHERE branch_id = ${branchId} AND till_date BETWEEN ${firstDate} AND ${date} AND method = 'cash'
  UNION ALL
  SELECT till_date, refunded - taken FROM shift_sales
  WHERE branch_id = ${branchId} AND till_date BETWEEN ${firstDate} AND ${date}`;

export const sumSoldOutsideShifts = (branchId, date) =>
  queryRow(
    sql`SELECT coalesce(sum(amount), 0) AS amount FROM (${soldOutsideShifts(branchId, date, date)}) sold`,
  );

/**
 * A close's cash that went through none of its own shifts, in order of time. Sales come as one sum at the end of each
 * day, and what a shift of an earlier close took after midnight comes when that shift ended.
 */
export const listFlowsOutside = ({ branchId, firstDate, date, closedThrough }) =>
  queryRows(sql`
    SELECT till_date, NULL::timestamptz AS at, 'taken' AS flow, sum(amount) AS amount
    FROM (${soldOutsideShifts(branchId, firstDate, date)}) sold GROUP BY till_date
    UNION ALL
    SELECT f.till_date, coalesce(s.ended_at, f.at), flow, amount
    FROM drawer_flows f LEFT JOIN shifts s ON s.id = f.shift_id
    WHERE f.branch_id = ${branchId} AND f.till_date BETWEEN ${firstDate} AND ${date}
      AND (s.id IS NULL OR s.till_date <= ${closedThrough})
    ORDER BY till_date, at`);
