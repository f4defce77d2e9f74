import {
  codeRequestSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from '@ambervial/domain/schemas/auth';
import { anyone, signedIn } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { finishSignUp } from './finishSignUp.js';
import { codeSentReply, sessionReply } from './replies.js';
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
    reply: codeSentReply,
    handle: forVisitor(sendCode),
  },
  {
    call: 'POST /auth/sign-in',
    summary:
      'Starts a session from a password or a code; a code for a new email creates the profile',
    access: anyone,
    body: signInSchema,
    reply: sessionReply,
    handle: forVisitor(signIn),
  },
  {
    call: 'POST /auth/password-resets',
    summary: 'Sets a new password from a code, ends every session and starts a new one',
    access: anyone,
    body: passwordResetSchema,
    reply: sessionReply,
    handle: forVisitor(resetPassword),
  },
  {
    call: 'POST /auth/sign-up',
    summary: 'Gives a new profile its name and first password',
    access: signedIn,
    body: signUpSchema,
    reply: noContent,
    handle: ({ person, body }) => finishSignUp(person, body),
  },
  {
    call: 'POST /auth/sign-out',
    summary: 'Ends this session',
    access: signedIn,
    reply: noContent,
    handle: ({ person }) => endSession(person),
  },
];
