import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editAllergies, joinAllergies } from '../../src/patients/allergies.js';
import { allergyFormSchema } from '../../src/schemas/patients.js';

test('joined lists keep every allergy once, and an answer wins over "not asked"', () => {
  for (const [one, other, joined] of [
    [null, null, null],
    [null, [], []],
    [[], null, []],
    [[], ['Latex'], ['Latex']],
    [['Pénicilline'], ['PENICILLINE', 'Latex'], ['Pénicilline', 'Latex']],
  ]) {
    assert.deepEqual(joinAllergies(one, other), joined);
  }
});

test('an edit removes only what its author saw', () => {
  for (const [seen, current, wanted, result] of [
    [['Latex'], ['Latex'], [], []],
    [['Latex'], ['Latex'], null, null],
    [['latex'], ['latex'], ['Latex'], ['Latex']],
    [['Latex'], ['Latex', 'Codeine'], [], ['Codeine']],
    [null, ['Codeine'], [], ['Codeine']],
    [null, ['Codeine'], null, ['Codeine']],
    [null, [], null, []],
    [[], [], null, null],
  ]) {
    assert.deepEqual(editAllergies(current, { seen, wanted }), result);
  }
});

test('the form never takes an empty list for "none known"', () => {
  const read = (answer, allergies) => allergyFormSchema.safeParse({ answer, allergies }).data;

  assert.equal(read('some', ' \n'), undefined);
  assert.deepEqual(read('some', 'Latex\n\nCodeine\n'), { allergies: ['Latex', 'Codeine'] });
  assert.deepEqual(read('none', 'Latex'), { allergies: [] });
  assert.deepEqual(read('notAsked', ''), { allergies: null });
});
