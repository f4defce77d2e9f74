import { queryRows, sql } from '../../../db/query.js';

/** The ids of the products whose name and strength are how any of the `names` begin. Each beginning is one look-up. */
export const productIdsBeginning = async (tenantId, names) => {
  const rows = await queryRows(sql`
    SELECT DISTINCT p.id
    FROM unnest(${names}::text[]) given (name), string_to_array(sort_name_of(given.name, NULL), ' ') words,
      generate_subscripts(words, 1) word_count
    JOIN products p ON p.tenant_id = ${tenantId}
    WHERE replace(p.sort_name, ' ', '') = array_to_string(words[:word_count], '')`);
  return rows.map(({ id }) => id);
};
