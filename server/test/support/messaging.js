import { placeOrder } from './orders.js';
import { createProduct } from './products.js';
import { units } from './sales.js';

export const say = (client, thread, body) =>
  client.post(`/threads/${thread.id}/messages`, { body });

export const openOrderThread = async (customer, pharmacy) => {
  const order = await placeOrder(customer, pharmacy, [units(await createProduct(pharmacy))]);
  return customer.post('/threads', { orderId: order.id });
};
