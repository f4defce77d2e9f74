import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inUseAt } from '../../src/formerValues.js';

test('a former value holds up to the millisecond in which it was replaced', () => {
  const formerNames = [
    { name: 'Second', usedUntil: new Date('2026-06-01T00:00:00Z') },
    { name: 'First', usedUntil: new Date('2026-03-01T00:00:00Z') },
  ];
  const nameAt = instant => inUseAt(formerNames, instant)?.name;

  assert.equal(nameAt('2026-01-01T00:00:00Z'), 'First');
  assert.equal(nameAt('2026-03-01T00:00:00Z'), 'First');
  assert.equal(nameAt('2026-03-01T00:00:00.001Z'), 'Second');
  assert.equal(nameAt('2026-07-01T00:00:00Z'), undefined);
});
