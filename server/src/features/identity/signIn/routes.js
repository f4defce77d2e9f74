import { codeRequestSchema, signUpSchema } from '@ambervial/domain/schemas/auth';
import { anyone, signedIn } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { finishSignUp } from './finishSignUp.js';
import { forVisitor } from './forVisitor.js';
import { codeSentReply } from './replies.js';
import { sendCode } from './sendCode.js';
import { endSession } from './sessions.js';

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
