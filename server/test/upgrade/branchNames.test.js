import assert from 'node:assert/strict';
import { test } from 'node:test';
import { staffAs, withRelease } from './support/withRelease.js';

withRelease('0.2.0');

test('branches stored under one name can still be edited, and renamed apart', async () => {
  const admin = await staffAs('admin');
  const twins = (await admin.get('/branches')).items.filter(({ name }) => name === 'Hillside');
  const change = changes => admin.patch(`/branches/${twins[1].id}`, changes);

  assert.equal((await change({ name: 'Hillside', hours: '8 to 6' })).hours, '8 to 6');
  assert.equal((await change({ name: 'Hillside East' })).name, 'Hillside East');
});
