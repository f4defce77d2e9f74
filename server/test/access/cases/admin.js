import { inviteCodeMailedTo } from '../../support/admin.js';
import { ALL_STAFF } from '../who.js';

const allow = ['admin'];

const onInvite =
  request =>
  async ({ pharmacy, customer }) =>
    request(
      await pharmacy.admin.post('/invites', {
        email: customer.profile.email,
        role: 'cashier',
        branchId: pharmacy.branch.id,
      }),
    );

export default {
  'POST /tenants': {
    allow: ['customer'],
    prepare: () => ({
      body: {
        name: 'Lakeside',
        country: 'UG',
        currency: 'UGX',
        branch: { name: 'Main', timeZone: 'Africa/Kampala' },
      },
    }),
  },
  'GET /tenant': {
    allow: ALL_STAFF,
    tenantWide: true,
    prepare: ({ pharmacy }) => ({ hides: pharmacy.tenant.id }),
  },
  'PATCH /tenant': {
    allow,
    tenantWide: true,
    prepare: ({ pharmacy }) => ({ body: { idleLockMinutes: 5 }, hides: pharmacy.tenant.id }),
  },
  'POST /tenant/closure': {
    allow,
    prepare: ({ caller }) => ({ body: { password: caller.password } }),
  },
  'GET /branches': { allow: ALL_STAFF, prepare: ({ pharmacy }) => ({ hides: pharmacy.branch.id }) },
  'GET /branches/:id': {
    allow: ALL_STAFF,
    prepare: ({ pharmacy }) => ({ path: `/branches/${pharmacy.branch.id}` }),
  },
  'POST /branches': { allow, prepare: () => ({ body: { name: 'Quay' } }) },
  'PATCH /branches/:id': {
    allow,
    prepare: ({ pharmacy }) => ({
      path: `/branches/${pharmacy.branch.id}`,
      body: { radiusM: 200 },
    }),
  },
  'GET /memberships': {
    allow,
    prepare: ({ pharmacy }) => ({ hides: pharmacy.cashier.membershipId }),
  },
  'PATCH /memberships/:id': {
    allow,
    prepare: ({ pharmacy }) => ({
      path: `/memberships/${pharmacy.cashier.membershipId}`,
      body: { active: false },
    }),
  },
  'GET /invites': { allow, prepare: onInvite(({ id }) => ({ hides: id })) },
  'POST /invites': {
    allow,
    prepare: ({ pharmacy }) => ({
      body: { email: 'new@example.test', role: 'cashier', branchId: pharmacy.branch.id },
    }),
  },
  'DELETE /invites/:id': { allow, prepare: onInvite(({ id }) => ({ path: `/invites/${id}` })) },
  'POST /me/invites/accept': {
    allow: ['customer'],
    prepare: onInvite(async ({ email }) => ({ body: { code: await inviteCodeMailedTo(email) } })),
  },
  'POST /me/invites/:id/accept': {
    allow: ['customer'],
    prepare: onInvite(({ id }) => ({ path: `/me/invites/${id}/accept` })),
  },
  'DELETE /me/invites/:id': {
    allow: ['customer'],
    prepare: onInvite(({ id }) => ({ path: `/me/invites/${id}` })),
  },
  'GET /audit-logs': { allow, prepare: onInvite(({ id }) => ({ hides: id })) },
};
