import {
  codeRequestSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from '@ambervial/domain/schemas/auth';
import { anyone, signedIn } from '../../../http/access.js';
import { finishSignUp } from './finishSignUp.js';
import { sendCode } from './sendCode.js';
import { endSession } from './sessions.js';
import { resetPassword, signIn } from './signIn.js';

const forVisitor =
  handle =>
  ({ config, body, language, address }) =>
    handle(config, { ...body, language, address });

export default [
  {
    call: 'POST /auth/codes',
    summary: 'Emails a sign-in code',
    access: anyone,
    body: codeRequestSchema,
    handle: forVisitor(sendCode),
  },
  {
    call: 'POST /auth/sign-in',
    summary:
      'Starts a session from a password or a code; a code for a new email creates the profile',
    access: anyone,
    body: signInSchema,
    handle: forVisitor(signIn),
  },
  {
    call: 'POST /auth/password-resets',
    summary: 'Sets a new password from a code, ends every session and starts a new one',
    access: anyone,
    body: passwordResetSchema,
    handle: forVisitor(resetPassword),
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
