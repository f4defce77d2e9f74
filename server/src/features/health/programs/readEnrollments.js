import { found } from '@ambervial/domain/errors';
import { PROGRAM_NAMES, PROGRAMS } from '@ambervial/domain/programs/programs';
import { Enrollment } from '../../../db/models/index.js';
import { queryRows, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { listedBranches } from '../../pharmacy/directory/listedBranches.js';

export const findEnrollment = async (person, id) =>
  found(await Enrollment.findOne({ where: { id, profileId: person.id } }));

export const listEnrollments = (person, page) =>
  queryPage(
    sql`SELECT * FROM enrollments WHERE profile_id = ${person.id}`,
    { by: ['started_at', 'id'], descending: true },
    page,
  );

/** For each program: whether the person's pharmacy offers it, their latest enrolment, and the targets that apply. */
export const readStanding = async person => {
  const rows = await queryRows(sql`
    SELECT p.program, e.*, EXISTS (
      ${listedBranches} AND b.id = ${person.homeBranchId} AND p.program = ANY(t.programs_enabled)) AS offered
    FROM unnest(${PROGRAM_NAMES}::text[]) p(program) LEFT JOIN LATERAL (
      SELECT id, status, started_at, targets FROM enrollments WHERE profile_id = ${person.id} AND program = p.program
      ORDER BY status = 'active' DESC, started_at DESC LIMIT 1) e ON true`);

  return Object.fromEntries(
    rows.map(({ program, offered, targets, ...enrollment }) => [
      program,
      {
        program,
        offered,
        enrollment: enrollment.id && enrollment,
        targets: targets ?? PROGRAMS[program].targets,
      },
    ]),
  );
};
