import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sequelize } from '../../src/db/connection.js';
import * as models from '../../src/db/models/index.js';
import { queryRows, sql } from '../../src/db/query.js';
import { withServer } from '../support/withServer.js';

withServer();

const POSTGRES_NAMES = { decimal: 'numeric', varchar: 'character varying' };

const columnsIn = table =>
  queryRows(sql`
    SELECT attname AS name, format_type(atttypid, atttypmod) AS type, attgenerated <> '' AS is_generated,
      NOT attnotnull OR attgenerated <> '' AS allow_null, atthasdef AND attgenerated = '' AS has_default,
      EXISTS (SELECT FROM pg_constraint WHERE conrelid = attrelid AND contype = 'p' AND attnum = ANY(conkey)) AS is_key
    FROM pg_attribute WHERE attrelid = ${table}::regclass AND attnum > 0 AND NOT attisdropped`);

const columnsOf = model =>
  Object.values(model.getAttributes()).map(attribute => ({
    name: attribute.field,
    type: attribute.type
      .toSql()
      .toLowerCase()
      .replace(/^\w+/, name => POSTGRES_NAMES[name] ?? name),
    isGenerated: Boolean(attribute.isGenerated),
    allowNull: attribute.allowNull,
    hasDefault: attribute.defaultValue !== undefined,
    isKey: Boolean(attribute.primaryKey),
  }));

// A model makes its own ids, whether or not the table would.
const byName = columns =>
  Object.fromEntries(
    columns.map(({ name, hasDefault, ...column }) => [
      name,
      name === 'id' ? column : { ...column, hasDefault },
    ]),
  );

test('every table has a model', async () => {
  const tables = await sequelize.getQueryInterface().showAllTables();
  assert.deepEqual(
    Object.values(models)
      .map(model => model.tableName)
      .sort(),
    tables.filter(table => table !== 'migrations').sort(),
  );
});

for (const model of Object.values(models)) {
  test(`${model.name} agrees with its migrated table`, async () => {
    assert.deepEqual(byName(columnsOf(model)), byName(await columnsIn(model.tableName)));
  });
}
