import { NotAllowed } from '../errors.js';
import { roleCan } from '../roles.js';

/** Whoever keeps the catalogue may make a product prescription only. Undoing that is for fewer people. */
export const refuseLiftedPrescription = (role, before, after) => {
  if (
    before.rxRequired &&
    after.rxRequired === false &&
    !roleCan(role, 'write', 'prescriptionSetting')
  ) {
    throw new NotAllowed('products.mayNotLiftRx', {}, { field: 'rxRequired' });
  }
};
