import { searchQuery } from '@ambervial/domain/schemas/fields';
import { signedIn } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { findListedBranch } from './listedBranches.js';
import { searchListedBranches } from './queries.js';
import { listedBranchReply } from './replies.js';

export default [
  {
    call: 'GET /pharmacies',
    summary: 'The branches that take orders, by name',
    access: signedIn,
    query: searchQuery,
    reply: pageOf(listedBranchReply),
    handle: ({ query }) => searchListedBranches(query),
  },
  {
    call: 'GET /pharmacies/:id',
    summary: 'One branch that takes orders',
    access: signedIn,
    reply: listedBranchReply,
    handle: ({ params }) => findListedBranch(params.id),
  },
];
