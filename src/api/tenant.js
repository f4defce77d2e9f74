import { api, pagedQuery } from './api';
import { BULK } from './client';

const invalidatesTags = ['me', 'audit'];

export const {
  useCreateTenantMutation,
  useTenantQuery,
  useChangeTenantMutation,
  useCloseTenantMutation,
  useAddBranchMutation,
  useChangeBranchMutation,
  useAuditLogsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    createTenant: build.mutation({ query: body => ({ url: '/tenants', method: 'POST', body }) }),
    tenant: build.query({
      query: () => '/tenant',
      providesTags: ['me', 'product', 'stock', 'staff'],
    }),
    changeTenant: build.mutation({
      query: body => ({ url: '/tenant', method: 'PATCH', body }),
      invalidatesTags,
    }),
    closeTenant: build.mutation({
      query: body => ({ url: '/tenant/closure', method: 'POST', body }),
      invalidatesTags,
    }),
    addBranch: build.mutation({
      query: body => ({ url: '/branches', method: 'POST', body, ...BULK }),
      invalidatesTags,
    }),
    changeBranch: build.mutation({
      query: ({ id, ...body }) => ({ url: `/branches/${id}`, method: 'PATCH', body }),
      invalidatesTags,
    }),
    auditLogs: pagedQuery(build, '/audit-logs', { providesTags: ['audit'] }),
  }),
});
