import { profileChangesSchema } from '@ambervial/domain/schemas/account';
import { passwordResetSchema, signInSchema } from '@ambervial/domain/schemas/auth';
import { anyone, signedIn } from '../../../http/access.js';
import { forVisitor } from '../../identity/signIn/forVisitor.js';
import { resetPassword, signIn } from '../../identity/signIn/signIn.js';
import { readMe } from './readMe.js';
import { accountReply, sessionReply } from './replies.js';
import { updateProfile } from './updateProfile.js';
import { withAccount } from './withAccount.js';

export default [
  {
    call: 'POST /auth/sign-in',
    summary:
      'Starts a session from a password or a code; a code for a new email creates the profile',
    access: anyone,
    body: signInSchema,
    reply: sessionReply,
    holdsSecret: true,
    handle: forVisitor(withAccount(signIn)),
  },
  {
    call: 'POST /auth/password-resets',
    summary: 'Sets a new password from a code, ends every session and starts a new one',
    access: anyone,
    body: passwordResetSchema,
    reply: sessionReply,
    holdsSecret: true,
    handle: forVisitor(withAccount(resetPassword)),
  },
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
