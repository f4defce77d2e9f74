import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { hasIdled, idleMinutesFor } from '../../src/admin/rules.js';
import { checkProperty } from '../support/checkProperty.js';

test('the lock falls at the limit and not a millisecond before, whichever way the clock moved', () => {
  checkProperty(
    fc.date({ min: new Date('2020'), max: new Date('2100'), noInvalidDate: true }),
    fc.integer({ min: 1, max: 240 }),
    fc.constantFrom(1, -1),
    (date, minutes, direction) => {
      const activeAt = date.getTime();
      const after = ms => hasIdled({ activeAt, now: activeAt + direction * ms, minutes });
      assert.deepEqual([after(minutes * 60000 - 1), after(minutes * 60000)], [false, true]);
    },
  );
});

test('the strictest of a person’s pharmacies sets the idle time', () => {
  assert.equal(
    idleMinutesFor([30, 15, 60].map(idleLockMinutes => ({ tenant: { idleLockMinutes } }))),
    15,
  );
  assert.equal(idleMinutesFor([]), 10);
});
