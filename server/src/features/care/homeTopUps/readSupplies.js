import { queryRow, queryRows, sql } from '../../../db/query.js';
import { wholeList } from '../../../db/wholeList.js';

const suppliesOf = person => sql`
  SELECT s.id, s.order_id, s.product_id, s.ordered_product_id, s.medicine_id, s.dismissed, s.at,
    s.units::float8, s.added_units::float8, s.has_pack_size, p.name, p.strength, p.form,
    (SELECT json_build_object('name', m.name, 'strength', m.strength, 'unit', m.unit, 'productId', m.product_id)
     FROM medicines m WHERE m.id = s.medicine_id) AS medicine
  FROM supplies s JOIN products p ON p.id = s.product_id
  WHERE s.profile_id = ${person.id}`;

export const readSupply = (person, id) => queryRow(sql`${suppliesOf(person)} AND s.id = ${id}`);

// Plasters and sun cream are not worth a card, so of the new products only those on prescription get one.
const isNews = sql`NOT s.dismissed AND s.at > now() - interval '7 days' AND (s.medicine_id IS NOT NULL OR p.rx_required)`;

/** The supplies of one order or, without one, those that Today tells of. */
export const listSupplies = async (person, { orderId }) =>
  wholeList(
    await queryRows(sql`
    ${suppliesOf(person)} AND s.became_medicine_id IS NULL AND ${orderId ? sql`s.order_id = ${orderId}` : isNews}
    ORDER BY s.at DESC, p.name, s.id`),
  );
