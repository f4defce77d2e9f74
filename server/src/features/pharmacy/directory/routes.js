import { searchQuery } from '@ambervial/domain/schemas/fields';
import { signedIn } from '../../../http/access.js';
import { findListedBranch } from './listedBranches.js';
import { listPharmacies } from './listPharmacies.js';

export default [
  {
    call: 'GET /pharmacies',
    summary: 'The branches that take orders, by name',
    access: signedIn,
    query: searchQuery,
    handle: ({ query }) => listPharmacies(query),
  },
  {
    call: 'GET /pharmacies/:id',
    summary: 'One branch that takes orders',
    access: signedIn,
    handle: ({ params }) => findListedBranch(params.id),
  },
];
