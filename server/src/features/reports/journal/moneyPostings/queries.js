import {
  ACCOUNT_OF_CATEGORY,
  ACCOUNT_OF_METHOD,
  ACCOUNT_OF_PARTY,
} from '@ambervial/domain/books/accounts';
import { sql } from '../../../../db/query.js';
import { credit, debit, lookUp } from '../postings/queries.js';

const METHOD = lookUp(ACCOUNT_OF_METHOD, 'method');
const PARTY = lookUp(ACCOUNT_OF_PARTY, 'party');
const CATEGORY = lookUp(ACCOUNT_OF_CATEGORY, 'category');

// A close has already booked such cash as its difference, which the late record now explains.
const MONEY = sql`CASE WHEN in_closed_count THEN 'cash_differences' ELSE ${METHOD} END`;

const SALES = [
  {
    source: sql`SELECT * FROM daily_sales`,
    lines: [
      credit('sales', 'total - tax'),
      credit('tax_on_sales', 'tax'),
      credit('rounding', 'rounding'),
      debit('cost_of_goods', 'cost'),
      credit('stock', 'cost'),
    ],
  },
  { source: sql`SELECT * FROM daily_payments`, lines: [debit(METHOD, 'taken - refunded')] },
  {
    source: sql`
      SELECT branch_id, date, sum(amount) AS amount FROM balance_entries
      WHERE kind IN ('sale', 'refund') AND party = 'insurer' GROUP BY 1, 2`,
    lines: [debit('insurers', 'amount'), credit('insurance_references', 'amount')],
  },
].map(rule => ({ ...rule, kind: 'sales' }));

// Money at one branch may settle a balance at another. Where it does not, the lines between branches cancel out.
const PAYMENTS = [
  {
    source: sql`
      SELECT p.branch_id, p.business_date AS date, p.party, p.party_id, p.method, p.rounding,
        coalesce(p.cancels_id, p.id) AS document_id, p.cancels_id IS NOT NULL AS is_correction,
        CASE p.party WHEN 'supplier' THEN -p.amount ELSE p.amount END AS received,
        p.in_closed_count OR p.method = 'cash' AND p.till_date IS NULL AND (
          SELECT till_date IS NOT NULL OR in_closed_count FROM party_payments WHERE id = p.cancels_id) AS in_closed_count
      FROM party_payments p`,
    lines: [
      debit(MONEY, 'received'),
      credit('rounding', 'rounding'),
      credit('between_branches', 'received - rounding'),
    ],
  },
  {
    source: sql`
      SELECT *, CASE party WHEN 'supplier' THEN amount ELSE -amount END AS received
      FROM balance_entries WHERE kind = 'payment'`,
    lines: [debit('between_branches', 'received'), credit(PARTY, 'received')],
  },
].map(rule => ({
  ...rule,
  kind: sql`CASE WHEN is_correction THEN 'payment_cancelled' ELSE 'payment' END`,
  document: sql`document_id`,
  // The journal leaves the pharmacy, so it never names a patient.
  reference: sql`concat_ws(' · ',
    (SELECT name FROM suppliers WHERE id = source.party_id),
    (SELECT reference FROM party_payments WHERE id = document_id AND party <> 'patient'))`,
}));

// A rebill is one party's credit and another's charge, so it writes nothing off.
const DEBTS = {
  kind: sql`kind`,
  source: sql`
    SELECT branch_id, date, kind, party, sum(amount) AS amount FROM balance_entries
    WHERE kind IN ('write_off', 'rebill') GROUP BY 1, 2, 3, 4`,
  lines: [debit(PARTY, 'amount'), credit('debts_written_off', 'amount')],
};

const EXPENSES = {
  kind: sql`kind`,
  document: sql`id`,
  reference: sql`note`,
  source: sql`
    SELECT id, branch_id, category, method, note, in_closed_count, 'expense' AS kind, business_date AS date, amount
    FROM expenses
    UNION ALL
    SELECT id, branch_id, category, method, note, in_closed_count, step.*
    FROM removed_expenses, LATERAL (VALUES ('expense', business_date, amount), ('expense_removed', removed_on, -amount)) step`,
  lines: [debit(CATEGORY, 'amount'), credit(MONEY, 'amount')],
};

const CASH_MOVES = {
  kind: 'cash_move',
  document: sql`id`,
  reference: sql`reason`,
  source: sql`
    SELECT id, branch_id, business_date AS date, reason, 'cash' AS method, till_date IS NULL AS in_closed_count,
      CASE direction WHEN 'in' THEN amount ELSE -amount END AS received
    FROM cash_moves`,
  lines: [debit(MONEY, 'received'), credit('cash_moved', 'received')],
};

// A close's difference includes those of its shifts.
const DAY_CLOSES = {
  kind: 'cash_count',
  source: sql`SELECT * FROM day_closes`,
  lines: [debit('cash', 'diff'), credit('cash_differences', 'diff')],
};

export const MONEY_RULES = [...SALES, ...PAYMENTS, DEBTS, EXPENSES, CASH_MOVES, DAY_CLOSES];
