import { isNewsToCustomer } from '@ambervial/domain/orders/news';
import { rejectedLines } from '@ambervial/domain/orders/suppliedLines';
import { queryRow, sql } from '../../../db/query.js';
import { enqueue } from '../../../jobs/queue.js';
import { sendMail } from '../../../mail.js';
import { briefLines } from './saveLines.js';

// Someone who has the app open and answers at once needs no mail.
const WAIT_SECONDS = 300;

export const mailCustomerLater = async (order, step, { status, version }) => {
  if (isNewsToCustomer(order, step, status)) {
    await enqueue('mail-order-news', { orderId: order.id, version }, { startAfter: WAIT_SECONDS });
  }
};

const templateFor = order =>
  ['ready', 'out_for_delivery'].includes(order.status) && rejectedLines(order).length > 0
    ? `orders.mail.inPart.${order.status}`
    : `orders.mail.${order.status}`;

/** Says where an order stands, unless it has moved on since. The mail names no product and no reason. */
export const mailCustomer = async ({ orderId, version }) => {
  const news = await queryRow(sql`
    SELECT p.email, p.language, o.status, o.number, ${briefLines} AS lines, t.public_name AS pharmacy
    FROM orders o JOIN profiles p ON p.id = o.profile_id JOIN tenants t ON t.id = o.tenant_id
    WHERE o.id = ${orderId} AND o.version = ${version} AND p.deletion_requested_at IS NULL`);
  if (news) {
    const { email: to, language, number, pharmacy } = news;
    await sendMail({ to, language, template: templateFor(news), values: { number, pharmacy } });
  }
};
