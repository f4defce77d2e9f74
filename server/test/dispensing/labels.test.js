import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractText, getDocumentProxy } from 'unpdf';
import { assertRefused } from '../support/client.js';
import { pdfText } from '../support/pdfText.js';
import { dispense, drawOf, handOver, openDispensary } from '../support/prescriptions.js';
import { createBatch, createStockedProduct } from '../support/products.js';
import { openRepeats, orderRepeat, review } from '../support/repeats.js';
import { withServer } from '../support/withServer.js';
import { leftOf, supply } from './oneItem.js';

withServer();

const MM = 72 / 25.4;
const TWICE_A_DAY = {
  unit: 'tablet',
  unitsPerDose: 1,
  schedule: 'daily',
  times: ['08:00', '20:00'],
};

const pdfOf = async ({ pharmacist }, order, query = '') =>
  new Uint8Array(await pharmacist.get(`/orders/${order.id}/labels${query}`));

const labelsOf = async (...request) =>
  (await extractText(await pdfOf(...request))).text.map(page => page.replace(/\s+/g, ' '));

const changePatient = ({ pharmacist, patient }, changes) =>
  pharmacist.patch(`/patients/${patient.id}`, changes);

const assertShows = (text, parts) =>
  parts.forEach(part => assert.ok(text.includes(part), `${part} in ${text}`));

test('a label names the medicine, its directions and cautions, the patient, the order and the pharmacy', async () => {
  const shop = await openDispensary({
    regimen: TWICE_A_DAY,
    isCourse: true,
    daysSupply: 14,
    directions: 'with food',
  });
  await shop.admin.patch(`/branches/${shop.branch.id}`, { address: '14 Market Street' });
  const order = await supply(shop);

  const labels = await labelsOf(shop, order);

  assert.equal(labels.length, 1);
  assertShows(labels[0], [
    '28 × Amlodipine 5 mg tablets',
    '1 tablet twice a day for 14 days, with food. Finish the course.',
    'Samuel O’Connor',
    `Keep out of children’s reach · No. ${order.number}`,
    `${shop.tenant.name}, 14 Market Street`,
  ]);
  assert.match(labels[0], /\d{1,2} \w{3,4} 20\d\d/);

  await changePatient(shop, { language: 'fr' });
  await handOver(shop.cashier, order);
  assertShows((await labelsOf(shop, order))[0], [
    '1 comprimé deux fois par jour pendant 14 jours',
    'hors de portée',
  ]);
});

test('of 56 prescribed with 40 in stock, the labels say 40 and then 16', async () => {
  const shop = await openDispensary({ units: 56, repeats: 1 }, { packSize: 40, qty: 1 });
  const first = await supply(shop);
  const [label, slip] = await labelsOf(shop, first);
  assert.match(label, /^40 × Amlodipine/);
  assert.match(slip, /^We owe you 16 × Amlodipine/);
  assert.deepEqual(await labelsOf(shop, first, `?productId=${shop.product.id}`), [label]);
  await handOver(shop.cashier, first);

  await createBatch(shop, shop.product, { batchNo: 'B2' });
  const rest = await labelsOf(shop, await supply(shop));

  assert.equal(rest.length, 1);
  assert.match(rest[0], /^16 × Amlodipine/);
  assert.deepEqual(await labelsOf(shop, first), [label]);
  assert.deepEqual(await leftOf(shop), { unitsLeft: 56, owedUnits: 0, repeatsLeft: 1 });
});

test('each box of a generic, and its loose tablets, get a label in the generic’s name', async () => {
  const shop = await openDispensary({ units: 70 });
  const generic = await createStockedProduct(shop, {
    name: 'Amlor',
    genericName: 'Amlodipine',
    strength: '5 mg',
    packSize: 30,
  });
  const order = await dispense(shop.pharmacist, shop.patient, [
    { ...drawOf(shop.item), substituteProductId: generic.id },
  ]);

  assert.deepEqual(
    (await labelsOf(shop, order)).map(label => label.split(' One tablet')[0]),
    [
      '30 × Amlor 5 mg tablets 1 of 3 · 70 in all',
      '30 × Amlor 5 mg tablets 2 of 3 · 70 in all',
      '10 × Amlor 5 mg tablets 3 of 3 · 70 in all',
    ],
  );
});

test('at every size, the longest directions go on to further labels and no word leaves the paper', async () => {
  const words = Array.from({ length: 71 }, (_, index) => `WORD${index + 10}`);
  const shop = await openDispensary(
    { directions: words.join(' ') },
    { name: 'Long name '.repeat(19) },
  );
  await changePatient(shop, { fullName: 'Wolfeschlegelsteinhausen '.repeat(4) });
  const order = await supply(shop);

  for (const labelSize of ['70x36', '80x40', '89x36']) {
    await shop.pharmacist.patch(`/branches/${shop.branch.id}/label-size`, { labelSize });
    const labels = await labelsOf(shop, order);
    assert.deepEqual(labels.join(' ').match(/WORD\d+/g), words);
    assert.deepEqual(
      labels.map(label => label.includes('Continued on the next label')),
      labels.map((_, index) => index < labels.length - 1),
    );

    const pdf = await getDocumentProxy(await pdfOf(shop, order));
    for (let number = 1; number <= pdf.numPages; number += 1) {
      const page = await pdf.getPage(number);
      const [, , width, height] = page.view;
      assert.equal([width, height].map(side => Math.round(side / MM)).join('x'), labelSize);
      for (const { str, transform, ...text } of (await page.getTextContent()).items) {
        const [size, , , , x, y] = transform;
        assert.ok(x + text.width <= width - MM && y >= MM && y <= height - MM, str);
        assert.ok(size >= 7 || !str.includes('WORD'));
      }
    }
  }
});

test('odd names print as text, on a label and on a receipt', async () => {
  const shop = await openDispensary({}, { name: 'Zinc \\n ^XZ \u001b@ 维生素' });
  await changePatient(shop, { fullName: 'A\\B ^XZ\u001bp 王伟 فاطمة' });
  const order = await supply(shop);
  const sale = await handOver(shop.cashier, order);

  const labels = await labelsOf(shop, order);
  const receipt = await pdfText(await shop.cashier.get(`/sales/${sale.id}?format=pdf`));

  assert.equal(labels.length, 1);
  assertShows(labels[0], ['Zinc \\n ^XZ', '维生素', 'A\\B ^XZ', '王伟', 'فاطمة']);
  assertShows(receipt, ['Zinc \\n ^XZ', '维生素']);
});

test('a label’s barcode finds its order, and a cancelled order has no labels', async () => {
  const shop = await openDispensary();
  const order = await supply(shop);

  const { items } = await shop.cashier.get(`/orders?q=ORDER${order.number}`);
  assert.deepEqual(
    items.map(found => found.id),
    [order.id],
  );

  await shop.pharmacist.post(`/orders/${order.id}/cancel`, { reason: 'Wrong patient' });
  await assertRefused(
    shop.pharmacist.attempt.get(`/orders/${order.id}/labels`),
    409,
    'labels.refusal.notSupplied',
  );
});

test('a repeat that was ordered in the app has its label once it is reviewed', async () => {
  const shop = await openRepeats();
  const order = await orderRepeat(shop);
  await assertRefused(shop.pharmacist.attempt.get(`/orders/${order.id}/labels`), 409);

  await review(shop.pharmacist, order);

  assertShows((await labelsOf(shop, order))[0], [
    '28 × Amlodipine 5 mg',
    '1 tablet in the morning, with food.',
  ]);
});
