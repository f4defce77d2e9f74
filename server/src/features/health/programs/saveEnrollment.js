import { Conflict, Refusal } from '@ambervial/domain/errors';
import { TARGET_SCHEMAS } from '@ambervial/domain/schemas/health';
import { createOnce } from '../../../db/createOnce.js';
import { Enrollment } from '../../../db/models/index.js';
import { validate } from '../../../http/validate.js';
import { publish } from '../../../realtime/publish.js';
import { findEnrollment, readPrograms } from './readEnrollments.js';

const publishChange = person =>
  publish({ type: 'enrollment.updated' }, { profileIds: [person.id] });

export const joinProgram = (person, details) =>
  createOnce({
    id: details.id,
    sameAs: [person.id, details],
    find: () => findEnrollment(person, details.id),
    create: async () => {
      const { offered, enrollment } = (await readPrograms(person))[details.program];
      if (!offered) {
        throw new Refusal(
          person.homeBranchId ? 'health.refused.notOffered' : 'health.refused.noPharmacy',
        );
      }
      if (enrollment?.status === 'active') {
        throw new Conflict('health.refused.alreadyJoined');
      }
      await publishChange(person);
      return Enrollment.create({ ...details, profileId: person.id });
    },
  });

export const updateEnrollment = async (person, id, { targets, status }, t) => {
  const enrollment = await findEnrollment(person, id);
  if (targets && enrollment.status === 'left') {
    throw new Conflict('health.refused.alreadyLeft');
  }
  await enrollment.update({
    status,
    targets:
      targets &&
      validate(TARGET_SCHEMAS[enrollment.program], { ...enrollment.targets, ...targets }, t),
  });
  await publishChange(person);
  return enrollment;
};
