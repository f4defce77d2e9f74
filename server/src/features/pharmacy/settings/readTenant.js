import { queryRow, sql } from '../../../db/query.js';

/** The pharmacy's settings, and which of the steps that set it up are done. */
export const readTenant = staff =>
  queryRow(sql`
    SELECT t.*, json_build_object(
      'products', EXISTS (SELECT FROM products WHERE tenant_id = ${staff.tenantId}),
      'stock', EXISTS (
        SELECT FROM branches b, LATERAL (SELECT FROM stock_batches WHERE branch_id = b.id ORDER BY expiry LIMIT 1) batch
        WHERE b.tenant_id = t.id),
      'staff', EXISTS (SELECT FROM invites WHERE tenant_id = t.id)
        OR EXISTS (SELECT FROM memberships WHERE tenant_id = t.id OFFSET 1)) AS checklist
    FROM tenants t WHERE t.id = ${staff.tenantId}`);
