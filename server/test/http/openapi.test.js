import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadFromFeatures } from '../../src/features/loadFromFeatures.js';

const routes = await loadFromFeatures('routes.js');
const { paths, components } = await routes
  .find(({ call }) => call === 'GET /openapi.json')
  .handle();

test('the description covers every route, with its summary, parameters and body', () => {
  assert.equal(Object.values(paths).flatMap(Object.keys).length, routes.length);

  for (const { call, query, body, upload } of routes) {
    const [method, path] = call.split(' ');
    const {
      summary,
      parameters = [],
      requestBody,
    } = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    assert.ok(summary, call);
    assert.deepEqual(
      parameters.map(({ name }) => name).sort(),
      [...(path.match(/(?<=:)\w+/g) ?? []), ...Object.keys(query?.shape ?? {})].sort(),
      call,
    );
    assert.equal(Boolean(requestBody), Boolean(body ?? upload), call);
  }
});

test('it says who may call each route', () => {
  assert.deepEqual(paths['/health'].get.security, []);
  assert.deepEqual(paths['/orders'].get.security, [{ token: [] }, { token: [], membership: [] }]);
  assert.equal(paths['/sales'].post.description, 'For staff (pharmacist, cashier, admin).');
});

test('it gives the limits of a body, the parts of an upload and the shape of an error', () => {
  const sale = paths['/sales'].post.requestBody.content['application/json'].schema;
  const upload = paths['/product-imports'].post.requestBody.content['multipart/form-data'].schema;

  assert.match(JSON.stringify(sale.properties.lines), /"maxItems":200\b/);
  assert.equal(upload.properties.file.format, 'binary');
  assert.ok(upload.properties.columns);
  assert.deepEqual(Object.keys(components.schemas.Error.properties), ['code', 'message', 'fields']);
});

test('it gives the status and shape of each reply, or the type of its file', () => {
  const successOf = (path, method) => {
    const { default: refusal, ...success } = paths[path][method].responses;
    return Object.entries(success).map(([status, { content = {} }]) =>
      [status, ...Object.keys(content)].join(' '),
    );
  };

  assert.deepEqual(successOf('/sales', 'post'), ['201 application/json']);
  assert.deepEqual(successOf('/sales/{id}', 'get'), ['200 application/json application/pdf']);
  assert.deepEqual(successOf('/expenses/{id}', 'delete'), ['204']);
  assert.equal(components.schemas.Sale.properties.total.format, 'decimal');
  assert.deepEqual(components.schemas.Sale.properties.at, { type: 'string', format: 'date-time' });
});
