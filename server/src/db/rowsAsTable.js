import { join, raw, sql } from './query.js';

/**
 * Turns objects into a table for a FROM clause, so that many rows are written in one statement.
 * `types` maps each field to its PostgreSQL type: { batchId: 'uuid' } gives the column batch_id.
 */
export const rowsAsTable = (alias, rows, types) => {
  const arrays = Object.entries(types).map(
    ([field, type]) => sql`${rows.map(row => row[field] ?? null)}::${raw(type)}[]`,
  );
  const columns = Object.keys(types).map(
    field => `"${field.replace(/[A-Z]/g, '_$&').toLowerCase()}"`,
  );
  return sql`unnest(${join(arrays)}) AS ${raw(`${alias}(${columns})`)}`;
};
