import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readCoordinates } from '../../src/admin/readCoordinates.js';
import { checkProperty } from '../support/checkProperty.js';

test('a pair gives both coordinates, in the ways that map apps and people write one', () => {
  for (const typed of [
    '5.6037, -0.1879',
    '5.6037,-0.1879',
    ' (5.6037, −0.1879)\n',
    '5.6037 -0.1879',
    '5,6037, -0,1879',
    '5,6037; -0,1879',
    '5,6037,-0,1879',
    '5.6037° N, 0.1879° W',
    '5,6037° N 0,1879° O',
  ]) {
    assert.deepEqual(readCoordinates(typed, 'lng'), { lat: '5.6037', lng: '-0.1879' }, typed);
  }
});

test('one number stays in its own field, and its comma is a decimal point', () => {
  assert.deepEqual(readCoordinates('5,603', 'lat'), { lat: '5.603' });
  assert.deepEqual(readCoordinates('33.92° S', 'lat'), { lat: '-33.92' });
  assert.deepEqual(readCoordinates('18', 'lng'), { lng: '18' });
});

test('anything else is passed on as typed, for the form to refuse', () => {
  for (const typed of ['', '5 36', '5°36\'13"N', '0.18° W', '0.18° W, 5.60° N', '-5.6 S']) {
    assert.deepEqual(readCoordinates(typed, 'lat'), { lat: typed }, typed);
  }
});

test('a pair keeps every digit of both numbers', () => {
  const degrees = limit =>
    fc
      .tuple(fc.double({ min: -limit, max: limit, noNaN: true }), fc.integer({ min: 1, max: 15 }))
      .map(([value, places]) => value.toFixed(places));

  checkProperty(degrees(90), degrees(180), fc.constantFrom(',', ', ', ' '), (lat, lng, between) =>
    assert.deepEqual(readCoordinates(lat + between + lng, 'lat'), { lat, lng }),
  );
});
