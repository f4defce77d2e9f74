import { randomInt, randomUUID } from 'node:crypto';
import { addDays, dateIn, DAY_MS } from '@ambervial/domain/time';
import { joinAndShare } from './consents.js';
import { createLongtimePatient } from './longtimePatient.js';
import { addMedicine } from './medicines.js';
import { deliveryNear, draftOrder, placeOrder, readyOrder, shareSnapshot } from './orders.js';
import { linkByCode } from './patientLinks.js';
import { createPerson } from './people.js';
import { createProduct, createStockedProduct } from './products.js';
import { importReadings } from './readingImports.js';
import { refund, units } from './sales.js';

const keepHealthRecord = async (customer, product) => {
  const synced = externalId => ({
    type: 'weight',
    value1: 70,
    takenAt: new Date(),
    source: 'device',
    externalId,
  });
  await customer.post('/measurements/bulk', { items: [synced('one'), synced('two')] });
  const { items } = await customer.get('/measurements?type=weight');
  await customer.delete(`/measurements/${items[0].id}`);
  await importReadings(customer, 'Date,kg\n2020-03-02,81.4');

  const medicine = await addMedicine(customer, {
    productId: product.id,
    addedAt: Date.now() - 3 * DAY_MS,
  });
  const yesterday = addDays(dateIn(Date.now(), 'UTC'), -1);
  await customer.post('/dose-logs', {
    medicineId: medicine.id,
    scheduledAt: `${yesterday}T08:00:00Z`,
    status: 'taken',
  });
};

const orderAndReturn = async (customer, pharmacy, lines, mention) => {
  const { pharmacist } = pharmacy;
  const delivery = { ...deliveryNear(pharmacy), deliveryNote: mention };
  const order = await placeOrder(customer, pharmacy, lines, delivery);
  await shareSnapshot(customer, order);
  await pharmacist.get(`/orders/${order.id}/snapshot`);
  const thread = await customer.post('/threads', { orderId: order.id });
  for (const writer of [customer, pharmacist]) {
    await writer.post(`/threads/${thread.id}/messages`, { body: mention });
  }
  await pharmacist.post(`/order-lines/${order.lines[0].id}/review`, {
    reviewStatus: 'approved',
    reviewNote: mention,
  });
  await pharmacist.post(`/orders/${order.id}/dispatch`);
  const payments = [
    { method: 'mobile_money', amount: order.total, paymentRef: customer.profile.phone },
  ];
  const { saleId } = await pharmacist.post(`/orders/${order.id}/deliver`, { payments });
  await refund(pharmacist, { id: saleId }, [{ ...lines[0], qty: 1 }], {
    method: 'mobile_money',
    reason: mention,
  });

  const undelivered = await readyOrder(customer, pharmacy, lines, delivery);
  await pharmacist.post(`/orders/${undelivered.id}/dispatch`);
  await pharmacist.put(`/orders/${undelivered.id}/door-payments`, { payments });
  await pharmacist.post(`/orders/${undelivered.id}/fail-delivery`, { reason: mention });
  await shareSnapshot(customer, await readyOrder(customer, pharmacy, lines));
  await draftOrder(customer, pharmacy, lines, delivery);
};

/** A customer with rows in every feature, who is named wherever someone can type. The pharmacy must deliver. */
export const createLongtimeCustomer = async pharmacy => {
  const { admin, branch } = pharmacy;
  const customer = await createPerson({
    fullName: `Zoë ${randomUUID().slice(0, 8)}`,
    phone: `+256 ${randomInt(1e8, 1e9)}`,
    homeBranchId: branch.id,
    healthConnectOn: true,
  });
  const { fullName, email, phone } = customer.profile;
  const product = await createStockedProduct(pharmacy, { rxRequired: true });

  await keepHealthRecord(customer, product);
  await linkByCode(pharmacy, await createLongtimePatient(pharmacy, customer.profile), customer);
  const { patientId } = await joinAndShare(customer, 'bp');
  await pharmacy.pharmacist.get(`/patients/${patientId}/shared-readings?type=bp`);
  await orderAndReturn(customer, pharmacy, [units(product, 2)], `${fullName}, ${email}, ${phone}`);
  await admin.post('/recalls', { productId: product.id, batchNo: 'A1', reason: 'Wrong label' });
  await customer.post('/stock-alerts', {
    branchId: branch.id,
    productId: (await createProduct(pharmacy)).id,
  });
  await admin.post('/invites', { email, role: 'cashier' });
  await customer.post('/auth/sign-in', { email, password: customer.password });
  await customer.post('/auth/codes', { email });
  return customer;
};
