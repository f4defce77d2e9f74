import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isCodeOf, receiptCode, receiptNoIn } from '../../src/sales/receiptCode.js';
import { findScan, isOnlyACode } from '../../src/sales/typedCodes.js';
import { printerSchema } from '../../src/schemas/printing.js';

test('a receipt’s code names its sale, and not another branch’s with the same number', () => {
  const sales = fc.record({
    id: fc.noBias(fc.uuid()),
    receiptNo: fc.integer({ min: 1, max: 999999999 }),
  });
  fc.assert(
    fc.property(sales, sales, (sale, { id }) => {
      const code = receiptCode(sale);
      for (const scanned of [code, code.toLowerCase(), `]C0${code}`]) {
        assert.ok(isOnlyACode(scanned) && isCodeOf(sale, scanned));
        assert.equal(Number(receiptNoIn(scanned)), sale.receiptNo);
        assert.ok(!isCodeOf({ ...sale, id }, scanned));
      }
    }),
    { seed: 1 },
  );
});

test('the code of a receipt or a label stays whole when its first key comes early', () => {
  for (const code of ['RCT0902391', 'ORDER1042']) {
    const typing = { atFocus: '', before: code[0], keys: code.length - 1 };
    assert.deepEqual(findScan(code, typing), { typed: '', code });
  }
});

test('a printer’s address is on the local network, and may be typed as its test page shows it', () => {
  const read = host => printerSchema.safeParse({ host, port: '9100', model: 'zpl-203' }).data?.host;

  assert.deepEqual([' 192.168.001.050 ', '10.0.0.100', '172.31.4.9', 'Till-01.local'].map(read), [
    '192.168.1.50',
    '10.0.0.100',
    '172.31.4.9',
    'Till-01.local',
  ]);
  assert.deepEqual(
    ['192.186.1.50', '172.32.0.1', '192.168.1', '192.168.1.256', '10.example.com', ''].filter(read),
    [],
  );
});
