import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Order } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createPatient } from '../support/patients.js';
import { createBranch, createPerson, createPharmacy, createStaff } from '../support/people.js';
import { attemptSale, openCounter, refund, sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a sale to a patient is in their history at every branch, with what came back', async () => {
  const pharmacy = await openCounter();
  const { tenant, cashier, finance, product, lines } = pharmacy;
  const { id: patientId, fullName } = await createPatient(pharmacy);
  const sale = await sell(cashier, [units(product, 3)], { patientId });
  await sell(cashier, lines);
  await refund(pharmacy.admin, sale, lines);

  assert.deepEqual([sale.patientId, sale.patientName], [patientId, fullName]);
  assert.equal((await cashier.get(`/sales/${sale.id}`)).patientName, fullName);
  assert.equal((await finance.get(`/sales/${sale.id}`)).patientName, null);

  const branch = await createBranch(tenant, { name: 'Elsewhere' });
  const elsewhere = await createStaff({ tenant, branch }, 'pharmacist');
  const { items } = await elsewhere.get(`/patients/${patientId}/history`);
  assert.deepEqual(
    items.map(({ id, branchName, items: [line] }) => [id, branchName, line.qty, line.returnedQty]),
    [[sale.id, 'High Street', 3, 1]],
  );
});

test('a sale is refused for another pharmacy’s patient, or if it is sent again for someone else', async () => {
  const pharmacy = await openCounter();
  const { cashier, lines } = pharmacy;
  const stranger = await createPatient(await createPharmacy());
  await assertRefused(attemptSale(cashier, lines, { patientId: stranger.id }), 404);

  const { id } = await sell(cashier, lines);
  const patientId = (await createPatient(pharmacy)).id;
  await assertRefused(attemptSale(cashier, lines, { id, patientId }), 409, 'errors.idReused');
});

test('an order is sold to its own patient', async () => {
  const pharmacy = await openCounter();
  const { cashier, lines } = pharmacy;
  const [patient, other] = [await createPatient(pharmacy), await createPatient(pharmacy)];
  const { id: orderId } = await readyOrder(await createPerson(), pharmacy, lines);
  await Order.update({ patientId: patient.id }, { where: { id: orderId } });

  const forOther = attemptSale(cashier, undefined, { orderId, patientId: other.id });
  await assertRefused(forOther, 422, 'patients.notWhoItIsFor');
  assert.equal((await sell(cashier, undefined, { orderId })).patientId, patient.id);
});
