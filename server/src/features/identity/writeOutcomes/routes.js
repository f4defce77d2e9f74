import { signedIn } from '../../../http/access.js';
import { findOutcome } from './findOutcome.js';
import { outcomeReply } from './replies.js';

export default [
  {
    call: 'POST /writes/:id/outcome',
    summary:
      'Says whether the write sent with this X-Write-Id was saved, and bars it if it is late',
    access: signedIn,
    reply: outcomeReply,
    handle: ({ person, params }) => findOutcome(person, params.id),
  },
];
