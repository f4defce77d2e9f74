import { found } from '@ambervial/domain/errors';
import { roleCan } from '@ambervial/domain/roles';
import { queryRow, queryRows, sql, when } from '../../../db/query.js';
import { FileReply } from '../../../http/FileReply.js';
import { audit } from '../../identity/audit/audit.js';
import { visibleTo } from '../customerOrders/findOrder.js';

const MOST_EARLIER_USES = 5;

const pageColumns = sql`page.id, page.order_id, page.width, page.height, '/prescriptions/' || page.id AS path`;

const earlierUses = ({ tenantId, number }) => sql`ARRAY(
  SELECT json_build_object('number', o.number, 'status', o.status, 'submittedAt', o.submitted_at) FROM orders o
  WHERE o.id = ANY(ARRAY(SELECT order_id FROM prescriptions WHERE fingerprint = page.fingerprint))
    AND o.tenant_id = ${tenantId} AND o.number < ${number}
  ORDER BY o.status IN ('rejected', 'cancelled'), o.number DESC LIMIT ${MOST_EARLIER_USES}) AS earlier_uses`;

export const findPage = async id =>
  found(await queryRow(sql`SELECT ${pageColumns} FROM prescriptions page WHERE id = ${id}`));

/** An order's pages. Reviewers also learn where each was used before, and other staff get none. */
export const prescriptionsOf = (order, staff) =>
  staff && !roleCan(staff.role, 'read', 'review')
    ? []
    : queryRows(sql`
        SELECT ${pageColumns} ${when(staff, sql`, ${earlierUses(order)}`)}
        FROM prescriptions page WHERE order_id = ${order.id} ORDER BY created_at`);

export const readPrescriptionImage = async ({ person, staff }, id) => {
  const { image, number, branchId } = found(
    await queryRow(sql`
      SELECT page.image, o.number, o.branch_id FROM prescriptions page JOIN orders o ON o.id = page.order_id
      WHERE page.id = ${id} AND ${visibleTo({ person, staff })}`),
  );
  if (staff) {
    await audit(staff, 'prescription.viewed', { id, branchId }, { number });
  }
  return new FileReply({ name: 'prescription.jpg', content: image });
};
