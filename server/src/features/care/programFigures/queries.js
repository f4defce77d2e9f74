import { PROGRAM_NAMES } from '@ambervial/domain/programs/programs';
import { queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';

const MONTHS_SHOWN = 24;

const withTheirMonth = branches =>
  rowsAsTable(
    'b',
    branches.map(branch => ({ branchId: branch.id, month: `${todayAt(branch).slice(0, 7)}-01` })),
    { branchId: 'uuid', month: 'date' },
  );

const countsNow = (branches, programs) => sql`
  SELECT b.branch_id, offered.program, b.month, counts.*
  FROM ${withTheirMonth(branches)}, unnest(${programs}::text[]) offered(program), LATERAL (
    SELECT count(*) AS enrolled, count(s.enrollment_id) AS sharing,
      count(*) FILTER (WHERE s.at_target) AS at_target, count(*) FILTER (WHERE s.overdue) AS overdue
    FROM profiles p JOIN enrollments e ON e.profile_id = p.id
      LEFT JOIN program_standings s ON s.enrollment_id = e.id AND s.branch_id = b.branch_id
    WHERE p.home_branch_id = b.branch_id AND e.program = offered.program AND e.status = 'active') counts`;

/** A program's counts by month, newest first: this month's as they stand, and earlier ones as they ended. */
export const queryMonths = (branches, program) =>
  queryRows(sql`
    SELECT month, sum(enrolled)::int AS enrolled, sum(sharing)::int AS sharing,
      sum(at_target)::int AS at_target, sum(overdue)::int AS overdue
    FROM (
      ${countsNow(branches, [program])}
      UNION ALL
      SELECT m.* FROM program_months m JOIN ${withTheirMonth(branches)} ON b.branch_id = m.branch_id
      WHERE m.program = ${program} AND m.month < b.month) months
    GROUP BY month ORDER BY month DESC LIMIT ${MONTHS_SHOWN}`);

export const saveThisMonth = branches =>
  queryRows(sql`
    INSERT INTO program_months ${countsNow(branches, PROGRAM_NAMES)}
    ON CONFLICT (branch_id, program, month) DO UPDATE SET
      enrolled = excluded.enrolled, sharing = excluded.sharing, at_target = excluded.at_target, overdue = excluded.overdue`);
