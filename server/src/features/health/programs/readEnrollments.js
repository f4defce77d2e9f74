import { found } from '@ambervial/domain/errors';
import { PROGRAM_NAMES, PROGRAMS } from '@ambervial/domain/programs/programs';
import { SHARING_FLAGS } from '@ambervial/domain/programs/sharing';
import { findPage } from '../../../db/findPage.js';
import { Branch, Consent, Enrollment } from '../../../db/models/index.js';

export const findEnrollment = async (person, id) =>
  found(await Enrollment.ofPerson(person).findByPk(id));

const withSharing = async enrollments => {
  const where = { enrollmentId: enrollments.map(({ id }) => id) };
  const consents = await Consent.findAll({ attributes: ['enrollmentId', 'subject'], where });
  return enrollments.map(enrollment => {
    const flags = Object.entries(SHARING_FLAGS).map(([subject, flag]) => [
      flag,
      consents.some(one => one.enrollmentId === enrollment.id && one.subject === subject),
    ]);
    return { ...enrollment.get(), ...Object.fromEntries(flags) };
  });
};

export const readEnrollment = async (person, id) =>
  (await withSharing([await findEnrollment(person, id)]))[0];

export const listEnrollments = async (person, page) => {
  const newestFirst = { order: ['startedAt', 'id'], descending: true };
  const { items, nextCursor } = await findPage(Enrollment.ofPerson(person), newestFirst, page);
  return { items: await withSharing(items), nextCursor };
};

/** For each program: whether the person's pharmacy offers it, their active or else latest enrolment, and the targets that apply. */
export const readPrograms = async person => {
  const homeBranch = await Branch.scope('listed').findByPk(person.homeBranchId);
  const offeredPrograms = homeBranch?.tenant.programsEnabled ?? [];
  const enrollments = await Enrollment.ofPerson(person).findAll({ order: [['startedAt', 'DESC']] });

  return Object.fromEntries(
    PROGRAM_NAMES.map(program => {
      const joined = enrollments.filter(one => one.program === program);
      const enrollment = joined.find(one => one.status === 'active') ?? joined[0] ?? null;
      const targets = enrollment?.targets ?? PROGRAMS[program].targets;
      return [
        program,
        { program, offered: offeredPrograms.includes(program), enrollment, targets },
      ];
    }),
  );
};
