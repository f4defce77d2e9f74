import { branchIdsOf } from '@ambervial/domain/branchReach';
import { roleCan } from '@ambervial/domain/roles';
import { sql } from '../../../db/query.js';

export const customerBranchesOf = staff =>
  roleCan(staff.role, 'write', 'customerThreads') ? branchIdsOf(staff) : [];

/** For each kind of thread that the caller may see: a FROM and WHERE over `t`, and the last number read. */
export const threadScopes = ({ person, staff }) => {
  const asMember = join =>
    sql`threads t ${join} thread_members me ON me.thread_id = t.id AND me.profile_id = ${person.id}`;
  const readNumber = sql`coalesce(me.read_number, t.last_number)`;

  if (!staff) {
    return {
      customers: { readNumber, source: sql`${asMember(sql`JOIN`)} WHERE t.order_id IS NOT NULL` },
    };
  }
  const seesWholeTenant = roleCan(staff.role, 'read', 'admin') && !staff.branchId;
  return {
    customers: {
      readNumber: sql`t.staff_read_number`,
      source: sql`threads t WHERE t.tenant_id = ${staff.tenantId} AND t.branch_id = ANY(${customerBranchesOf(staff)})`,
    },
    staff: {
      readNumber,
      source: sql`${asMember(seesWholeTenant ? sql`LEFT JOIN` : sql`JOIN`)} WHERE t.tenant_id = ${staff.tenantId} AND t.order_id IS NULL`,
    },
  };
};
