import { queryRow, sql } from '../../../db/query.js';

/** Makes a tenant's product changes take turns until commit, so that a code found free stays free. Sales never wait for it. */
export const lockCatalogue = tenantId => queryRow(sql`SELECT lock_catalogue(${tenantId})`);
