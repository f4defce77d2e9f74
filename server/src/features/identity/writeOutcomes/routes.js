import { signedIn } from '../../../http/access.js';
import { findOutcome } from './findOutcome.js';

export default [
  {
    call: 'POST /writes/:id/outcome',
    summary:
      'Says whether the write sent with this X-Write-Id was saved, and bars it if it is late',
    access: signedIn,
    handle: ({ person, params }) => findOutcome(person, params.id),
  },
];
