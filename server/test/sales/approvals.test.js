import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { createBranch, createStaff } from '../support/people.js';
import {
  approvalBy,
  attemptSale,
  auditTrailOf,
  openCounter,
  refund,
  saleOf,
  sell,
} from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a discount above the limit needs the PIN of an approver at that branch, and is audited', async () => {
  const { cashier, admin, pharmacist, tenant, lines } = await openCounter({ price: '100.00' });
  const elsewhere = await createStaff({ tenant, branch: await createBranch(tenant) }, 'pharmacist');
  const approvedBy = approval => attemptSale(cashier, lines, { discount: '10.01', approval });

  assert.deepEqual(await auditTrailOf(await sell(cashier, lines, { discount: '10' })), []);
  await assertRefused(approvedBy(), 422, 'sales.needsApproval.discount');
  await assertRefused(approvedBy({ ...approvalBy(admin), pin: '0000' }), 422, 'sales.wrongPin');
  await assertRefused(approvedBy(approvalBy(cashier)), 422, 'sales.notAnApprover');
  await assertRefused(approvedBy(approvalBy(elsewhere)), 422, 'sales.notAnApprover');
  assert.deepEqual(await auditTrailOf((await approvedBy(approvalBy(admin))).body), [
    ['sale.discountApproved', admin.membershipId],
  ]);
  assert.deepEqual(await auditTrailOf(await sell(pharmacist, lines, { discountPercent: 50 })), [
    ['sale.discountApproved', pharmacist.membershipId],
  ]);
  assert.deepEqual((await admin.get('/audit-logs')).items[0].details, {
    receiptNo: 3,
    discountAmount: '50.00',
    cashier: 'Sam the pharmacist',
  });
});

test('after five wrong PINs, the right one has to wait', async () => {
  const { cashier, admin, lines } = await openCounter();
  const approval = approvalBy(admin);
  await Promise.all(
    Array.from({ length: 5 }, () =>
      assertRefused(
        cashier.attempt.post('/approval-checks', { approval: { ...approval, pin: '0000' } }),
        422,
      ),
    ),
  );
  await assertRefused(attemptSale(cashier, lines, { discountPercent: 50, approval }), 429);
});

test('an Rx product needs a pharmacist’s sign-off and a prescription reference', async () => {
  const { cashier, admin, pharmacist, lines } = await openCounter({ rxRequired: true });
  const signed = { prescriptionRef: 'RX-204', approval: approvalBy(pharmacist) };

  await assertRefused(
    attemptSale(admin, lines, { ...signed, approval: null }),
    422,
    'sales.needsApproval.prescription',
  );
  await assertRefused(
    attemptSale(cashier, lines, { ...signed, approval: approvalBy(admin) }),
    422,
    'sales.needsApproval.prescription',
  );
  await assertRefused(attemptSale(pharmacist, lines), 422, 'sales.needsReference');
  const sale = await sell(cashier, lines, signed);
  assert.equal(sale.prescriptionRef, 'RX-204');
  assert.deepEqual(await auditTrailOf(sale), [
    ['sale.prescriptionApproved', pharmacist.membershipId],
  ]);
});

test('an approved sale or refund that is sent again is found, even after its approver has left', async () => {
  const { cashier, pharmacist, lines } = await openCounter();
  const approval = approvalBy(pharmacist);
  const request = saleOf(lines, { discountPercent: 50, approval });
  const sale = await cashier.post('/sales', request);
  const made = await refund(cashier, sale, lines, { approval });
  await pharmacist.membership.update({ active: false });

  assert.equal((await cashier.post('/sales', request)).receiptNo, sale.receiptNo);
  assert.deepEqual(await refund(cashier, sale, lines, { id: made.id, approval }), made);
});
