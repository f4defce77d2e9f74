import { join, raw, sql } from '../../../../db/query.js';

/** What a table of names gives for a column's value. */
export const lookUp = (names, column) => sql`${JSON.stringify(names)}::jsonb ->> ${raw(column)}`;

/** `account` is a name, or SQL that gives one. `amount` is an expression over the source's columns. */
export const debit = (account, amount) => ({ account, amount });

export const credit = (account, amount) => debit(account, `-(${amount})`);

export const mayPostTo = (accounts, { lines }) =>
  lines.some(({ account }) => typeof account !== 'string' || accounts.includes(account));

const isWithin = ({ branchIds, from, to }) =>
  sql`branch_id = ANY(${branchIds}::uuid[]) AND date BETWEEN ${from} AND ${to}`;

const asRow = ({ account, amount }) => sql`((${account})::text, ${raw(amount)})`;

/**
 * Selects the `lines` that each row of a `source` posts, where the source has a `branch_id` and a `date`.
 * Postings of one branch, date, `kind` and `document` make one entry, in which each account's are added up.
 */
export const postings = (scope, { source, kind, document = '', reference = null, lines }) => sql`
  SELECT branch_id, date, (${kind})::text AS kind, (${document})::text AS document, (${reference})::text AS reference,
    line.account, line.posted AS amount
  FROM (${source}) source, LATERAL (VALUES ${join(lines.map(asRow))}) line (account, posted)
  WHERE ${isWithin(scope)}`;

/** The sums of a rule's `postings`, as `account` and `amount`. Adding up comes first, since making lines is the slow part. */
export const postedSums = (scope, { source, lines }) => sql`
  SELECT line.* FROM (
    SELECT ARRAY[${join(lines.map(({ account }) => sql`(${account})::text`))}] AS accounts,
      ARRAY[${join(lines.map(({ amount }) => raw(`sum(${amount})`)))}] AS amounts
    FROM (${source}) source WHERE ${isWithin(scope)} GROUP BY 1
  ) sums, unnest(accounts, amounts) line (account, amount)`;
