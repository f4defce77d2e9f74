import { QueryTypes, Utils } from 'sequelize';
import sql, { empty, raw } from 'sql-template-tag';
import { sequelize } from './connection.js';
import { PREPARED_MARK } from './PreparingClient.js';

export { default as sql, join, raw } from 'sql-template-tag';

const fieldNames = new Map();

const fieldNameOf = column =>
  fieldNames.get(column) ?? fieldNames.set(column, Utils.camelize(column)).get(column);

const withFieldNames = row => {
  const named = {};
  for (const column in row) {
    named[fieldNameOf(column)] = row[column];
  }
  return named;
};

/** Runs a sql`…` statement with its values bound, and gives its rows with camelCase names. */
export const queryRows = async statement => {
  const rows = await sequelize.query(statement.text, {
    bind: statement.values.map(value => value ?? null),
    type: QueryTypes.SELECT,
  });
  return rows.map(withFieldNames);
};

export const queryRow = async statement => (await queryRows(statement))[0];

/**
 * Has each connection parse and plan a statement once, which for a small one is most of its cost.
 * Only for a frequent statement whose best plan is the same for any values, from a kiosk's to a chain's.
 */
export const prepared = statement => sql`${raw(PREPARED_MARK)} ${statement}`;

/** An id that the planner cannot see. It plans a prepared statement anew for as long as the values seem to help. */
export const unseenId = id => sql`(SELECT ${id}::uuid)`;

/** A part of a statement that is there only when the condition holds. */
export const when = (condition, fragment) => (condition ? fragment : empty);
