import { api, pagedQuery } from './api';

export const statementPath = ({ party, partyId }) => `/${party}s/${partyId}/statement`;

export const { useStatementInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    statement: pagedQuery(
      build,
      ({ params, ...whose }) => ({ url: statementPath(whose), params }),
      {
        providesTags: (result, error, { party }) => [party],
      },
    ),
  }),
});
