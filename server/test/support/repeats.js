import { draftOrder } from './orders.js';
import { createLinkedPatient } from './patients.js';
import { createPerson, createPharmacy } from './people.js';
import { dispense, drawOf, handOver, itemOf, prescribe } from './prescriptions.js';
import { createStockedProduct } from './products.js';

export const stockTablets = (pharmacy, details) =>
  createStockedProduct(pharmacy, {
    name: 'Amlodipine',
    strength: '5 mg',
    form: 'Tablet',
    packSize: 28,
    rxRequired: true,
    ...details,
  });

/** An item whose label says one tablet at 08:00, unless `details` say otherwise. */
export const labelled = (product, details) =>
  itemOf(product, { regimen: { times: ['08:00'] }, directions: 'with food', ...details });

/** A pharmacy with a `customer` whose linked `patient` record has a `prescription` with one `item` of a `product`. */
export const openRepeats = async (itemDetails, productDetails) => {
  const pharmacy = await createPharmacy();
  const customer = await createPerson();
  const patient = await createLinkedPatient(pharmacy, customer);
  const product = await stockTablets(pharmacy, productDetails);
  const prescription = await prescribe(pharmacy, patient, [labelled(product, itemDetails)]);
  return { ...pharmacy, customer, patient, product, prescription, item: prescription.items[0] };
};

/** Dispenses an item at the counter and hands it over. Gives the sale. */
export const collect = async ({ pharmacist }, patient, item, units) =>
  handOver(pharmacist, await dispense(pharmacist, patient, [drawOf(item, units)]));

export const repeatLine = (item, quantity = { qty: 1 }) => ({
  productId: item.productId,
  prescriptionItemId: item.id,
  ...quantity,
});

/** `client` may be an `attempt`. */
export const submit = (client, draft) => client.post(`/orders/${draft.id}/submit`);

/** Sends an order for the scene's item, with no photo. */
export const orderRepeat = async (scene, quantity) =>
  submit(
    scene.customer,
    await draftOrder(scene.customer, scene, [repeatLine(scene.item, quantity)]),
  );

/** Approves an order's first line, unless the `decision` says otherwise. */
export const review = (client, order, decision) =>
  client.post(`/order-lines/${order.lines[0].id}/review`, {
    reviewStatus: 'approved',
    ...decision,
  });

export const ownItem = async customer =>
  (await customer.get('/me/prescriptions')).items[0].items[0];

export const offersOf = async customer => (await customer.get('/medicine-offers')).items;

export const medicinesOf = async customer => (await customer.get('/medicines')).items;
