import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@ambervial/domain/time';
import { BalanceEntry } from '../../src/db/models/index.js';
import { accountOf, openAccount } from '../support/credit.js';
import { createPatient } from '../support/patients.js';
import { pdfText } from '../support/pdfText.js';
import { withServer } from '../support/withServer.js';

withServer();

test('debts are listed with their ageing, the longest owed first, and only finance gets the totals', async () => {
  const shop = await openAccount();
  const { cashier, finance, patient, owe } = shop;
  assert.deepEqual((await finance.get('/owing-parties')).items, []);
  const late = await createPatient(shop, { fullName: 'Ruth Adeyemi', creditLimit: '50' });
  await owe(40);
  const { id: documentId, businessDate } = await accountOf(shop, late).owe(15);
  await BalanceEntry.update({ dueDate: addDays(businessDate, -31) }, { where: { documentId } });

  const { items, totals, nextCursor } = await finance.get('/patient-accounts?limit=1');
  assert.deepEqual([items[0].id, items[0].ageing.upTo60], [late.id, '15.00']);
  assert.deepEqual([totals.balance, totals.overdue], ['55.00', '15.00']);
  assert.equal(
    (await finance.get(`/patient-accounts?cursor=${nextCursor}`)).items[0].id,
    patient.id,
  );
  assert.equal((await cashier.get('/patient-accounts')).totals, undefined);
  assert.deepEqual((await cashier.get('/owing-parties')).items, [{ party: 'patient' }]);
});

test('a statement and a payment’s receipt show what is still owed, and name no medicine', async () => {
  const { cashier, patient, owe, repay } = await openAccount();
  await owe(40);
  const { id } = await repay('25');
  await owe(3);

  const receipt = await pdfText(await cashier.get(`/patient-payments/${id}?format=pdf`));
  assert.match(receipt, /Samuel O’Connor.*\$25\.00.*Still owed.*\$15\.00/s);
  const statement = await pdfText(
    await cashier.get(`/patients/${patient.id}/statement?format=pdf`),
  );
  assert.match(statement, /Sale 1.*Payment.*Sale 2.*Closing balance.*\$18\.00/s);
  assert.doesNotMatch(receipt + statement, /Paracetamol/);
});

test('a statement has the balances of its own period, on every page', async () => {
  const { finance, patient, owe, repay } = await openAccount();
  const { businessDate: today, ...first } = await owe(40);
  const documents = [first, await repay('25'), await owe(3), await owe(7)];
  const dates = [-9, -5, -5, 0].map(days => addDays(today, days));
  for (const [place, { id: documentId }] of documents.entries()) {
    await BalanceEntry.update({ date: dates[place] }, { where: { documentId } });
  }

  const path = `/patients/${patient.id}/statement?from=${dates[1]}&to=${dates[1]}&limit=1`;
  const { items, totals, nextCursor } = await finance.get(path);
  assert.deepEqual(totals, { openingBalance: '40.00', closingBalance: '18.00' });
  assert.equal(items[0].balance, '18.00');
  assert.equal((await finance.get(`${path}&cursor=${nextCursor}`)).items[0].balance, '15.00');
});
