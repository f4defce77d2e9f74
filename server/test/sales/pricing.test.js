import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { csv, importFile, importForm } from '../support/imports.js';
import { deliveryNear, draftOrder, readyOrder } from '../support/orders.js';
import { pdfText } from '../support/pdfText.js';
import { createPerson } from '../support/people.js';
import { attemptSale, openCounter, refund, sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const NICKELS = { currency: 'CAD', country: 'CA', cashRounding: '0.05' };
const TAXED = { price: '4.99', taxRate: '8.875' };
const PLAIN = { pricesIncludeTax: true, cashRounding: null };
const BOTH = { pricesIncludeTax: false, cashRounding: '0.25' };

const paid = (method, amount) => ({ payments: [{ method, amount }] });
const figuresOf = ({ subtotal, tax, total }) => [subtotal, tax, total];
const cashOf = ({ total, rounding, payments }) => [total, rounding, payments[0].amount];
const receiptOf = async (client, sale) => pdfText(await client.get(`/sales/${sale.id}?format=pdf`));

test('both settings are off at first, take only a real coin, and are audited', async () => {
  const { admin, cashier } = await openCounter();
  const { pricesIncludeTax, cashRounding } = await admin.get('/tenant');
  assert.deepEqual({ pricesIncludeTax, cashRounding }, PLAIN);

  await assertRefused(cashier.attempt.patch('/tenant', BOTH), 403);
  for (const coin of ['0', '0.03', '0.005']) {
    await assertRefused(
      admin.attempt.patch('/tenant', { cashRounding: coin }),
      422,
      'pricing.notACoin',
    );
  }
  await admin.patch('/tenant', { cashRounding: 0.5 });
  await admin.patch('/tenant', { cashRounding: '0.50' });
  assert.equal((await admin.patch('/tenant', { pricesIncludeTax: false })).cashRounding, '0.50');
  await admin.patch('/tenant', { cashRounding: null });

  const { items } = await admin.get('/audit-logs?topic=settings');
  assert.deepEqual(
    items.map(({ action }) => action),
    ['tenant.roundingOff', 'tenant.taxAdded', 'tenant.roundingSet'],
  );
});

test('CAD 7.42 is 7.40 in cash and 7.42 by card, and only the drawer feels it', async () => {
  const { admin, lines } = await openCounter({ price: '7.42' }, NICKELS);
  const inCash = await sell(admin, lines, paid('cash', '10'));
  assert.deepEqual(cashOf(inCash), ['7.42', '-0.02', '7.40']);
  assert.deepEqual(cashOf(await sell(admin, lines, paid('card', '7.42'))), [
    '7.42',
    '0.00',
    '7.42',
  ]);
  assert.deepEqual(await admin.get(`/sales/${inCash.id}`), inCash);
  assert.match(
    await receiptOf(admin, inCash),
    /Total \S*7\.42\s+Cash rounding −\S*0\.02\s+Rounded total \S*7\.40.*Change \S*2\.60/s,
  );

  const { totals } = await admin.get('/takings');
  assert.deepEqual([totals.revenue, totals.rounding], ['14.84', '-0.02']);
  assert.equal(Number((await admin.post('/day-closes', { countedCash: '7.40' })).diff), 0);

  await admin.patch('/tenant', PLAIN);
  assert.match(String(await admin.get('/reports/sales?format=csv')), /Cash rounding.*-0\.02/s);
});

test('a program that sends the unrounded total in cash is booked at what the drawer gets', async () => {
  const { admin, lines } = await openCounter({ price: '7.43' }, NICKELS);
  assert.deepEqual(cashOf(await sell(admin, lines, paid('cash', '7.43'))), [
    '7.43',
    '0.02',
    '7.45',
  ]);
});

test('part refunds are rounded as their sale was, and add up to what was paid', async () => {
  const { admin, product, lines } = await openCounter({ price: '2.48' }, NICKELS);
  const sale = await sell(admin, [units(product, 3)]);
  await admin.patch('/tenant', BOTH);

  const amounts = [];
  for (let part = 0; part < 3; part++) {
    amounts.push((await refund(admin, sale, lines)).payments[0].amount);
  }
  assert.deepEqual([sale.payments[0].amount, amounts], ['7.45', ['2.50', '2.45', '2.50']]);
  const { totals } = await admin.get('/takings');
  assert.deepEqual([totals.total, totals.rounding], ['0.00', '0.00']);
});

test('3 × 4.99 at 8.875% is 16.30 in the order and on the receipt, whatever the settings become', async () => {
  const shop = await openCounter(TAXED, { ...BOTH, deliveryEnabled: true });
  const { admin, product } = shop;
  const customer = await createPerson();
  const pickup = await readyOrder(customer, shop, [units(product, 3)]);
  const delivery = await readyOrder(customer, shop, [units(product, 3)], deliveryNear(shop));
  assert.deepEqual(
    [...figuresOf(pickup), pickup.lines[0].total],
    ['14.97', '1.33', '16.30', '14.97'],
  );
  await admin.patch('/tenant', PLAIN);

  await admin.post(`/orders/${delivery.id}/dispatch`);
  await admin.post(`/orders/${delivery.id}/deliver`, { id: randomUUID(), ...paid('cash', '20') });
  await sell(admin, undefined, { orderId: pickup.id, expectedPricing: BOTH });
  for (const { id } of [pickup, delivery]) {
    const sale = await admin.get(`/sales/${(await admin.get(`/orders/${id}`)).saleId}`);
    assert.deepEqual(cashOf(sale), ['16.30', '-0.05', '16.25']);
    assert.match(
      await receiptOf(admin, sale),
      /Subtotal \$14\.97\s+Tax at 8\.875% \$1\.33\s+Total \$16\.30/,
    );
  }
  assert.equal((await admin.get('/takings')).totals.revenue, '29.94');
});

test('a dispensing adds tax, and keeps its total', async () => {
  const { admin, pharmacist, product } = await openCounter(TAXED, { pricesIncludeTax: false });
  const patient = await pharmacist.post('/patients', {
    id: randomUUID(),
    fullName: 'Ada Obi',
    dob: '1970-01-02',
  });
  const { items } = await pharmacist.post(`/patients/${patient.id}/prescriptions`, {
    id: randomUUID(),
    prescriber: 'Dr Osei',
    issuedOn: (await admin.get('/takings')).to,
    items: [
      { productId: product.id, units: 60, repeats: 0, daysSupply: 30, directions: 'Two a day' },
    ],
  });
  const order = await pharmacist.post('/dispensings', {
    id: randomUUID(),
    patientId: patient.id,
    lines: [{ prescriptionItemId: items[0].id }],
  });
  await admin.patch('/tenant', PLAIN);

  for (const priced of [order, await sell(admin, undefined, { orderId: order.id })]) {
    assert.deepEqual(figuresOf(priced), ['14.97', '1.33', '16.30']);
  }
});

test('a cart or a draft that was shown at other settings is refused, and a repeat finds its sale', async () => {
  const shop = await openCounter(TAXED);
  const { admin, lines } = shop;
  const customer = await createPerson();
  const draft = await draftOrder(customer, shop, lines);
  const sold = await sell(admin, lines, { expectedPricing: PLAIN });
  await admin.patch('/tenant', BOTH);

  const refusal = await assertRefused(
    attemptSale(admin, lines, { expectedPricing: PLAIN }),
    409,
    'pricing.changedAtTill',
  );
  assert.deepEqual(refusal.pricing, BOTH);
  assert.deepEqual(await sell(admin, lines, { id: sold.id, expectedPricing: PLAIN }), sold);

  await assertRefused(
    customer.attempt.post(`/orders/${draft.id}/submit`),
    409,
    'pricing.changedInShop',
  );
  assert.equal((await customer.patch(`/orders/${draft.id}`, {})).total, '5.43');
  assert.equal((await customer.post(`/orders/${draft.id}/submit`)).total, '5.43');
});

test('a price without tax is held against its cost, and marked up, without tax', async () => {
  const { admin } = await openCounter({ price: '1.05', taxRate: '20' });
  const standing = async () => {
    const { id } = await admin.post('/repricings', {
      id: randomUUID(),
      method: 'markup',
      percent: '50',
    });
    const { items } = await admin.get(`/repricings/${id}/lines`);
    return [(await admin.get('/products-below-cost')).items.length, items[0].newPrice];
  };
  assert.deepEqual(await standing(), [1, '1.80']);
  await admin.patch('/tenant', BOTH);
  assert.deepEqual(await standing(), [0, '1.50']);
});

test('an import takes the price column that matches the setting', async () => {
  const file = csv('Nom,Prix HT,Prix TTC,TVA,Ordonnance', 'Zinc,10,12,20,non');
  for (const [settings, header, price] of [
    [PLAIN, 'Prix TTC', '12.00'],
    [BOTH, 'Prix HT', '10.00'],
  ]) {
    const { admin } = await openCounter({}, settings);
    assert.equal(
      (await admin.post('/product-imports/preview', importForm(file))).columns.price,
      header,
    );
    await importFile(admin, file);
    assert.equal((await admin.get('/products?q=Zinc')).items[0].price, price);
  }
});
