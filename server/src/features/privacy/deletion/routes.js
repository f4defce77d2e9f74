import { passwordCheckSchema } from '@ambervial/domain/schemas/account';
import { signedIn } from '../../../http/access.js';
import { deletionRequestReply } from './replies.js';
import { requestDeletion } from './requestDeletion.js';

export default [
  {
    call: 'POST /me/deletion-request',
    summary:
      'Signs the caller out everywhere, cancels undispatched orders and has the account erased',
    access: signedIn,
    body: passwordCheckSchema,
    reply: deletionRequestReply,
    handle: ({ person, body }) => requestDeletion(person, body),
  },
];
