import { createClient } from '../support/client.js';
import { createPerson, createPharmacy } from '../support/people.js';

/** Fresh rows for one caller, and the request that should succeed on them. */
export const stageCase = async (call, { prepare }, who) => {
  const [method, plainPath] = call.split(' ');
  const pharmacy = await createPharmacy();
  const customer = await createPerson({ homeBranchId: pharmacy.branch.id });
  const caller = { ...pharmacy, customer, anyone: createClient() }[who];
  const { path = plainPath, body, hides } = (await prepare?.({ pharmacy, customer, caller })) ?? {};
  return { pharmacy, customer, caller, method: method.toLowerCase(), path, body, hides };
};
