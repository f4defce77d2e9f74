import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@ambervial/domain/time';
import { Order, Sale } from '../../src/db/models/index.js';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { createPatient } from './patients.js';
import { createPharmacy } from './people.js';
import { createStockedProduct } from './products.js';
import { sell } from './sales.js';

/** An item of 28 tablets for 28 days, with no repeat unless `details` say otherwise. */
export const itemOf = (product, details) => ({
  productId: product.id,
  units: 28,
  repeats: 0,
  daysSupply: 28,
  directions: 'One tablet in the morning',
  ...details,
});

export const paperOf = ({ branch }, items, details) => ({
  id: randomUUID(),
  prescriber: 'Dr Amara Sesay',
  issuedOn: todayAt(branch),
  items,
  ...details,
});

export const prescribe = (pharmacy, patient, items, details) =>
  pharmacy.pharmacist.post(
    `/patients/${patient.id}/prescriptions`,
    paperOf(pharmacy, items, details),
  );

/** A line of a dispensing. Without `units` it is the item's next supply. */
export const drawOf = (item, units) => ({ prescriptionItemId: item.id, units });

/** `client` may be an `attempt`. */
export const dispense = (client, patient, lines, extra) =>
  client.post('/dispensings', { id: randomUUID(), patientId: patient.id, lines, ...extra });

export const handOver = (client, order, extra) =>
  sell(client, undefined, { orderId: order.id, ...extra });

/** An item as it stands now. */
export const reloadItem = async ({ pharmacist }, patient, { id }) =>
  (await pharmacist.get(`/patients/${patient.id}/prescriptions`)).items
    .flatMap(prescription => prescription.items)
    .find(item => item.id === id);

/** Moves a supply, and its sale if it has one, so many days into the past. */
export const backdateSupply = async (order, days) => {
  const at = new Date(Date.now() - days * DAY_MS);
  await Order.update({ submittedAt: at, statusAt: at }, { where: { id: order.id } });
  await Sale.update({ at }, { where: { orderId: order.id } });
};

/** Gives a pharmacy a `patient`, a `product` in boxes of 28, and a `prescription` with one `item` of it. */
export const fileOneItem = async (pharmacy, itemDetails, productDetails) => {
  const patient = await createPatient(pharmacy);
  const product = await createStockedProduct(pharmacy, {
    name: 'Amlodipine',
    strength: '5 mg',
    packSize: 28,
    price: '5.60',
    rxRequired: true,
    ...productDetails,
  });
  const prescription = await prescribe(pharmacy, patient, [itemOf(product, itemDetails)]);
  return { patient, product, prescription, item: prescription.items[0] };
};

/** A new pharmacy, with all that `fileOneItem` gives. */
export const openDispensary = async (...details) => {
  const pharmacy = await createPharmacy();
  return { ...pharmacy, ...(await fileOneItem(pharmacy, ...details)) };
};
