import { join, raw, sql } from '../../../../db/query.js';

/** What a table of names gives for a column's value. */
export const lookUp = (names, column) => sql`${JSON.stringify(names)}::jsonb ->> ${raw(column)}`;

/** `account` is a name, or SQL that gives one. `amount` is an expression over the source's columns. */
export const debit = (account, amount) => ({ account, amount });

export const credit = (account, amount) => debit(account, `-(${amount})`);

export const mayPostTo = (accounts, { lines }) =>
  lines.some(({ account }) => typeof account !== 'string' || accounts.includes(account));

const asRow = ({ account, amount }) => sql`((${account})::text, ${raw(amount)})`;

/**
 * Selects the `lines` that each row of a `source` posts, where the source has a `branch_id` and a `date`.
 * Postings of one branch, date, `kind` and `document` make one entry, in which each account's are added up.
 */
export const postings = (
  { branchIds, from, to },
  { source, kind, document = '', reference = null, lines },
) => sql`
  SELECT branch_id, date, (${kind})::text AS kind, (${document})::text AS document, (${reference})::text AS reference,
    line.account, line.posted AS amount
  FROM (${source}) source, LATERAL (VALUES ${join(lines.map(asRow))}) line (account, posted)
  WHERE branch_id = ANY(${branchIds}::uuid[]) AND date BETWEEN ${from} AND ${to}`;
