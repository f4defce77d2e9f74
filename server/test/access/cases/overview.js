import { ALL_STAFF } from '../who.js';

export default {
  'GET /overview': {
    allow: ALL_STAFF,
    prepare: ({ pharmacy }) => ({ path: `/overview?branchId=${pharmacy.branch.id}` }),
  },
};
