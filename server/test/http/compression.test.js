import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '../support/client.js';
import { createBranch, createPharmacy } from '../support/people.js';
import { createStockedProduct } from '../support/products.js';
import { codeMailedTo } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const encodingOf = reply => reply.headers.get('content-encoding');

test('large replies and exports are compressed for a client that accepts it, and small ones are not', async () => {
  const pharmacy = await createPharmacy();
  await Promise.all(
    Array.from({ length: 30 }, (_, place) =>
      createStockedProduct(pharmacy, { name: `Product ${place}` }),
    ),
  );
  const accepting = encoding =>
    pharmacy.admin.with({ headers: { 'Accept-Encoding': encoding } }).attempt;

  for (const path of ['/stock-levels', '/reports/stock-valuation?format=csv']) {
    const plain = await accepting('identity').get(path);
    assert.deepEqual([plain.status, encodingOf(plain)], [200, null]);
    for (const encoding of ['gzip', 'br']) {
      const packed = await accepting(encoding).get(path);
      assert.deepEqual([encodingOf(packed), packed.body], [encoding, plain.body]);
    }
  }
  assert.equal(encodingOf(await accepting('gzip').get('/stock-levels?limit=1')), null);
});

test('a reply that holds a token is not compressed, however large its account', async () => {
  const { tenant, admin } = await createPharmacy();
  for (let number = 0; number < 40; number += 1) {
    await createBranch(tenant, { name: `Branch ${number}` });
  }
  const headers = { 'Accept-Encoding': 'gzip' };
  assert.equal(encodingOf(await admin.with({ headers }).attempt.get('/me')), 'gzip');

  const visitor = createClient({ headers });
  const { email } = admin.profile;
  const login = { email, password: admin.password, withAccount: true };
  const signedIn = await visitor.attempt.post('/auth/sign-in', login);
  assert.deepEqual([signedIn.status, encodingOf(signedIn)], [200, null]);

  await visitor.post('/auth/codes', { email });
  const code = await codeMailedTo(email);
  const reset = await visitor.attempt.post('/auth/password-resets', { ...login, code });
  assert.deepEqual([reset.status, encodingOf(reset)], [200, null]);
});
