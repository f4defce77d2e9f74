import { readdirSync } from 'node:fs';

const FOLDER = new URL('cases/', import.meta.url);

/**
 * One case per route, under the route's `call`:
 * - `allow` lists who may call it: roles, 'customer' for a person without one, or 'anyone'.
 * - `prepare({pharmacy, customer, caller})` makes the rows for a call that succeeds, and gives `{path, body}`.
 * - A request that names a row must be a 404 for strangers. A list gives `hides`, the id of a row
 *   that its caller sees and strangers must not.
 * - `tenantWide` lets staff of another branch in, and `openToCustomers` any other person.
 */
export const loadCases = async () => {
  const modules = await Promise.all(readdirSync(FOLDER).map(file => import(new URL(file, FOLDER))));
  return Object.assign({}, ...modules.map(module => module.default));
};
