import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS } from '@ambervial/domain/time';
import { Sale } from '../../src/db/models/index.js';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { assertRefused } from '../support/client.js';
import { accountOf } from '../support/credit.js';
import { createPatient } from '../support/patients.js';
import { pdfText } from '../support/pdfText.js';
import { openCounter, refund, sell } from '../support/sales.js';
import { MIDDAY_ZONE } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const openPrinting = async () => {
  const shop = await openCounter({ price: '1' }, { branch: { timeZone: MIDDAY_ZONE } });
  const { admin, cashier, branch, lines } = shop;
  const print = async path => pdfText(await cashier.get(`${path}?format=pdf`));
  const receiptOf = ({ id }) => print(`/sales/${id}`);

  return {
    ...{ ...shop, print, receiptOf },
    setTenant: changes => admin.patch('/tenant', changes),
    setBranch: changes => admin.patch(`/branches/${branch.id}`, changes),
    daysAgo: days => addDays(todayAt(branch), -days),
    sellAgo: async days => {
      const sale = await sell(cashier, lines);
      await Sale.update({ at: Date.now() - days * DAY_MS }, { where: { id: sale.id } });
      return sale;
    },
    taxNumbersOn: sales =>
      Promise.all(sales.map(async sale => (await receiptOf(sale)).match(/Tax no\. (C\d+)/)?.[1])),
  };
};

test('a sale, its refund and a payment on account print as they were issued', async () => {
  const shop = await openPrinting();
  const { cashier, pharmacist, lines, setTenant, setBranch, print, receiptOf } = shop;
  await setTenant({ taxNumber: 'C100', licenceNumber: 'PH/77', receiptFooter: 'Open on Sundays' });
  await setBranch({ address: '1 Old Road' });
  const account = accountOf(shop, await createPatient(shop, { creditLimit: '50' }));
  await account.owe(1);
  const [sale, payment] = [await sell(cashier, lines), await account.repay('1')];
  await refund(pharmacist, sale, lines);
  const printBoth = () => Promise.all([receiptOf(sale), print(`/patient-payments/${payment.id}`)]);
  const issued = await printBoth();
  for (const text of issued) {
    assert.match(text, /1 Old Road.*Tax no\. C100.*Licence no\. PH\/77.*Open on Sundays/s);
  }

  await setTenant({ name: 'Newleaf', taxNumber: 'C200', licenceNumber: '', receiptFooter: null });
  await setBranch({ name: 'Quayside', address: '2 New Road', phone: '+1 207 555 0199' });
  await setTenant({ taxNumber: 'C300' });
  await cashier.patch('/me', { fullName: 'Married Name' });

  assert.deepEqual(await printBoth(), issued);
  const newSale = await sell(cashier, lines);
  const shown = [await cashier.get(`/sales/${sale.id}`), newSale];
  assert.deepEqual(
    shown.map(({ pharmacyName, branchName }) => [pharmacyName, branchName]),
    [
      [shop.tenant.name, shop.branch.name],
      ['Newleaf', 'Quayside'],
    ],
  );
  const latest = await receiptOf(newSale);
  assert.match(latest, /Newleaf.*Quayside.*2 New Road.*0199.*C300.*Married.*Keep this receipt/s);
  assert.doesNotMatch(latest, /Licence/);
});

test('a number that came late or was mistyped goes on the receipts since a chosen day', async () => {
  const { admin, sellAgo, setTenant, daysAgo, taxNumbersOn } = await openPrinting();
  const sales = [await sellAgo(9), await sellAgo(5), await sellAgo(2)];
  const after = async (taxNumber, days) => {
    await setTenant({ taxNumber, onReceiptsSince: days && daysAgo(days) });
    return taxNumbersOn(sales);
  };

  assert.deepEqual(await after('C1'), [undefined, undefined, undefined]);
  assert.deepEqual(await after('C1', 5), [undefined, 'C1', 'C1']);
  assert.deepEqual(await after('C2', 4), [undefined, 'C1', 'C2']);
  assert.deepEqual(await after('C2', 4), [undefined, 'C1', 'C2']);
  assert.deepEqual(await after('C3'), [undefined, 'C1', 'C2']);
  assert.deepEqual(await after('C3', 30), ['C3', 'C3', 'C3']);

  const { items } = await admin.get('/audit-logs');
  assert.equal(items.filter(({ action }) => action === 'tenant.receiptsCorrected').length, 4);
  await assertRefused(
    admin.attempt.patch('/tenant', { taxNumber: 'C4', onReceiptsSince: daysAgo(-1) }),
    422,
    'printing.sinceFuture',
  );
});

test('correcting one detail of a branch leaves the others as they were issued', async () => {
  const { sellAgo, setBranch, daysAgo, receiptOf } = await openPrinting();
  await setBranch({ address: '1 Old Road', name: 'Quaysdie' });
  const sale = await sellAgo(0);
  await setBranch({ address: '2 New Road' });
  await setBranch({ name: 'Quayside', onReceiptsSince: daysAgo(1) });

  assert.match(await receiptOf(sale), /Quayside.*1 Old Road/s);
});
