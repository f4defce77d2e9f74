import { codeMailedTo } from '../../support/waiting.js';

export default {
  'GET /health': { allow: ['anyone'] },
  'GET /openapi.json': { allow: ['anyone'] },
  'POST /auth/codes': {
    allow: ['anyone'],
    prepare: ({ customer }) => ({ body: { email: customer.profile.email } }),
  },
  'POST /auth/sign-in': {
    allow: ['anyone'],
    prepare: ({ customer }) => ({
      body: { email: customer.profile.email, password: customer.password },
    }),
  },
  'POST /auth/password-resets': {
    allow: ['anyone'],
    prepare: async ({ customer, caller }) => {
      const { email } = customer.profile;
      await caller.post('/auth/codes', { email });
      return { body: { email, code: await codeMailedTo(email), password: customer.password } };
    },
  },
  'POST /auth/sign-up': {
    allow: ['customer'],
    prepare: async ({ customer }) => {
      await customer.profile.update({ passwordHash: null });
      return { body: { fullName: 'Ada Obi', password: customer.password } };
    },
  },
  'POST /auth/sign-out': { allow: ['customer'] },
};
