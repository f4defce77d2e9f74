import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFormat } from '../../src/format.js';

test('French alone writes the first of the month as an ordinal', () => {
  const [fr, en] = ['fr', 'en'].map(language => createFormat({ language, timeZone: 'UTC' }));

  assert.equal(fr.date('2026-12-01'), '1er déc. 2026');
  assert.equal(fr.longDay('2026-12-01'), 'mardi 1er décembre');
  assert.equal(fr.dayMonth('2026-12-21'), '21 déc.');
  assert.equal(en.date('2026-12-01'), '1 Dec 2026');
});
