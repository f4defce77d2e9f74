import { join, prepared, raw, run, sql } from './query.js';

const insertOf = (model, rows) => {
  const attributes = Object.entries(model.getAttributes());
  const recordOf = row =>
    Object.fromEntries(
      attributes.map(([name, { field, defaultValue }]) => [field, row[name] ?? defaultValue]),
    );
  const table = raw(model.tableName);
  const columns = raw(attributes.map(([, { field }]) => `"${field}"`).join());

  return sql`
    INSERT INTO ${table} (${columns})
    SELECT ${columns} FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(rows.map(recordOf))})`;
};

/**
 * Inserts `[model, rows]` pairs in one prepared statement, for a write that others wait on. The rows may refer to each
 * other. A field that is left out gets its model's default, which must be a plain value, so pass each row's id.
 */
export const insertTogether = (...pairs) => {
  const inserts = pairs.map(
    ([model, rows]) => sql`${raw(`new_${model.tableName}`)} AS (${insertOf(model, rows)})`,
  );
  return run(prepared(sql`WITH ${join(inserts)} SELECT`));
};
