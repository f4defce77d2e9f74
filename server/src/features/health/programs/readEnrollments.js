import { found } from '@ambervial/domain/errors';
import { PROGRAM_NAMES, PROGRAMS } from '@ambervial/domain/programs/programs';
import { findPage } from '../../../db/findPage.js';
import { Branch, Enrollment } from '../../../db/models/index.js';

export const findEnrollment = async (person, id) =>
  found(await Enrollment.ofPerson(person).findByPk(id));

export const listEnrollments = (person, page) =>
  findPage(Enrollment.ofPerson(person), { order: ['startedAt', 'id'], descending: true }, page);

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
