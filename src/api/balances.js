import { api, pagedQuery } from './api';

export const statementPath = ({ party, partyId }) => `/${party}s/${partyId}/statement`;

const paymentPath = ({ party, id }) => `/${party}-payments/${id}`;

const providesTags = (result, error, { party }) => [party];

export const { useStatementInfiniteQuery, usePartyPaymentQuery, useCancelPartyPaymentMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      statement: pagedQuery(
        build,
        ({ params, ...whose }) => ({ url: statementPath(whose), params }),
        { providesTags },
      ),
      partyPayment: build.query({ query: paymentPath, providesTags }),
      cancelPartyPayment: build.mutation({
        query: ({ body, ...which }) => ({
          url: `${paymentPath(which)}/cancel`,
          method: 'POST',
          body,
        }),
        invalidatesTags: (result, error, { party }) => [party, 'finance'],
      }),
    }),
  });
