import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dateIn } from '../src/time.js';
import { zoneNamed } from '../src/zoneNamed.js';

test('the many spellings of a zone are not all kept in memory', () => {
  const first = zoneNamed('Pacific/Auckland');
  for (let cases = 0; cases <= 1000; cases += 1) {
    zoneNamed(
      'europe/london'.replace(/[a-z]/g, (letter, place) =>
        Math.floor(cases / 2 ** (place > 6 ? place - 1 : place)) % 2
          ? letter.toUpperCase()
          : letter,
      ),
    );
  }

  assert.notEqual(zoneNamed('Pacific/Auckland'), first);
  assert.equal(dateIn('2027-01-10T12:00:00Z', 'Pacific/Auckland'), '2027-01-11');
});
