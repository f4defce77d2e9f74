import { DoorPayments } from '../../../db/models/index.js';

const withoutReferences = payments => payments.map(({ paymentRef, ...payment }) => payment);

/** A payment's reference can be a phone or policy number, and so goes with the rest of an erased customer's text. */
export const clearDoorReferences = async where => {
  for (const door of await DoorPayments.findAll({ where, lock: 'UPDATE' })) {
    await door.update({
      payments: withoutReferences(door.payments),
      paidBack: withoutReferences(door.paidBack),
    });
  }
};
