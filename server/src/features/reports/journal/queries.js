import { ACCOUNTS, ENTRY_KINDS } from '@ambervial/domain/books/accounts';
import { join, queryRows, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { MONEY_RULES } from './moneyPostings/queries.js';
import { mayPostTo, postedSums, postings } from './postings/queries.js';
import { stockRules } from './stockPostings/queries.js';

const ofAllRules = (select, scope, accounts = ACCOUNTS) =>
  join(
    [...MONEY_RULES, ...stockRules(scope)]
      .filter(rule => mayPostTo(accounts, rule))
      .map(rule => select(scope, rule)),
    ' UNION ALL ',
  );

/** By what `amount` a period changed each `account` of those asked for. A debit is positive. */
export const sumAccounts = (scope, accounts = ACCOUNTS) =>
  queryRows(sql`
    SELECT account, sum(amount) AS amount FROM (${ofAllRules(postedSums, scope, accounts)}) posted
    WHERE account = ANY(${accounts}) GROUP BY account HAVING sum(amount) <> 0`);

/** Entries with their `{account, amount}` lines, the earliest first. The cursor's first key is a date. */
export const pageOfEntries = (scope, page) =>
  queryPage(
    sql`
      SELECT md5(concat(branch_id, date, kind, document))::uuid AS entry_id, branch_id, date, kind,
        array_position(${ENTRY_KINDS}::text[], kind) AS place, nullif(max(reference), '') AS reference,
        json_agg(json_build_object('account', account, 'amount', amount::text)) AS lines
      FROM (
        SELECT branch_id, date, kind, document, account, max(reference) AS reference, sum(amount) AS amount
        FROM (${ofAllRules(postings, scope)}) posted GROUP BY 1, 2, 3, 4, 5 HAVING sum(amount) <> 0
      ) lines
      GROUP BY branch_id, date, kind, document`,
    { by: ['date', 'place', 'entry_id'], hidden: ['place'] },
    page,
  );
