import { queryRow, sql } from '../../../db/query.js';

/**
 * An account's balance without its `later` entries. It counts back from what is open now, so that a recent statement
 * costs the same however long the history is.
 */
const balanceWithout = async ({ partyId, branchIds }, later) => {
  const entries = sql`balance_entries WHERE party_id = ${partyId} AND branch_id = ANY(${branchIds})`;
  const { balance } = await queryRow(sql`
    SELECT (SELECT coalesce(sum(open_amount), 0) FROM ${entries} AND open_amount <> 0)
      - (SELECT coalesce(sum(amount), 0) FROM ${entries} AND ${later}) AS balance`);
  return balance;
};

/** The balance before an entry, or without an `id`, at the start of a date. */
export const readBalanceBefore = (account, { date, id = 0 }) =>
  balanceWithout(account, sql`(date, id) >= (${date}::date, ${id}::bigint)`);

export const readBalanceAfter = (account, date) =>
  balanceWithout(account, sql`date > ${date ?? 'infinity'}::date`);
