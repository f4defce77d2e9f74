import assert from 'node:assert/strict';
import { test } from 'node:test';
import { topicOf } from '../../src/products/topicOf.js';

test('a category’s topic is told from its name in either language, or left open', () => {
  const topics = {
    'PAIN RELIEF': 'pain',
    'Rhume et toux': 'cold',
    'Hay fever': 'allergy',
    Heartburn: 'digestion',
    Cœur: 'heart',
    Fluids: undefined,
    Sundries: undefined,
  };
  assert.deepEqual(Object.keys(topics).map(topicOf), Object.values(topics));
  assert.equal(topicOf(null), undefined);
});
