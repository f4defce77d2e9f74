import { queryRow, sql, unseen } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { todayAt } from './todayAt.js';

/** Reports hand a branch's zone to PostgreSQL, which lacks some old names and reads "IST" or "CET" its own way. */
export const findPostgresTimeZone = name =>
  queryRow(sql`
    SELECT name FROM pg_timezone_names
    WHERE lower(name) = lower(${name}) AND (name LIKE '%/%' OR name IN ('UTC', 'GMT'))`);

const BRANCH_TYPES = { id: 'uuid', timeZone: 'text', today: 'date' };

/**
 * Selects the rows of `selectAt(branch, today)` for each of one pharmacy's branches. It is written and planned once,
 * however many they are, so the branch's `id` and `timeZone`, and its `today`, are columns and not values.
 */
export const atEachBranch = (branches, selectAt, { isUnseen } = {}) => {
  const rows = branches.map(({ id, timeZone }) => ({ id, timeZone, today: todayAt({ timeZone }) }));
  const branch = {
    id: sql`each_branch.id`,
    timeZone: sql`each_branch.time_zone`,
    tenantId: branches[0]?.tenantId,
  };
  return sql`
    SELECT at_branch.* FROM ${rowsAsTable('each_branch', rows, BRANCH_TYPES, { isUnseen })},
      LATERAL (${selectAt(branch, sql`each_branch.today`)} OFFSET 0) at_branch`;
};

/**
 * `atEachBranch` as a select for `queryPage`. Each branch gives up to a page of rows, so costly columns belong in
 * `lookUps`. A lone branch stays a value, which lets the planner allow for its size, unless it `isUnseen`.
 */
export const mergedBranches = (branches, selectAt, { isUnseen } = {}) => {
  if (branches.length === 1) {
    const [{ id, timeZone }] = branches;
    return selectAt({ id: isUnseen ? unseen(id) : id, timeZone });
  }
  return firstRowsOf =>
    atEachBranch(branches, branch => firstRowsOf(selectAt(branch)), { isUnseen });
};
