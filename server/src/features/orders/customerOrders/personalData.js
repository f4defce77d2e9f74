import { queryRows, sql } from '../../../db/query.js';
import { briefLines } from './saveLines.js';

const ownOrder = profileId =>
  sql`order_id IN (SELECT id FROM orders WHERE profile_id = ${profileId})`;

// The pharmacy keeps the orders that it received, without the customer's place or any free text.
export default [
  {
    name: 'orders',
    select: profileId => sql`SELECT *, ${briefLines} AS lines FROM orders o WHERE profile_id = ${profileId}`,
    erase: async profileId => {
      await queryRows(
        sql`DELETE FROM orders WHERE profile_id = ${profileId} AND submitted_at IS NULL`,
      );
      await queryRows(sql`
        UPDATE orders SET delivery_lat = NULL, delivery_lng = NULL, delivery_note = NULL WHERE profile_id = ${profileId}`);
    },
  },
  {
    name: 'orderLines',
    select: profileId => sql`SELECT * FROM order_lines WHERE ${ownOrder(profileId)}`,
    erase: profileId =>
      queryRows(sql`UPDATE order_lines SET review_note = NULL WHERE ${ownOrder(profileId)}`),
  },
  {
    name: 'orderEvents',
    select: profileId => sql`SELECT * FROM order_events WHERE ${ownOrder(profileId)}`,
    erase: profileId =>
      queryRows(sql`UPDATE order_events SET reason = NULL WHERE ${ownOrder(profileId)}`),
  },
];
