import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { IANAZone } from 'luxon';
import { createFormat } from '../../src/format.js';
import { dateIn, inZone, MINUTE_MS, spanOfDates } from '../../src/time.js';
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

test('remembered offsets are luxon’s own, around changes of the clocks too', () => {
  const changes = fc.constantFrom(
    ['Europe/Paris', '2027-03-28T01:00Z'],
    ['America/Santiago', '2027-04-04T03:00Z'],
    ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
    ['Asia/Jerusalem', '2027-03-26T00:00Z'],
    ['Pacific/Apia', '2011-12-30T10:00Z'],
  );
  checkProperty(changes, fc.integer({ min: -3000, max: 3000 }), ([zone, change], minutes) => {
    const instant = Date.parse(change) + minutes * MINUTE_MS;
    assert.equal(inZone(instant, zone).offset, IANAZone.create(zone).offset(instant));
  });
});
