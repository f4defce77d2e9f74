import { queryRow, queryRows, sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { atEachBranch } from '../../pharmacy/branches/queries.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';

// A correction may still lengthen a prescription that has just expired.
const DAYS_WATCHED_AFTER_EXPIRY = 90;

const owingsAt = (branch, today = todayAt(branch)) => sql`
  SELECT o.*, p.pack_size, full_name AS patient_name, phone, profile_id,
    json_build_object('id', p.id, 'name', p.name, 'strength', strength, 'form', form, 'packSize', p.pack_size) AS product
  FROM owings_at(${branch.id}, ${today}) o
    JOIN products p ON p.id = o.product_id JOIN patients ON patients.id = o.patient_id`;

/** Stock goes to whoever has waited longest, so that one box is not announced to three people. */
const owingsWithStock = (branch, today = todayAt(branch)) => sql`
  SELECT o.*, shelf.units AS units_in_stock,
    sum(owed_units) OVER (PARTITION BY product_id ORDER BY since, id) > shelf.units AS awaits_stock
  FROM (${owingsAt(branch, today)} OFFSET 0) o, LATERAL (
    SELECT sellable::float8 * o.pack_size + sellable_loose AS units
    FROM stock_of(o.branch_id, o.product_id, ${today})) shelf`;

export const owingsOf = (branch, patientId) =>
  queryRows(sql`${owingsAt(branch)} WHERE o.patient_id = ${patientId} ORDER BY since, o.id`);

export const pageOwings = (branch, page) =>
  queryPage(owingsWithStock(branch), { by: ['awaits_stock', 'since', 'id'] }, page);

const selectOwingCounts = (branch, today) => sql`
  SELECT ${branch.id}::uuid AS branch_id, count(*)::int AS open, count(*) FILTER (WHERE NOT awaits_stock)::int AS in_stock
  FROM (${owingsWithStock(branch, today)}) o`;

export const countOwings = branch => queryRow(selectOwingCounts(branch));

export const countOwingsByBranch = branches => queryRows(atEachBranch(branches, selectOwingCounts));

/**
 * Marks the owings of linked patients that stock now covers, and gives those that were not marked yet. A row that is
 * being changed is left for the next run, since the stock's lock may be held here and comes after the patient's.
 */
export const markOwingsTold = (branch, productIds) =>
  queryRows(sql`
    WITH due AS MATERIALIZED (
      SELECT * FROM (${owingsWithStock(branch)}) o
      WHERE NOT awaits_stock AND NOT told AND profile_id IS NOT NULL ${when(productIds, sql`AND product_id = ANY(${productIds})`)}
    ), free AS (
      SELECT due.* FROM due JOIN prescription_items i USING (id)
      WHERE i.told_at_units_left IS DISTINCT FROM due.units_left FOR NO KEY UPDATE OF i SKIP LOCKED
    )
    UPDATE prescription_items i SET told_at_units_left = free.units_left FROM free WHERE i.id = free.id
    RETURNING free.profile_id, free.branch_id, free.product_id`);

/** The items that a branch once owed, and that neither a cancelled order nor a correction will make it owe again. */
export const settledOwings = (branch, patientId) =>
  queryRows(sql`
    SELECT s.id, s.patient_id FROM prescription_item_states(${todayAt(branch)}) s
      JOIN filed_prescriptions f ON f.id = s.prescription_id
    WHERE owing_branch_id = ${branch.id} ${when(patientId, sql`AND s.patient_id = ${patientId}`)}
      AND owed_units = 0 AND waiting_units = 0
      AND (status <> 'expired' OR valid_until < ${todayAt(branch)}::date - ${DAYS_WATCHED_AFTER_EXPIRY}::int)`);

export const lastSupplyOf = itemId =>
  queryRow(sql`
    SELECT order_line_id, branch_id, forgone_units FROM order_supplies() WHERE prescription_item_id = ${itemId}
    ORDER BY ordered_at DESC LIMIT 1`);
