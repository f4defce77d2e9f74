import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { fileForm } from './client.js';

/** A small JPEG. The same `background` gives the same image. */
export const prescriptionImage = (background = 'ivory') =>
  sharp({ create: { width: 60, height: 80, channels: 3, background } })
    .jpeg()
    .toBuffer();

export const prescriptionForm = async (image, fields) =>
  fileForm('image', 'prescription.jpg', image ?? (await prescriptionImage()), fields);

/** The details that make an order a delivery, to a point about 110 m from the branch. */
export const deliveryNear = ({ branch }) => ({
  fulfilment: 'delivery',
  deliveryLat: branch.lat + 0.001,
  deliveryLng: branch.lng,
  deliveryNote: '4 Mill Lane, blue door',
});

export const draftOrder = (customer, { branch }, lines, details) =>
  customer.post('/orders', {
    id: randomUUID(),
    branchId: branch.id,
    fulfilment: 'pickup',
    lines,
    ...details,
  });

const rxLinesOf = order => order.lines.filter(line => line.reviewStatus === 'pending');

/** Submits `{productId, qty}` lines, with a prescription where one is needed. */
export const placeOrder = async (customer, pharmacy, lines, details) => {
  const draft = await draftOrder(customer, pharmacy, lines, details);
  if (rxLinesOf(draft).length > 0) {
    await customer.post(`/orders/${draft.id}/prescriptions`, await prescriptionForm());
  }
  return customer.post(`/orders/${draft.id}/submit`);
};

/** Places an order and has it approved or confirmed. Short stock leaves it partially available. */
export const readyOrder = async (customer, pharmacy, lines, details) => {
  const order = await placeOrder(customer, pharmacy, lines, details);
  for (const line of rxLinesOf(order)) {
    await pharmacy.pharmacist.post(`/order-lines/${line.id}/review`, { reviewStatus: 'approved' });
  }
  if (order.status === 'submitted') {
    await pharmacy.pharmacist.post(`/orders/${order.id}/confirm`);
  }
  return customer.get(`/orders/${order.id}`);
};

/** Shares the customer's health details for an order, and gives what they previewed. */
export const shareSnapshot = async (customer, order) => {
  const { content, fingerprint } = await customer.get('/me/snapshot');
  await customer.put(`/orders/${order.id}/snapshot`, { fingerprint });
  return content;
};
