import { queryRows, sql } from '../../../db/query.js';

/** Ends an order's sharing. The record of who looked stays. */
export const forgetSnapshot = orderId =>
  queryRows(sql`DELETE FROM snapshots WHERE order_id = ${orderId}`);
