import { Order, SharedHealthDetails } from '../../../db/models/index.js';

const findLatestCopy = (staff, where) =>
  SharedHealthDetails.findOne({
    where,
    include: {
      model: Order.visibleTo({ staff }),
      as: 'order',
      attributes: ['status'],
      required: true,
    },
    order: [['sharedAt', 'DESC']],
    raw: true,
    nest: true,
  });

/**
 * All that a patient shares from their own app with this pharmacist: `{allergies, medicines, egfr}`, and the `copy`
 * that it was read from. An account's details count for its own record alone, never for someone it orders for.
 */
export const sharedByPerson = async (staff, { patient, order }, today) => {
  const where = patient
    ? patient.profileId && { profileId: patient.profileId }
    : { orderId: order.id };
  const copy = where && (await findLatestCopy(staff, where));
  const { allergies, medicines = [], results } = copy?.content ?? {};

  return {
    copy,
    allergies: allergies ? [allergies] : [],
    medicines: medicines.filter(({ endDate }) => !endDate || endDate >= today),
    egfr: results?.egfr && { value: results.egfr.value1, takenAt: results.egfr.takenAt },
  };
};
