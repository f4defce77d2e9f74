const own = prepare => ({ allow: ['customer'], prepare: ({ customer }) => prepare(customer) });

const sessionIdOf = async customer => (await customer.get('/me')).sessionId;

export default {
  'GET /me': own(({ profileId }) => ({ hides: profileId })),
  'PATCH /me': own(({ profileId }) => ({ body: { fullName: 'Ada Obi' }, hides: profileId })),
  'PUT /me/password': own(({ password }) => ({ body: { password, newPassword: `${password}!` } })),
  'PUT /me/pin': own(({ password, pin }) => ({ body: { password, pin } })),
  'POST /me/unlock': own(({ pin }) => ({ body: { pin } })),
  'GET /me/sessions': own(async customer => ({ hides: await sessionIdOf(customer) })),
  'DELETE /me/sessions/:id': own(async customer => ({
    path: `/me/sessions/${await sessionIdOf(customer)}`,
  })),
  'GET /me/data': own(({ profileId }) => ({ hides: profileId })),
  'POST /me/deletion-request': own(({ password }) => ({ body: { password } })),
};
