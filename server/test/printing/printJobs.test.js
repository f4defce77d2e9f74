import assert from 'node:assert/strict';
import { test } from 'node:test';
import { orderCode } from '@ambervial/domain/labels/orderCode';
import { DRAWER_PULSE, PRINTERS } from '@ambervial/domain/printing/printers';
import { receiptCode } from '@ambervial/domain/sales/receiptCode';
import { assertRefused } from '../support/client.js';
import { barcodesOn, printOut } from '../support/loopbackPrinter.js';
import { pdfText } from '../support/pdfText.js';
import { dispense, drawOf, openDispensary } from '../support/prescriptions.js';
import { openCounter, sell } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const LIKE_COMMANDS = 'A\\B ^XZ~JR \x1bp0 end';
const AS_TEXT = /A\\B \^XZ~JR\s+p0 end/;

test('a receipt fills each width of roll, scans as its sale and leaves the drawer shut', async t => {
  const { cashier, lines } = await openCounter({ name: LIKE_COMMANDS });
  const sale = await sell(cashier, lines);
  assert.match(await pdfText(await cashier.get(`/sales/${sale.id}?format=pdf`)), AS_TEXT);

  const widths = { 'escpos-58': 384, 'escpos-80': 576, 'escpos-80-180dpi': 512 };
  for (const [printer, dots] of Object.entries(widths)) {
    const job = await cashier.get(`/sales/${sale.id}/print-job?printer=${printer}`);
    const { pages, drawerOpenings } = await printOut(t, job);

    assert.deepEqual([pages.length, pages[0][0].length, drawerOpenings], [1, dots, 0]);
    assert.deepEqual(await barcodesOn(pages[0]), [receiptCode(sale)]);
  }
});

test('the drawer’s pulse prints nothing', async t => {
  assert.deepEqual(await printOut(t, { data: DRAWER_PULSE }), { pages: [], drawerOpenings: 1 });
});

test('a label and its owing slip come out at each resolution, and the label scans as its order', async t => {
  const { pharmacist, patient, item } = await openDispensary();
  await pharmacist.patch(`/patients/${patient.id}`, { fullName: LIKE_COMMANDS });
  const order = await dispense(pharmacist, patient, [drawOf(item, 10)]);
  assert.match(await pdfText(await pharmacist.get(`/orders/${order.id}/labels`)), AS_TEXT);

  for (const [printer, dots] of Object.entries({ 'zpl-203': [560, 288], 'zpl-300': [827, 425] })) {
    const print = async path =>
      (await printOut(t, await pharmacist.get(`${path}?printer=${printer}`))).pages;
    const [label, ...slips] = await print(`/orders/${order.id}/labels`);

    assert.deepEqual([label[0].length, label.length], dots);
    assert.deepEqual(await barcodesOn(label), [orderCode(order.number)]);
    assert.equal(slips.length, 1);
    assert.deepEqual(await print(`/patients/${patient.id}/owing-slips`), slips);
  }
});

test('every printer has a test print of one page, in both languages', async t => {
  const { cashier } = await openCounter();
  for (const language of ['en', 'fr']) {
    const reader = cashier.with({ headers: { 'Accept-Language': language } });
    for (const printer of Object.keys(PRINTERS)) {
      const { pages } = await printOut(t, await reader.get(`/test-print-job?printer=${printer}`));
      assert.equal(pages.length, 1);
      assert.match(pages[0].join(''), /1/);
    }
  }
});

test('a receipt is not drawn for a label printer', async () => {
  const { cashier, lines } = await openCounter();
  const sale = await sell(cashier, lines);
  await assertRefused(cashier.attempt.get(`/sales/${sale.id}/print-job?printer=zpl-203`), 422);
});
