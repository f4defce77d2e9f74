import { productLabel } from '@ambervial/domain/products/productLabel';
import { sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';

/** Notices, aliased `n`, with what their words need. */
export const noticeRows = sql`
  SELECT n.id, n.profile_id, n.kind, n.at, n.read_at, n.dismissed_at, n.product_id, p.name, p.strength,
    n.recall_id, r.batch_no, r.reason, r.lifted_at, r.lift_reason,
    n.branch_id, t.public_name AS pharmacy_name, b.name AS branch_name, b.address, b.phone, b.hours
  FROM notices n JOIN products p ON p.id = n.product_id
    JOIN branches b ON b.id = n.branch_id JOIN tenants t ON t.id = b.tenant_id
    LEFT JOIN recalls r ON r.id = n.recall_id`;

export const describeNotice = ({ name, strength, ...row }, t) => {
  const notice = { ...row, productName: productLabel({ name, strength }) };
  return {
    ...notice,
    title: t(`recalls.notice.${row.kind}.title`, notice),
    message: t(`recalls.notice.${row.kind}.message`, notice),
  };
};

export const listNotices = (person, { open, ...page }, t) =>
  queryPage(
    sql`${noticeRows} WHERE n.profile_id = ${person.id} ${when(open, sql`AND n.dismissed_at IS NULL AND NOT n.outdated`)}`,
    { by: ['at', 'id'], descending: true, toItem: row => describeNotice(row, t) },
    page,
  );
