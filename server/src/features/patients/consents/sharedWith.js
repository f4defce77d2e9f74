import { PROGRAMS } from '@ambervial/domain/programs/programs';
import { Consent } from '../../../db/models/index.js';

/**
 * The consents within `where` that this pharmacist may use, newest first. Each has the `types` of reading that it
 * opens. What is shared with a draft counts only once that is sent.
 */
export const sharedWith = async (staff, where) => {
  const consents = await Consent.givenTo(staff).findAll({
    where,
    include: [
      { association: 'order', attributes: ['submittedAt'] },
      { association: 'enrollment', attributes: ['program', 'targets'] },
    ],
    order: [['sharedAt', 'DESC']],
    raw: true,
    nest: true,
  });
  return consents
    .filter(({ orderId, order }) => !orderId || order.submittedAt)
    .map(consent => ({
      ...consent,
      types: consent.subject === 'readings' ? PROGRAMS[consent.enrollment.program].types : [],
    }));
};
