import { isNewsToCustomer, isOnlyInPart } from '@ambervial/domain/orders/news';
import { Order } from '../../../db/models/index.js';
import { enqueue } from '../../../jobs/queue.js';
import { sendMail } from '../../../mail.js';

// Someone who has the app open and answers at once needs no mail.
const WAIT_SECONDS = 300;

export const mailCustomerLater = async (order, step, { status, version }) => {
  if (isNewsToCustomer(order, step, status)) {
    await enqueue('mail-order-news', { orderId: order.id, version }, { startAfter: WAIT_SECONDS });
  }
};

const templateFor = order =>
  ['ready', 'out_for_delivery'].includes(order.status) && isOnlyInPart(order)
    ? `orders.mail.inPart.${order.status}`
    : `orders.mail.${order.status}`;

/** Says where an order stands, unless it has moved on since. The mail names no product and no reason. */
export const mailCustomer = async ({ orderId, version }) => {
  const order = await Order.findOne({
    where: { id: orderId, version },
    include: ['lines', 'tenant', { association: 'profile', where: { deletionRequestedAt: null } }],
  });
  if (order) {
    await sendMail({
      to: order.profile.email,
      language: order.profile.language,
      template: templateFor(order),
      values: { number: order.number, pharmacy: order.tenant.publicName },
    });
  }
};
