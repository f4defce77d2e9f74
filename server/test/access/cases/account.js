export default {
  'GET /me': { allow: ['customer'], prepare: ({ customer }) => ({ hides: customer.profileId }) },
  'PATCH /me': {
    allow: ['customer'],
    prepare: ({ customer }) => ({ body: { fullName: 'Ada Obi' }, hides: customer.profileId }),
  },
};
