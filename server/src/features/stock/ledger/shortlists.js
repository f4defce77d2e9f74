import { EXPIRING_DAYS } from '@ambervial/domain/stock/status';
import { addDays } from '@ambervial/domain/time';
import { sql, unseen } from '../../../db/query.js';
import { todayAt } from './sellable.js';

// Each selects product ids from indexes, so that `joinStock` need not visit the whole catalogue.

const onHandUntil = (branch, days) => sql`
  SELECT product_id FROM stock_batches
  WHERE branch_id = ${branch.id} AND has_units AND expiry <= ${unseen(addDays(todayAt(branch), days), 'date')}`;

/** Products with units that have expired or soon will. */
export const expiringSoon = branch => onHandUntil(branch, EXPIRING_DAYS);

/** Products whose open units may not all be sellable. */
const partlyHeld = branch => sql`
  SELECT product_id FROM reservations WHERE branch_id = ${branch.id}
  UNION ALL SELECT product_id FROM recalls WHERE tenant_id = ${branch.tenantId}
  UNION ALL ${onHandUntil(branch, -1)}`;

const levelsOrHeld = (branch, condition) => sql`
  SELECT product_id FROM stock_levels WHERE branch_id = ${branch.id} AND ${condition}
  UNION ALL ${partlyHeld(branch)}`;

export const mayBeLow = branch => levelsOrHeld(branch, sql`is_low AND NOT is_out`);

export const mayBeOut = branch => levelsOrHeld(branch, sql`is_low AND is_out`);

/** Products that may not last for `days`, or that someone waits for. */
export const mayRunShort = (branch, days) => sql`
  ${levelsOrHeld(branch, sql`lasts_days <= ${days}`)}
  UNION ALL SELECT product_id FROM stock_alerts WHERE branch_id = ${branch.id}`;
