import { QueryTypes, Utils } from 'sequelize';
import { empty } from 'sql-template-tag';
import { sequelize } from './connection.js';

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

/** A part of a statement that is there only when the condition holds. */
export const when = (condition, fragment) => (condition ? fragment : empty);
