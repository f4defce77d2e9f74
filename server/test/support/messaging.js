import { placeOrder } from './orders.js';
import { createLinkedPatient } from './patients.js';
import { createPerson, createPharmacy } from './people.js';
import { createProduct } from './products.js';
import { units } from './sales.js';

export const say = (client, thread, body) =>
  client.post(`/threads/${thread.id}/messages`, { body });

export const openOrderThread = async (customer, pharmacy) => {
  const order = await placeOrder(customer, pharmacy, [units(await createProduct(pharmacy))]);
  return customer.post('/threads', { orderId: order.id });
};

export const openPatientThread = async (person, pharmacy) =>
  person.post('/threads', { patientId: (await createLinkedPatient(pharmacy, person)).id });

/** A pharmacy as `createPharmacy` gives it, with a `customer` and the `thread` of their order. */
export const converse = async () => {
  const [pharmacy, customer] = [await createPharmacy(), await createPerson()];
  return { ...pharmacy, customer, thread: await openOrderThread(customer, pharmacy) };
};
