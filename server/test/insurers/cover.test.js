import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openInsurance } from '../support/insurers.js';
import { createPatient } from '../support/patients.js';
import { withServer } from '../support/withServer.js';

withServer();

const sharesOf = ({ payments }) => payments.map(({ method, amount }) => [method, amount]);

test('cover is a percent or a co-pay, and a colleague’s change is not overwritten', async () => {
  const { cover, pharmacist, cashier, patient, insurer } = await openInsurance();
  const path = `/patients/${patient.id}/cover`;
  const attempt = terms =>
    pharmacist.attempt.put(path, { insurerId: insurer.id, memberNo: 'X', ...terms });

  for (const terms of [{}, { percent: 80, copay: 5 }, { percent: 101 }, { copay: '0.005' }]) {
    await assertRefused(attempt(terms), 422);
  }
  const { version } = (await cover({ percent: 80, endsOn: '2031-12-31' })).cover;
  await cover({ copay: 0, version });
  await assertRefused(attempt({ percent: 50, version }), 409, 'insurers.coverChanged');

  const { percent, copay, endsOn, insurerName } = (await cashier.get(path)).cover;
  assert.deepEqual([percent, copay, endsOn, insurerName], [null, '0.00', null, 'Casco Mutual']);
  assert.equal((await cashier.get('/insurers')).items[0].balance, undefined);
  await pharmacist.delete(path);
  assert.equal((await cashier.get(path)).cover, null);
});

test('a merge keeps the cover that runs longer', async () => {
  const desk = await openInsurance();
  const { cover, pharmacist, patient } = desk;
  const memberNoAfterMerging = async (memberNo, endsOn) => {
    const duplicate = await createPatient(desk);
    await cover({ memberNo, endsOn, percent: 80 }, duplicate);
    await pharmacist.post(`/patients/${patient.id}/merges`, { duplicateId: duplicate.id });
    return (await pharmacist.get(`/patients/${duplicate.id}/cover`)).cover.memberNo;
  };

  assert.equal(await memberNoAfterMerging('FIRST', '2031-06-30'), 'FIRST');
  assert.equal(await memberNoAfterMerging('OLDER', '2030-06-30'), 'FIRST');
  assert.equal(await memberNoAfterMerging('RENEWED', '2032-06-30'), 'RENEWED');
});

test('a line that was left out is refunded to the patient alone, and a covered one as it was split', async () => {
  const { cover, sellInsured, takeBack, paying, cream, pen, account } = await openInsurance();
  await cover({ percent: 80 });
  const sale = await sellInsured({ uncovered: [cream.id], payments: paying('316.00') });

  const { insurerName, paymentRef } = sale.payments[0];
  assert.deepEqual([insurerName, paymentRef], ['Casco Mutual', 'CM-4471']);
  assert.deepEqual(sharesOf(await takeBack(sale, cream)), [['cash', '100.00']]);
  assert.equal((await account()).balance, '316.00');
  assert.deepEqual(sharesOf(await takeBack(sale, pen)), [
    ['insurance', '316.00'],
    ['cash', '79.00'],
  ]);
  assert.equal((await account()).balance, '0.00');
});

test('a sale charges only an insurer of the pharmacy that is in use, and only for covered lines', async () => {
  const { sellInsured, cashier, finance, insurer, pen, account } = await openInsurance();
  const attempt = extra => sellInsured(extra, cashier.attempt);

  await assertRefused(attempt({ payments: (await openInsurance()).paying('5') }), 404);
  await assertRefused(attempt({ uncovered: [pen.id] }), 422, 'insurers.beyondCovered');
  await finance.patch(`/insurers/${insurer.id}`, { archived: true });
  await assertRefused(attempt(), 422, 'insurers.lapse.archived');
  assert.equal((await account()).balance, '0.00');
});

test('an insurance payment that is only a reference charges nobody', async () => {
  const { cover, sellInsured, takeBack, cream, account } = await openInsurance();
  await cover({ percent: 80 });
  const payment = { method: 'insurance', amount: '495.00', paymentRef: 'POL-1' };
  const sale = await sellInsured({ payments: [payment] });

  assert.deepEqual(sale.payments, [payment]);
  assert.deepEqual(sharesOf(await takeBack(sale, cream)), [['insurance', '100.00']]);
  assert.equal((await account()).balance, '0.00');
});
