import { NotAllowed } from '../errors.js';
import { roleCan } from '../roles.js';

const REFUSALS = { controlled: 'products.mayNotLiftControl', rxRequired: 'products.mayNotLiftRx' };

/** Whoever keeps the catalogue may make a product prescription only, or controlled. Undoing that is for fewer people. */
export const refuseLiftedPrescription = (role, before, after) => {
  const field = Object.keys(REFUSALS).find(name => before[name] && after[name] === false);
  if (field && !roleCan(role, 'write', 'prescriptionSetting')) {
    throw new NotAllowed(REFUSALS[field], {}, { field });
  }
};
