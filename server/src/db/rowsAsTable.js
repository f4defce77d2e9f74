import { join, raw, sql, unseen } from './query.js';

/**
 * Turns objects into a table for a FROM clause, so that many rows are written in one statement.
 * `types` maps each field to its PostgreSQL type: { batchId: 'uuid' } gives the column batch_id.
 * `isUnseen` hides the rows from the planner, so that a prepared statement keeps its plan.
 */
export const rowsAsTable = (alias, rows, types, { isUnseen } = {}) => {
  const arrays = Object.entries(types).map(([field, type]) => {
    const values = rows.map(row => row[field] ?? null);
    return isUnseen ? unseen(values, `${type}[]`) : sql`${values}::${raw(type)}[]`;
  });
  const columns = Object.keys(types).map(
    field => `"${field.replace(/[A-Z]/g, '_$&').toLowerCase()}"`,
  );
  return sql`unnest(${join(arrays)}) AS ${raw(`${alias}(${columns})`)}`;
};
