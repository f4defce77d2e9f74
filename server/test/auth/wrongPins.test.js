import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { createPharmacy, createStaff } from '../support/people.js';
import { approvalBy, attemptSale, openCounter, refundOf, sell } from '../support/sales.js';
import { letMinutesPass, repeat, untilHeldBack } from '../support/signingIn.js';
import { withServer } from '../support/withServer.js';

withServer();

const wrongApprovalBy = approver => ({ ...approvalBy(approver), pin: '0000' });
const check = (cashier, approval) => cashier.attempt.post('/approval-checks', { approval });
const guessing = (cashier, approver) => () => check(cashier, wrongApprovalBy(approver));
const staffLog = async admin =>
  (await admin.get('/audit-logs?topic=staff')).items.map(
    ({ action, actorId, branchId, details }) => ({ action, actorId, branchId, details }),
  );

test('a cashier’s wrong PINs leave the approver her idle lock and her approvals for others', async () => {
  const pharmacy = await createPharmacy();
  const { cashier, pharmacist } = pharmacy;
  assert.equal(await untilHeldBack(guessing(cashier, pharmacist)), 5);

  await pharmacist.post('/me/unlock', { pin: pharmacist.pin });
  const otherCashier = await createStaff(pharmacy, 'cashier');
  assert.equal((await check(otherCashier, approvalBy(pharmacist))).status, 204);
});

test('a right PIN gives no new tries, at the counter or at the idle lock', async () => {
  const { cashier, pharmacist } = await createPharmacy();
  const guessAtLock = () => pharmacist.attempt.post('/me/unlock', { pin: '0000' });
  await repeat(4, guessing(cashier, pharmacist));
  await repeat(4, guessAtLock);
  await pharmacist.post('/me/unlock', { pin: pharmacist.pin });
  await cashier.post('/approval-checks', { approval: approvalBy(pharmacist) });

  assert.equal(await untilHeldBack(guessing(cashier, pharmacist)), 1);
  assert.equal(await untilHeldBack(guessAtLock), 1);
});

test('right PINs are never held back, however many', async () => {
  const { cashier, pharmacist } = await createPharmacy();
  const replies = await repeat(45, () => check(cashier, approvalBy(pharmacist)));

  assert.deepEqual([...new Set(replies.map(({ status }) => status))], [204]);
});

test('all cashiers together get 40 guesses a day, until she sets a new PIN', async () => {
  const pharmacy = await createPharmacy();
  const { cashier, pharmacist } = pharmacy;
  const cashiers = await repeat(3, () => createStaff(pharmacy, 'cashier'));
  let guesses = 0;
  for (const guesser of cashiers.flatMap(each => [each, each, each])) {
    await letMinutesPass(15);
    guesses += await untilHeldBack(guessing(guesser, pharmacist));
  }
  assert.equal(guesses, 40);
  await assertRefused(check(cashier, approvalBy(pharmacist)), 429);

  await pharmacist.put('/me/pin', { password: pharmacist.password, pin: '7305' });
  assert.equal((await check(cashier, { ...approvalBy(pharmacist), pin: '7305' })).status, 204);
});

test('each wrong approval PIN is audited in the cashier’s name, for a check, a sale and a refund', async () => {
  const { cashier, pharmacist, admin, branch, lines } = await openCounter();
  const approval = wrongApprovalBy(pharmacist);
  const sale = await sell(cashier, lines);
  const refund = refundOf(lines, { approval });

  for (const attempt of [
    check(cashier, approval),
    attemptSale(cashier, lines, { discountPercent: 50, approval }),
    cashier.attempt.post(`/sales/${sale.id}/refunds`, refund),
  ]) {
    await assertRefused(attempt, 422, 'sales.wrongPin');
  }
  assert.deepEqual(
    await staffLog(admin),
    Array(3).fill({
      action: 'membership.wrongApprovalPin',
      actorId: cashier.membershipId,
      branchId: branch.id,
      details: { name: 'Sam the pharmacist' },
    }),
  );
});

test('a wrong PIN at the idle lock is audited once in each pharmacy where that PIN approves', async () => {
  const [pharmacy, other] = [await createPharmacy(), await createPharmacy()];
  const { pharmacist, admin, branch } = pharmacy;
  await createStaff(pharmacy, 'admin', pharmacist);
  await createStaff(other, 'cashier', pharmacist);

  await pharmacist.post('/me/unlock', { pin: pharmacist.pin });
  await assertRefused(pharmacist.attempt.post('/me/unlock', { pin: '0000' }), 422);
  assert.deepEqual(await staffLog(admin), [
    {
      action: 'membership.wrongUnlockPin',
      actorId: pharmacist.membershipId,
      branchId: branch.id,
      details: {},
    },
  ]);
  assert.deepEqual(await staffLog(other.admin), []);
});
