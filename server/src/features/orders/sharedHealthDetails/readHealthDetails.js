import { found } from '@ambervial/domain/errors';
import { Consent } from '../../../db/models/index.js';
import { recordLooks } from '../../patients/consents/looks.js';
import { sharedWith } from '../../patients/consents/sharedWith.js';

/** A pharmacist's look is recorded for the patient before anything is given out. */
export const readHealthDetails = async ({ person, staff }, orderId) => {
  if (!staff) {
    return found(await Consent.ofPerson(person).findOne({ where: { orderId } }));
  }
  const [copy] = await sharedWith(staff, { orderId });
  await recordLooks(staff, [found(copy).id], 'order');
  return copy;
};
