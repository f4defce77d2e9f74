import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { onAccount, openAccount } from '../support/credit.js';
import { deliveryNear, readyOrder } from '../support/orders.js';
import { createLinkedPatient, createPatient } from '../support/patients.js';
import { createBranch, createPerson, createStaff } from '../support/people.js';
import { dispense, drawOf, handOver, openDispensary } from '../support/prescriptions.js';
import { createStockedProduct } from '../support/products.js';
import { approvalBy, auditTrailOf, openCounter, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const NEEDS_APPROVAL = [422, 'sales.needsApproval.credit'];

test('nobody has credit until a pharmacist, admin or finance officer sets a limit', async () => {
  const shop = await openAccount({ creditLimit: undefined });
  const { cashier, pharmacist, finance, admin, patient, owe, balance } = shop;
  const path = `/patients/${patient.id}`;
  assert.deepEqual([patient.creditLimit, patient.balance], [null, '0.00']);
  await assertRefused(owe(5, {}, pharmacist.attempt), 422, 'credit.noLimit');
  await assertRefused(owe(5, { patientId: null }, cashier.attempt), 422, 'balances.needsPatient');

  await assertRefused(cashier.attempt.patch(path, { creditLimit: 50 }), 403);
  await assertRefused(cashier.attempt.post('/patients', { fullName: 'Ruth', creditLimit: 0 }), 403);
  await assertRefused(finance.attempt.patch(path, { creditLimit: 50, allergies: [] }), 403);
  await assertRefused(admin.attempt.patch(path, { creditLimit: '50.001' }), 422);

  const { id, fullName } = patient;
  assert.deepEqual(await finance.patch(path, { creditLimit: 50 }), {
    ...{ id, fullName, phone: null },
    ...{ creditLimit: '50.00', balance: '0.00' },
  });
  await owe(50);
  await admin.patch(path, { creditLimit: null });
  assert.equal(await balance(), '50.00');
  const actions = (await auditTrailOf(patient)).map(([action]) => action);
  assert.deepEqual(actions, ['patient.added', 'patient.limitSet', 'patient.creditStopped']);
});

test('passing the limit needs approval, which is audited once however often the sale is sent', async () => {
  const { cashier, pharmacist, owe, balance } = await openAccount();
  await owe(100);
  await assertRefused(owe(1, {}, cashier.attempt), ...NEEDS_APPROVAL);
  await assertRefused(owe(1, { withinLimit: true }, pharmacist.attempt), ...NEEDS_APPROVAL);

  const approved = { id: randomUUID(), approval: approvalBy(pharmacist) };
  const sale = await owe(1, approved);
  assert.deepEqual(await owe(1, approved), sale);
  assert.deepEqual([sale.receiptNo, await balance()], [2, '101.00']);
  assert.deepEqual(await auditTrailOf(sale), [['sale.creditApproved', pharmacist.membershipId]]);
});

test('with a limit of 100, of two tills that put 60 on account at once one needs approval', async () => {
  const shop = await openAccount();
  const elsewhere = { tenant: shop.tenant, branch: await createBranch(shop.tenant) };
  const colleague = await createStaff(elsewhere, 'cashier');
  const product = await createStockedProduct(
    { ...shop, ...elsewhere },
    { name: 'Zinc', price: '60' },
  );

  for (const [client, extra] of [[shop.cashier], [colleague, { lines: [units(product)] }]]) {
    const { id: patientId } = await createPatient(shop, { creditLimit: '100' });
    const replies = await Promise.all([
      shop.owe(60, { patientId }, shop.cashier.attempt),
      shop.owe(60, { patientId, ...extra }, client.attempt),
    ]);
    const [sold, refused] = replies.sort((one, other) => one.status - other.status);
    assert.equal(sold.status, 201);
    await assertRefused(refused, ...NEEDS_APPROVAL);
    assert.equal((await client.get(`/patients/${patientId}`)).balance, '60.00');
  }
});

test('a dispensing goes on the account of its patient, and waits while that is refused', async () => {
  const { pharmacist, cashier, patient, item } = await openDispensary();
  const path = `/patients/${patient.id}`;
  const order = await dispense(pharmacist, patient, [drawOf(item)]);
  const payments = [onAccount(order.total)];

  await pharmacist.patch(path, { creditLimit: 0 });
  await assertRefused(handOver(cashier.attempt, order, { payments }), ...NEEDS_APPROVAL);
  await pharmacist.patch(path, { creditLimit: order.total });
  await handOver(cashier, order, { payments });
  assert.equal((await cashier.get(path)).balance, order.total);
});

test('a delivery on account is held to the limit, as a sale at the till is', async () => {
  const shop = await openCounter({ price: '30.00' }, { deliveryEnabled: true });
  const { admin, cashier, pharmacist } = shop;
  const customer = await createPerson();
  const path = `/patients/${(await createLinkedPatient(shop, customer)).id}`;
  const order = await readyOrder(customer, shop, shop.lines, {
    ...deliveryNear(shop),
    recipient: 'self',
  });
  await admin.post(`/orders/${order.id}/dispatch`);
  const sale = { id: randomUUID(), payments: [onAccount(30)] };
  const deliver = (client, more) =>
    client.post(`/orders/${order.id}/deliver`, { ...sale, ...more });
  const approval = approvalBy(pharmacist);

  await assertRefused(deliver(cashier.attempt), 422, 'credit.noLimit');
  await pharmacist.patch(path, { creditLimit: '20' });
  await assertRefused(deliver(cashier.attempt), ...NEEDS_APPROVAL);
  await assertRefused(deliver(pharmacist.attempt, { withinLimit: true }), ...NEEDS_APPROVAL);
  const mistyped = { approval: { ...approval, pin: '000000' } };
  await assertRefused(deliver(cashier.attempt, mistyped), 422, 'sales.wrongPin');
  await deliver(cashier, { approval });
  await deliver(cashier);
  assert.equal((await cashier.get(path)).balance, '30.00');
  assert.deepEqual(await auditTrailOf(sale), [['sale.creditApproved', pharmacist.membershipId]]);
});
