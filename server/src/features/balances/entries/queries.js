import { prepared, queryRow, run, sql } from '../../../db/query.js';

/** Makes changes to one party's balance take turns, until commit. */
export const lockBalance = partyId =>
  run(prepared(sql`SELECT pg_advisory_xact_lock(hashtextextended(${`balance ${partyId}`}, 0))`));

/** Locks several balances, always in one order so that two callers cannot deadlock. */
export const lockBalances = async partyIds => {
  for (const partyId of [...new Set(partyIds)].sort()) {
    await lockBalance(partyId);
  }
};

/**
 * Adds an entry that is wholly open. Gives its `id`, and whether the party then `hasCredit` open at the branch.
 * It is one statement, since a sale's till is locked meanwhile.
 */
export const addOpenEntry = (membershipId, entry) => {
  const { party, partyId, branchId, kind, documentId, reference, date, dueDate, amount, note } =
    entry;
  return queryRow(
    prepared(sql`
    INSERT INTO balance_entries
      (party, party_id, branch_id, kind, document_id, reference, date, due_date, amount, open_amount, note, membership_id)
    VALUES (${party}, ${partyId}, ${branchId}, ${kind}, ${documentId}, ${reference}, ${date}, ${dueDate},
      ${amount}, ${amount}, ${note}, ${membershipId})
    RETURNING id, open_amount < 0 OR EXISTS (
      SELECT FROM balance_entries WHERE party_id = ${partyId} AND branch_id = ${branchId} AND open_amount < 0) AS has_credit`),
  );
};
