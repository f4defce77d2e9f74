import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { checkBooks } from '../support/books.js';
import { assertRefused } from '../support/client.js';
import { openAccountInCredit } from '../support/paybacks.js';
import { pdfText } from '../support/pdfText.js';
import { createPharmacy } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const openCredit = async () => {
  const shop = await openAccountInCredit(await createPharmacy());
  const { finance, patient } = shop;
  return {
    ...shop,
    payBack: (client, amount, extra) =>
      client.post('/patient-paybacks', { patientId: patient.id, amount, ...extra }),
    balanceAndCash: async () => [
      (await finance.get(`/patients/${patient.id}`)).balance,
      (await finance.get('/till')).expectedCash,
    ],
  };
};

test('a rest that was paid and then refunded is paid back, which leaves nothing in the drawer or the books', async () => {
  const { admin, branch, pharmacist, patient, payBack, balanceAndCash } = await openCredit();
  assert.deepEqual(await balanceAndCash(), ['-80.00', '80.00']);
  await assertRefused(payBack(pharmacist.attempt, '80.01'), 422, 'balances.moreThanCredit');

  const { id } = await payBack(pharmacist, '80');
  assert.match(
    await pdfText(await admin.get(`/patient-payments/${id}?format=pdf`)),
    /Paid back\s\$80\.00/,
  );
  assert.deepEqual(await balanceAndCash(), ['0.00', '0.00']);
  const { cash, customers } = await checkBooks(admin, [branch.id]);
  assert.deepEqual([cash, customers], [undefined, undefined]);
  assert.match(
    await pdfText(await admin.get(`/patients/${patient.id}/statement?format=pdf`)),
    /Paid back/,
  );
});

test('credit is paid back once, sent twice or from two tablets, and a slip is cancelled', async () => {
  const { pharmacist, finance, payBack, balanceAndCash } = await openCredit();
  const id = randomUUID();
  await Promise.all([payBack(pharmacist, '30', { id }), payBack(pharmacist, '30', { id })]);
  await Promise.all([payBack(pharmacist.attempt, '50'), payBack(finance.attempt, '50')]);
  assert.deepEqual(await balanceAndCash(), ['0.00', '0.00']);

  await finance.post(`/patient-payments/${id}/cancel`, { reason: 'Never handed over' });
  assert.deepEqual(await balanceAndCash(), ['-30.00', '30.00']);
});
