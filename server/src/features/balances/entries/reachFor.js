import { PARTIES } from '@ambervial/domain/balances/parties';
import { Branch } from '../../../db/models/index.js';

/** The member of staff, reaching every branch at which they may see and settle the accounts of a kind of party. */
export const reachFor = async (staff, party) =>
  PARTIES[party].spansBranches
    ? { ...staff, branches: await Branch.ofTenant(staff).findAll({ order: ['name'], raw: true }) }
    : staff;
