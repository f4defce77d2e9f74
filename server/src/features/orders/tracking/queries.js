import { join, queryRows, sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { readNameWords, selectIdsByName } from '../../patients/records/queries.js';
import { mergedBranches } from '../../pharmacy/branches/queries.js';

const FEW_PEOPLE = 30;

const selectAccountsByName = name => sql`
  SELECT id FROM profiles WHERE array_to_tsvector(search_words(full_name)) @@ (
    SELECT string_agg(quote_literal(word) || ':*', ' & ')::tsquery FROM unnest(search_words(${name})) word)`;

const isAmong = async (column, people) => {
  const first = await queryRows(sql`${people} LIMIT ${FEW_PEOPLE + 1}`);
  // The orders of many people soon fill a page in order of time, and IS TRUE keeps the planner from fetching them all.
  return first.length > FEW_PEOPLE
    ? sql`(${column} IN (${people})) IS TRUE`
    : sql`${column} = ANY(${first.map(({ id }) => id)}::uuid[])`;
};

/** A condition for the orders whose customer or patient has, for each typed word, a name that starts with it. */
const isForNamed = async (tenantId, name) => {
  const words = await readNameWords(name);
  const ways = await Promise.all([
    isAmong(sql`o.profile_id`, selectAccountsByName(name)),
    words.apart.length > 0 && isAmong(sql`o.patient_id`, selectIdsByName(tenantId, words)),
  ]);
  return sql`(${join(ways.filter(Boolean), ' OR ')})`;
};

const ORDER_DETAILS = sql`
  (SELECT json_build_object('fullName', full_name) FROM patients WHERE id = page.patient_id) AS patient,
  (SELECT json_build_object('fullName', full_name) FROM profiles WHERE id = page.profile_id) AS profile,
  (SELECT json_build_object('lastNumber', last_number, 'staffReadNumber', staff_read_number)
   FROM threads WHERE order_id = page.id) AS thread,
  (SELECT coalesce(json_agg(json_build_object(
     'qty', qty, 'looseQty', loose_qty, 'packedQty', packed_qty, 'packedLooseQty', packed_loose_qty)), '[]')
   FROM held_lots WHERE order_id = page.id) AS held_lots,
  (SELECT json_agg(json_build_object(
     'productId', product_id, 'name', name, 'qty', qty, 'looseQty', loose_qty, 'reviewStatus', review_status,
     'available', available, 'availableLoose', available_loose, 'substituteProductId', substitute_product_id,
     'substituteQty', substitute_qty, 'substituteLooseQty', substitute_loose_qty) ORDER BY position)
   FROM order_lines WHERE order_id = page.id) AS lines`;

/**
 * A page of the orders sent to these branches, each with its `profile`, `patient`, `thread`, `heldLots` and `lines`.
 * To meet its speed target it is one statement, which is prepared when there is no filter.
 */
export const searchOrders = async ({ tenantId, branches, statuses, number, name }, query) => {
  const isNamed = name && (await isForNamed(tenantId, name));
  const isPrepared = !statuses && !number && !name;
  const ordersOf = branch => sql`
    SELECT o.id, o.branch_id, o.number, o.status, o.version, o.fulfilment, o.total, o.submitted_at,
      o.profile_id, o.patient_id, o.dispenser_id
    FROM orders o
    WHERE o.branch_id = ${branch.id} AND o.submitted_at IS NOT NULL
      ${when(statuses, sql`AND o.status = ANY(${statuses})`)}
      ${when(number, sql`AND o.tenant_id = ${tenantId} AND o.number = ${number}`)}
      ${when(name, sql`AND ${isNamed}`)}`;

  return queryPage(
    mergedBranches(branches, ordersOf, { isUnseen: isPrepared }),
    {
      by: ['submitted_at', 'id'],
      descending: !query.oldestFirst,
      hidden: ['profile_id'],
      lookUps: ORDER_DETAILS,
      isPrepared,
    },
    query,
  );
};
