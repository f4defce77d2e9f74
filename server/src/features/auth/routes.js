import {
  codeRequestSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from '@ambervial/domain/schemas/auth';
import { anyone, signedIn } from '../../http/access.js';
import { sendCode } from './codes.js';
import { finishSignUp } from './finishSignUp.js';
import { endSession } from './sessions.js';
import { resetPassword, signIn } from './signIn.js';

export default [
  {
    call: 'POST /auth/codes',
    summary: 'Emails a sign-in code',
    access: anyone,
    body: codeRequestSchema,
    handle: ({ config, body, language }) => sendCode(config, { ...body, language }),
  },
  {
    call: 'POST /auth/sign-in',
    summary:
      'Starts a session from a password or a code; a code for a new email creates the profile',
    access: anyone,
    body: signInSchema,
    handle: ({ config, body, language }) => signIn(config, { ...body, language }),
  },
  {
    call: 'POST /auth/password-resets',
    summary: 'Sets a new password from a code, ends every session and starts a new one',
    access: anyone,
    body: passwordResetSchema,
    handle: ({ config, body, language }) => resetPassword(config, { ...body, language }),
  },
  {
    call: 'POST /auth/sign-up',
    summary: 'Gives a new profile its name and first password',
    access: signedIn,
    body: signUpSchema,
    handle: ({ person, body }) => finishSignUp(person, body),
  },
  {
    call: 'POST /auth/sign-out',
    summary: 'Ends this session',
    access: signedIn,
    handle: ({ person }) => endSession(person),
  },
];
