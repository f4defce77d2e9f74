import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPharmacy } from '../support/people.js';
import { createStockedProduct } from '../support/products.js';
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
