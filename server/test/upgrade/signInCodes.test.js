import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { visitorAs } from '../support/signingIn.js';
import { testServer } from '../support/testServer.js';
import { withRelease } from './support/withRelease.js';

const CODE = '204816';

// The server's key is made after the upgrade, so these rows hold the plain email until then.
withRelease('0.2.0', () =>
  queryRows(sql`
    INSERT INTO sign_in_codes (email_hash, code_hash, tries_left, expires_at) VALUES
      ('open@example.test', '', 2, now() + interval '10 minutes'),
      ('used@example.test', '', 0, now() + interval '10 minutes')`),
);

const signInWithStoredCode = async email => {
  const hashOf = text => createHmac('sha256', testServer.config.secretKey).update(text).digest();
  await queryRows(sql`
    UPDATE sign_in_codes SET email_hash = ${hashOf(email)}, code_hash = ${hashOf(`${email}\n${CODE}`)}
    WHERE email_hash = ${Buffer.from(email)}`);
  return (await visitorAs(email).signIn({ code: CODE })).status;
};

test('a code that was mailed before the upgrade works after it, unless it was used', async () => {
  assert.equal(await signInWithStoredCode('open@example.test'), 200);
  assert.equal(await signInWithStoredCode('used@example.test'), 422);
});
