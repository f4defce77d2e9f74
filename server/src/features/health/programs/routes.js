import { pageQuery } from '@ambervial/domain/schemas/fields';
import { enrollmentChangesSchema, newEnrollmentSchema } from '@ambervial/domain/schemas/health';
import { signedIn } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { listEnrollments, readEnrollment } from './readEnrollments.js';
import { enrollmentReply } from './replies.js';
import { joinProgram, updateEnrollment } from './saveEnrollment.js';

export default [
  {
    call: 'GET /enrollments',
    summary: 'The caller’s enrolments, newest first',
    access: signedIn,
    query: pageQuery,
    reply: pageOf(enrollmentReply),
    handle: ({ person, query }) => listEnrollments(person, query),
  },
  {
    call: 'GET /enrollments/:id',
    summary: 'One enrolment',
    access: signedIn,
    reply: enrollmentReply,
    handle: ({ person, params }) => readEnrollment(person, params.id),
  },
  {
    call: 'POST /enrollments',
    summary: 'Joins a program that the caller’s pharmacy offers',
    access: signedIn,
    creates: true,
    body: newEnrollmentSchema,
    reply: enrollmentReply,
    handle: ({ person, body }) => joinProgram(person, body),
  },
  {
    call: 'PATCH /enrollments/:id',
    summary: 'Changes the targets or what is shared with the pharmacy, or leaves the program',
    access: signedIn,
    body: enrollmentChangesSchema,
    reply: enrollmentReply,
    handle: ({ person, params, body, t }) => updateEnrollment(person, params.id, body, t),
  },
  {
    call: 'DELETE /enrollments/:id',
    summary: 'Leaves a program, keeping the enrolment and its readings',
    access: signedIn,
    reply: enrollmentReply,
    handle: ({ person, params }) => updateEnrollment(person, params.id, { status: 'left' }),
  },
];
