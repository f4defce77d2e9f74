import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expiry } from '../../src/schemas/stock.js';
import { stockStatus } from '../../src/stock/status.js';

test('an expiry reads as packs print it, and a month means its last day', () => {
  for (const typed of [
    '2028-02-29',
    '02/2028',
    '2/28',
    '2028-02',
    'FEB 2028',
    '29.02.2028',
    '02/29/2028',
  ]) {
    assert.equal(expiry.parse(typed), '2028-02-29', typed);
  }
});

test('an expiry that could be two dates, or none, is refused with its cause', () => {
  const causeOf = typed => expiry.safeParse(typed).error.issues[0].params.code;

  assert.equal(causeOf('05/06/2028'), 'stock.expiryAmbiguous');
  for (const typed of ['2027-02-29', '13/2028', '6/202', 'soon']) {
    assert.equal(causeOf(typed), 'stock.expiryUnreadable', typed);
  }
});

test('a product’s status names a shortage before an expiry', () => {
  const statusOf = (shortage, firstExpiry) => stockStatus({ shortage, firstExpiry }, '2027-01-01');

  assert.deepEqual(
    [
      statusOf('out', null),
      statusOf('low', '2026-12-31'),
      statusOf(null, '2026-12-31'),
      statusOf(null, '2027-01-01'),
      statusOf(null, '2027-04-01'),
      statusOf(null, '2027-04-02'),
    ],
    ['out', 'low', 'expired', 'expiring', 'expiring', 'in_stock'],
  );
});
