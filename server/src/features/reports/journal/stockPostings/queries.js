import { addDays, spanOfDates } from '@ambervial/domain/time';
import { sql } from '../../../../db/query.js';
import { atEachBranch } from '../../../pharmacy/branches/queries.js';
import { clockAt } from '../../../sales/receipts/queries.js';
import { credit, debit } from '../postings/queries.js';

// Every move is posted, so `stock` always equals the valuation. Sales, invoices and credit notes show their goods
// in their own entries, so that much is taken out of the day's moves, and only the rest makes an entry.

const against = (kind, account, ...sources) =>
  sources.map(source => ({
    kind,
    source,
    lines: [debit('stock', 'value'), credit(account, 'value')],
  }));

const movesOf = (...reasons) => sql`SELECT * FROM daily_move_values WHERE reason = ANY(${reasons})`;

const INVOICES = {
  kind: sql`CASE WHEN correction_id IS NULL THEN 'invoice' ELSE 'invoice_corrected' END`,
  document: sql`coalesce(correction_id, delivery_id)`,
  reference: sql`concat_ws(' · ', (SELECT name FROM suppliers WHERE id = supplier_id), invoice_no)`,
  source: sql`
    SELECT c.*, business_date AS date, invoice_no, counts_as_paid
    FROM delivery_charges c JOIN deliveries d ON d.id = delivery_id`,
  lines: [
    debit('stock', 'net'),
    debit('tax_on_purchases', 'tax'),
    credit(sql`CASE WHEN counts_as_paid THEN 'stock_brought_in' ELSE 'suppliers' END`, 'net + tax'),
  ],
};

// The credit goes to the branch that was charged, which may not be the one that sent the goods back.
const creditsAt = branchId => sql`
  SELECT ${branchId} AS branch_id, c.business_date AS date, c.net, c.tax, r.id, number, supplier_id,
    CASE WHEN c.branch_id = r.branch_id THEN 'stock' ELSE 'between_branches' END AS goods
  FROM return_credits c JOIN supplier_returns r ON r.id = supplier_return_id`;

const RETURNS = [
  {
    kind: 'credit_note',
    document: sql`id`,
    reference: sql`concat_ws(' · ', (SELECT name FROM suppliers WHERE id = supplier_id), number)`,
    source: creditsAt(sql`c.branch_id`),
    lines: [
      debit('suppliers', 'net + tax'),
      credit('tax_on_purchases', 'tax'),
      credit(sql`goods`, 'net'),
    ],
  },
  {
    kind: 'goods_returned',
    source: creditsAt(sql`r.branch_id`),
    lines: [debit(sql`goods`, 'net'), credit('stock_written_off', 'net')],
  },
  ...against('goods_returned', 'stock_written_off', movesOf('supplier_return')),
];

const MOVES = [
  ...against(
    'couriers',
    'with_couriers',
    movesOf('sale', 'return'),
    sql`SELECT branch_id, date, cost AS value FROM daily_sales`,
  ),
  ...against(
    'stock_in',
    'stock_brought_in',
    movesOf('receive', 'correction'),
    sql`SELECT branch_id, business_date AS date, -net AS value FROM delivery_charges`,
  ),
  ...against('stock_loss', 'stock_written_off', movesOf('adjust', 'expire', 'quarantine')),
  ...against('cost_correction', 'cost_of_goods', movesOf('recost')),
  ...against('transfer', 'between_branches', movesOf('transfer')),
];

/** Goods stay in their sender's `stock` until the transfer is closed. */
const inTransit = (branch, { start, end }) => sql`
  SELECT from_branch_id AS branch_id, ${clockAt(branch, sql`step.at`)}::date AS date, sign * l.value AS value
  FROM transfers t, LATERAL (VALUES (sent_at, 1), (closed_at, -1)) step (at, sign),
    LATERAL (SELECT sum(value) AS value FROM transfer_lines WHERE transfer_id = t.id) l
  WHERE tenant_id = ${branch.tenantId} AND from_branch_id = ${branch.id}
    AND sent_at < ${end} AND (closed_at IS NULL OR closed_at >= ${start})`;

/** A corrected cost is the buying branch's, also where its goods have moved to another. */
const correctedElsewhere = (branch, { start, end }) => sql`
  SELECT ${branch.id}::uuid AS branch_id, ${clockAt(branch, sql`m.at`)}::date AS date,
    CASE origin.branch_id WHEN ${branch.id} THEN m.value ELSE -m.value END AS value
  FROM stock_moves m
  JOIN stock_batches b ON b.id = m.batch_id AND b.id <> b.origin_id
  JOIN stock_batches origin ON origin.id = b.origin_id
  WHERE m.reason = 'correction' AND m.at >= ${start} AND m.at < ${end}
    AND m.branch_id = ANY(ARRAY(SELECT id FROM branches WHERE tenant_id = ${branch.tenantId}))
    AND ${branch.id} IN (m.branch_id, origin.branch_id)`;

export const stockRules = ({ branches, from, to }) => {
  // A day to spare on each side covers every time zone.
  const span = spanOfDates(addDays(from, -1), addDays(to, 1), 'UTC');
  return [
    INVOICES,
    ...RETURNS,
    ...MOVES,
    ...against(
      'transfer',
      'between_branches',
      atEachBranch(branches, branch => inTransit(branch, span)),
    ),
    {
      kind: 'stock_in',
      source: atEachBranch(branches, branch => correctedElsewhere(branch, span)),
      lines: [debit('between_branches', 'value'), credit('stock_brought_in', 'value')],
    },
  ];
};
