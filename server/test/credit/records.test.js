import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accountOf, openAccount } from '../support/credit.js';
import { createLinkedPatient, createPatient } from '../support/patients.js';
import { createPerson } from '../support/people.js';
import { tablesThatHold } from '../support/tablesThatHold.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

test('after a merge the debt, its payments and the limit are on the record that stays', async () => {
  const shop = await openAccount({ fullName: 'Sam Connor' });
  const { pharmacist, patient: duplicate, owe, repay, takeBack } = shop;
  const kept = await createPatient(shop);
  const sale = await owe(40);
  const payment = await repay('10');

  const merged = await pharmacist.post(`/patients/${kept.id}/merges`, {
    duplicateId: duplicate.id,
  });
  assert.deepEqual([merged.balance, merged.creditLimit], ['30.00', '100.00']);

  await pharmacist.post(`/patient-payments/${payment.id}/cancel`, { reason: 'It was 5' });
  assert.equal((await repay('5')).patientId, kept.id);
  await takeBack(sale, 20);
  const { items } = await pharmacist.get('/patient-accounts');
  assert.deepEqual(
    items.map(({ id, balance }) => [id, balance]),
    [[kept.id, '15.00']],
  );
});

test('an erased record keeps its name alone, until a payment, refund or write-off settles it', async () => {
  for (const settle of [
    ({ repay }) => repay('30', { reference: 'Lindqvist' }),
    ({ takeBack }, sale) => takeBack(sale, 30),
    ({ writeOff }) => writeOff('30', { reason: 'Lindqvist has left' }),
  ]) {
    const shop = await openAccount({ fullName: 'Astrid Lindqvist', phone: '207 555 0188' });
    const { admin, cashier, patient } = shop;
    const sale = await shop.owe(40);
    await shop.repay('10', { method: 'mobile_money', reference: '207 555 0188' });
    await admin.post(`/patients/${patient.id}/erasure`, { password: admin.password });

    assert.deepEqual(await tablesThatHold(['Lindqvist', '555 0188']), ['erased_debtors']);
    const [{ isErased, phone, balance }] = (await cashier.get('/patient-accounts?q=lindq')).items;
    assert.deepEqual([isErased, phone, balance], [true, null, '30.00']);

    await settle(shop, sale);
    assert.deepEqual(await tablesThatHold(['Lindqvist']), []);
  }
});

test('a linked person sees and downloads what they owe, and deleting their account leaves the debt', async () => {
  const shop = await openAccount();
  const person = await createPerson();
  const record = await createLinkedPatient(shop, person, { creditLimit: '50' });
  await accountOf(shop, record).owe(40);

  const [{ balance, currency }] = (await person.get('/me/patient-links')).items;
  assert.deepEqual([balance, currency], ['40.00', 'USD']);
  const [{ creditLimit, account }] = (await person.get('/me/data')).patientRecords;
  assert.deepEqual([creditLimit, account[0].kind, account[0].amount], ['50.00', 'sale', '40.00']);

  await person.post('/me/deletion-request', { password: person.password });
  await runJob('erase-accounts');
  const debtor = await shop.finance.get(`/patient-accounts/${record.id}`);
  assert.deepEqual(
    [debtor.isErased, debtor.fullName, debtor.balance],
    [true, record.fullName, '40.00'],
  );
});
