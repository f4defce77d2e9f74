import { patientLinkSchema } from '@ambervial/domain/schemas/patientLinks';
import { canWrite, signedIn } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { patientReply } from '../records/replies.js';
import { createLinkCode, redeemLinkCode } from './linkCodes.js';
import { listOwnLinks } from './readLinks.js';
import { linkCodeReply, ownLinkReply } from './replies.js';
import { endOwnLink, unlinkPatient } from './unlinkPatient.js';

export default [
  {
    call: 'POST /me/link-codes',
    summary: 'A code with which a pharmacist can link one record to the caller, for ten minutes',
    access: signedIn,
    reply: linkCodeReply,
    handle: createLinkCode,
  },
  {
    call: 'GET /me/patient-links',
    summary: 'The pharmacies’ records that are linked to the caller',
    access: signedIn,
    reply: pageOf(ownLinkReply),
    handle: ({ person }) => listOwnLinks(person),
  },
  {
    call: 'DELETE /me/patient-links/:id',
    summary: 'Ends the caller’s link to a record, which the pharmacy keeps',
    access: signedIn,
    reply: noContent,
    handle: ({ person, params }) => endOwnLink(person, params.id),
  },
  {
    call: 'POST /patients/:id/link',
    summary: 'Links a record to the account that made the code',
    access: canWrite('patients'),
    body: patientLinkSchema,
    reply: patientReply,
    handle: call => redeemLinkCode(call, call.params.id, call.body),
  },
  {
    call: 'DELETE /patients/:id/link',
    summary: 'Unlinks a record. The account sees nothing more of it',
    access: canWrite('patients'),
    reply: noContent,
    handle: ({ staff, params }) => unlinkPatient(staff, params.id),
  },
];
