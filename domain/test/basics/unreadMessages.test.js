import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unreadByBranch, unreadByMember } from '../../src/unreadMessages.js';

const thread = {
  lastNumber: 5,
  staffReadNumber: 4,
  members: [{ profileId: 'amina', readNumber: 2 }],
};

test('a member and the branch each count from their own read mark', () => {
  assert.equal(unreadByMember(thread, 'amina'), 3);
  assert.equal(unreadByBranch(thread), 1);
});

test('nothing is unread for someone who is no member, or where there is no thread', () => {
  assert.equal(unreadByMember(thread, 'brian'), 0);
  assert.equal(unreadByMember(null, 'amina'), 0);
  assert.equal(unreadByBranch(null), 0);
});
