import { queryRows, sql } from '../../../db/query.js';

/** A person's memberships of pharmacies that have, or have had, a controlled product. */
export const membershipsWithRegister = person =>
  queryRows(sql`
    SELECT id FROM memberships m
    WHERE profile_id = ${person.id} AND EXISTS (SELECT FROM registered_products(m.tenant_id))`);
