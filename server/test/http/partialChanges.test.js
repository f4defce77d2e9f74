import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadFromFeatures } from '../../src/features/loadFromFeatures.js';

test('no PATCH fills in a field that it was not sent', async () => {
  const routes = (await loadFromFeatures('routes.js')).filter(({ call }) =>
    call.startsWith('PATCH'),
  );
  const filledIn = routes.flatMap(({ call, body }) =>
    Object.entries(body.shape)
      .filter(([, field]) => field.safeParse(undefined).data !== undefined)
      .map(([name]) => `${call} ${name}`),
  );

  assert.ok(routes.length > 10);
  assert.deepEqual(filledIn, []);
});
