import {
  inviteCodeSchema,
  membershipChangesSchema,
  newInviteSchema,
} from '@ambervial/domain/schemas/admin';
import { pageQuery, searchQuery } from '@ambervial/domain/schemas/fields';
import { canRead, canWrite, signedIn } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { acceptInvite, acceptInviteCode, declineInvite } from './answerInvite.js';
import { inviteStaff, withdrawInvite } from './inviteStaff.js';
import { listMemberships } from './listMemberships.js';
import { listInvites } from './readInvites.js';
import { inviteReply, membershipReply, staffMemberReply } from './replies.js';
import { updateMembership } from './updateMembership.js';

export default [
  {
    call: 'GET /memberships',
    summary: 'The staff within the admin’s reach, active ones first',
    access: canRead('admin'),
    query: searchQuery,
    reply: pageOf(staffMemberReply),
    handle: ({ staff, query }) => listMemberships(staff, query),
  },
  {
    call: 'PATCH /memberships/:id',
    summary: 'Changes a role or its branch, deactivates or reactivates it',
    access: canWrite('admin'),
    body: membershipChangesSchema,
    reply: membershipReply,
    handle: ({ staff, params, body }) => updateMembership(staff, params.id, body),
  },
  {
    call: 'GET /invites',
    summary: 'Invites that have not been answered, newest first',
    access: canRead('admin'),
    query: pageQuery,
    reply: pageOf(inviteReply),
    handle: ({ staff, query }) => listInvites(staff, query),
  },
  {
    call: 'POST /invites',
    summary: 'Emails an invite to a role',
    access: canWrite('admin'),
    creates: true,
    body: newInviteSchema,
    reply: inviteReply,
    handle: call => inviteStaff(call, call.body),
  },
  {
    call: 'DELETE /invites/:id',
    summary: 'Withdraws an invite',
    access: canWrite('admin'),
    reply: noContent,
    handle: ({ staff, params }) => withdrawInvite(staff, params.id),
  },
  {
    call: 'POST /me/invites/accept',
    summary: 'Accepts the caller’s invite that has this code, and gives the membership',
    access: signedIn,
    body: inviteCodeSchema,
    reply: membershipReply,
    handle: ({ person, body }) => acceptInviteCode(person, body),
  },
  {
    call: 'POST /me/invites/:id/accept',
    summary: 'Accepts an invite to the caller’s email, and gives the membership',
    access: signedIn,
    reply: membershipReply,
    handle: ({ person, params }) => acceptInvite(person, params.id),
  },
  {
    call: 'DELETE /me/invites/:id',
    summary: 'Declines an invite to the caller’s email',
    access: signedIn,
    reply: noContent,
    handle: ({ person, params }) => declineInvite(person, params.id),
  },
];
