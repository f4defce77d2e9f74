import { Conflict, found, NotAllowed } from '@ambervial/domain/errors';
import { createOnce } from '../../../db/createOnce.js';
import { Order } from '../../../db/models/index.js';
import { queryRow, sql } from '../../../db/query.js';
import { lockTenant } from '../../pharmacy/settings/lockTenant.js';
import { listColleagues } from './colleagues.js';
import { findTeamThreadId } from './queries.js';
import { findThread } from './readThreads.js';
import { customerBranchesOf } from './threadScope.js';

const insertThread = ({ id, tenantId, orderId, branchId, subject, members }) =>
  queryRow(sql`
    WITH thread AS (
      INSERT INTO threads (id, tenant_id, order_id, branch_id, subject)
      VALUES (coalesce(${id}, gen_random_uuid()), ${tenantId}, ${orderId}, ${branchId}, ${subject})
      ON CONFLICT (order_id) DO NOTHING RETURNING id
    )
    INSERT INTO thread_members (thread_id, profile_id) SELECT DISTINCT id, unnest(${members}::uuid[]) FROM thread`);

const orderToDiscuss = async ({ person, staff }, id) => {
  if (staff && customerBranchesOf(staff).length === 0) {
    throw new NotAllowed();
  }
  const order = found(
    await Order.findOne({
      where: staff ? { id, branchId: customerBranchesOf(staff) } : { id, profileId: person.id },
    }),
  );
  if (!staff && !order.submittedAt) {
    throw new Conflict('messaging.draftOrder');
  }
  return found(order.submittedAt && order.profileId && order);
};

export const openOrderThread = async (caller, orderId) => {
  const { tenantId, branchId, profileId } = await orderToDiscuss(caller, orderId);
  await insertThread({ tenantId, branchId, orderId, members: [profileId] });
  const { id } = await queryRow(sql`SELECT id FROM threads WHERE order_id = ${orderId}`);
  return findThread(caller, id);
};

/** Starts a conversation among colleagues, unless the same people already have one on that subject. */
export const startStaffThread = (caller, { id, members, subject }) => {
  const { person, staff } = caller;
  if (!staff) {
    throw new NotAllowed();
  }
  const thread = { id, tenantId: staff.tenantId, subject, members: [person.id, ...members] };
  const findId = () => findTeamThreadId(person, thread);
  const find = async () => findThread(caller, await findId());

  return createOnce({
    id,
    sameAs: [staff.id, members, subject],
    find,
    create: async () => {
      // Two colleagues may write to each other at the same moment.
      await lockTenant(staff.tenantId);
      const { items: colleagues } = await listColleagues(staff);
      const known = new Set([person.id, ...colleagues.map(colleague => colleague.id)]);
      found(members.every(member => known.has(member)));
      if (!(await findId())) {
        await insertThread(thread);
      }
      return find();
    },
  });
};
