import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createFormat } from '../../src/format.js';
import { dateIn, spanOfDates } from '../../src/time.js';
import { checkProperty } from '../support/checkProperty.js';

test('every instant lies within the span of its own date, in any zone', () => {
  const instants = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });

  checkProperty(
    instants,
    fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    (instant, zone) => {
      const date = dateIn(instant, zone);
      const { start, end } = spanOfDates(date, date, zone);
      assert.ok(start <= instant && instant < end);
      assert.notEqual(dateIn(start - 1, zone), date);
      assert.equal(dateIn(end - 1, zone), date);
    },
  );
});

test('an expiry date reads the same at UTC−11 and UTC+13', () => {
  for (const timeZone of ['Pacific/Pago_Pago', 'Pacific/Apia']) {
    assert.equal(createFormat({ language: 'en', timeZone }).date('2028-06-30'), '30 Jun 2028');
  }
});
