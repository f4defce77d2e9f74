import { canRead } from '../../../http/access.js';
import { listOwingParties } from './listOwingParties.js';
import { owingPartiesReply } from './replies.js';

export default [
  {
    call: 'GET /owing-parties',
    summary: 'Whether patients and insurers have ever owed the pharmacy anything',
    access: canRead('credit'),
    reply: owingPartiesReply,
    handle: ({ staff }) => listOwingParties(staff),
  },
];
