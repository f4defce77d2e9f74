import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { createPharmacy } from '../support/people.js';
import { createProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a SKU with signs in it is taken in any letter case', async () => {
  const pharmacy = await createPharmacy();
  await createProduct(pharmacy, { sku: "A$1'%" });
  const { id } = await createProduct(pharmacy, { name: 'Zinc' });

  await assertRefused(
    pharmacy.inventory.attempt.patch(`/products/${id}`, { sku: "a$1'%" }),
    409,
    'products.codeTaken',
  );
});
