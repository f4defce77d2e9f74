import { signedIn } from '../../../http/access.js';
import { readOwnSharing } from './readOwnSharing.js';
import { ownSharingReply } from './replies.js';

export default [
  {
    call: 'GET /me/sharing',
    summary: 'What the caller shares for their programs, and which pharmacists have looked',
    access: signedIn,
    reply: ownSharingReply,
    handle: ({ person }) => readOwnSharing(person),
  },
];
