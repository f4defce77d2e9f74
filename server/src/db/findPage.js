import { literal, Op } from 'sequelize';
import { sequelize } from './connection.js';
import { cursorAfter, readCursor } from './cursors.js';

const allOf = (...conditions) => ({ [Op.and]: conditions.filter(Boolean) });

const withAttribute = (attributes, added) =>
  Array.isArray(attributes)
    ? [...attributes, added]
    : { ...attributes, include: [...(attributes?.include ?? []), added] };

/**
 * One page of `findAll`, as `{items, nextCursor}`. It seeks by key, so a deep page costs what the first does.
 * `order` names attributes that are never null and are unique together, such as ['at', 'id'].
 * A long list of a few kinds gives a `where` for each in `parts`, so that each walks its own index. Each is a query.
 */
export const findPage = async (
  model,
  { order: keys, descending = false, parts = [], ...options },
  { limit, cursor },
) => {
  const columns = keys.map(key => `"${model.name}"."${model.getAttributes()[key].field}"`);
  const lastKeys = cursor && readCursor(cursor, keys.length).map(key => sequelize.escape(key));
  const afterCursor = cursor && literal(`(${columns}) ${descending ? '<' : '>'} (${lastKeys})`);

  const findRows = (where, attributes) =>
    model.findAll({
      ...options,
      attributes,
      where: allOf(options.where, where, afterCursor),
      order: keys.map(key => [key, descending ? 'DESC' : 'ASC']),
      limit: limit + 1,
    });
  const amongFirstOfEachPart = async () => {
    const rows = await Promise.all(
      parts.map(part => findRows(part, [...new Set(['id', ...keys])])),
    );
    return { id: rows.flat().map(({ id }) => id) };
  };

  const pageKeys = literal(`json_build_array(${columns.map(column => `${column}::text`)})`);
  const rows = await findRows(
    parts.length > 1 ? await amongFirstOfEachPart() : parts[0],
    withAttribute(options.attributes, [pageKeys, 'pageKeys']),
  );
  const last = rows.length > limit && rows[limit - 1];

  return {
    items: rows.slice(0, limit),
    nextCursor: last ? cursorAfter(options.raw ? last.pageKeys : last.get('pageKeys')) : null,
  };
};
