import assert from 'node:assert/strict';
import { test } from 'node:test';
import { currentCaller } from '../../src/currentCaller.js';
import { sequelize } from '../../src/db/connection.js';
import { loadFromFeatures } from '../../src/features/loadFromFeatures.js';
import { createBranch, createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { openCounter } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

const MORE_BRANCHES = 5;

withServer();

test('no list or report takes more statements for a pharmacy with more branches', async () => {
  const { admin, tenant, branch, product } = await openCounter();
  const paths = [
    ...(await loadFromFeatures('routes.js'))
      .filter(({ call, access }) => /^GET [^:]+$/.test(call) && access.roles.includes('admin'))
      .map(({ call }) => call.split(' ')[1]),
    `/sales?productId=${product.id}`,
    `/products/${product.id}/other-branches?branchId=${branch.id}`,
  ];
  let statements;
  sequelize.addHook('beforeQuery', () => {
    statements += currentCaller().key === tenant.id ? 1 : 0;
  });
  const countStatements = async () => {
    const counts = {};
    for (const path of paths) {
      statements = 0;
      const { status } = await admin.attempt.get(path);
      counts[path] = { status, statements };
    }
    return counts;
  };

  await createBranch(tenant, { name: 'Harbour' });
  const withTwo = await countStatements();
  for (let number = 0; number < MORE_BRANCHES; number += 1) {
    await createBranch(tenant, { name: `Branch ${number}` });
  }

  assert.equal(withTwo['/analytics'].status, 200);
  assert.ok(withTwo['/analytics'].statements > 0);
  assert.deepEqual(await countStatements(), withTwo);
});

test('the lists that merge branches send no longer statements for more branches', async context => {
  const { admin, tenant } = await openCounter();
  const reports = ['sales', 'sales-by-line', 'expiring-batches'].map(name => `/reports/${name}`);
  const { mock } = context.mock.method(sequelize, 'query');
  const sizesOfPages = async () => {
    mock.resetCalls();
    for (const path of ['/sales', '/orders', '/orders?open=true', ...reports]) {
      await admin.get(path);
    }
    return mock.calls
      .map(call => String(call.arguments[0]))
      .filter(text => text.includes('page_key'))
      .map(text => text.length);
  };

  await createBranch(tenant, { name: 'Harbour' });
  const withTwo = await sizesOfPages();
  await createBranch(tenant, { name: 'Hill' });

  assert.equal(withTwo.length, 6);
  assert.deepEqual(await sizesOfPages(), withTwo);
});

test('a chain’s valuation adds up the few branches that hold a product', async () => {
  const chain = await createPharmacy();
  const product = await createProduct(chain);
  for (let number = 0; number < 10; number += 1) {
    const branch = await createBranch(chain.tenant, { name: `Branch ${number}` });
    if (number % 4 === 0) {
      await createBatch({ branch }, product, { qty: 10 + number });
    }
  }

  const { items } = await chain.admin.get('/reports/stock-valuation');
  assert.deepEqual(
    items.map(({ productId, qty }) => [productId, qty]),
    [[product.id, 42]],
  );
});
