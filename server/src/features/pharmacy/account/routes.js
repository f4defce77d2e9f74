import { profileChangesSchema } from '@ambervial/domain/schemas/account';
import { signedIn } from '../../../http/access.js';
import { readMe } from './readMe.js';
import { accountReply } from './replies.js';
import { updateProfile } from './updateProfile.js';

export default [
  {
    call: 'GET /me',
    summary: 'The caller’s profile, active memberships and open invites',
    access: signedIn,
    reply: accountReply,
    handle: ({ person }) => readMe(person),
  },
  {
    call: 'PATCH /me',
    summary: 'Changes the caller’s profile',
    access: signedIn,
    body: profileChangesSchema,
    reply: accountReply,
    handle: ({ person, body }) => updateProfile(person, body),
  },
];
