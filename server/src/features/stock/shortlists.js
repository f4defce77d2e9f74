import { EXPIRING_DAYS } from '@ambervial/domain/stock/status';
import { addDays } from '@ambervial/domain/time';
import { sql } from '../../db/query.js';
import { todayAt } from './sellable.js';

// Each selects product ids from indexes, so that `joinStock` need not visit the whole catalogue.

const onHandUntil = (branch, days) => sql`
  SELECT product_id FROM stock_batches
  WHERE branch_id = ${branch.id} AND has_units AND expiry <= ${addDays(todayAt(branch), days)}`;

/** Products with units that have expired or soon will. */
export const expiringSoon = branch => onHandUntil(branch, EXPIRING_DAYS);

/** Products whose units are few, or may not all be sellable. */
export const mayBeLow = branch => sql`
  SELECT product_id FROM stock_levels WHERE branch_id = ${branch.id} AND is_low
  UNION ALL SELECT product_id FROM reservations WHERE branch_id = ${branch.id}
  UNION ALL SELECT product_id FROM recalls WHERE tenant_id = ${branch.tenantId}
  UNION ALL ${onHandUntil(branch, -1)}`;

export const mayBeOut = branch => sql`
  ${mayBeLow(branch)}
  UNION ALL SELECT id FROM products WHERE tenant_id = ${branch.tenantId}
    AND NOT EXISTS (SELECT FROM stock_levels WHERE branch_id = ${branch.id} AND product_id = products.id)`;
