import { prepared, queryRow, sql } from './query.js';

/** The next number in one of a tenant's series, such as 'order'. The series stays locked until commit. */
export const nextNumber = async (tenantId, series) => {
  const { value } = await queryRow(
    prepared(sql`
    INSERT INTO counters (tenant_id, series, value) VALUES (${tenantId}, ${series}, 1)
    ON CONFLICT (tenant_id, series) DO UPDATE SET value = counters.value + 1 RETURNING value`),
  );
  return value;
};
