import { Utils } from 'sequelize';
import sql, { empty, raw } from 'sql-template-tag';
import { sequelize } from './connection.js';
import { PREPARED_MARK } from './PreparingClient.js';

export { default as sql, join, raw } from 'sql-template-tag';

const fieldNames = new Map();

const fieldNameOf = column =>
  fieldNames.get(column) ?? fieldNames.set(column, Utils.camelize(column)).get(column);

/** Gives rows camelCase names, and leaves out the `hidden` columns. */
export const withFieldNames = (rows, hidden = []) => {
  const columns = Object.keys(rows[0] ?? {}).filter(column => !hidden.includes(column));
  const names = columns.map(fieldNameOf);
  // Copies of one object share its layout, which makes them quicker to fill and to send.
  const blank = Object.fromEntries(names.map(name => [name, null]));
  return rows.map(row => {
    const named = { ...blank };
    columns.forEach((column, place) => (named[names[place]] = row[column]));
    return named;
  });
};

/** Runs a sql`…` statement with its values bound, and gives its rows as PostgreSQL names them. */
export const run = async statement => {
  const [rows] = await sequelize.query(statement.text, {
    bind: statement.values.map(value => value ?? null),
  });
  return rows;
};

export const queryRows = async statement => withFieldNames(await run(statement));

export const queryRow = async statement => (await queryRows(statement))[0];

/**
 * Has each connection parse and plan a statement once, which for a small one is most of its cost.
 * Only for a frequent statement whose best plan is the same for any values, from a kiosk's to a chain's.
 */
export const prepared = statement => sql`${raw(PREPARED_MARK)} ${statement}`;

/** A value that the planner cannot see. It plans a prepared statement anew for as long as the values seem to help. */
export const unseen = (value, type = 'uuid') => sql`(SELECT ${value}::${raw(type)})`;

/** A part of a statement that is there only when the condition holds. */
export const when = (condition, fragment) => (condition ? fragment : empty);
