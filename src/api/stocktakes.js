import { api, askForFirst, pagedQuery } from './api';
import { BULK } from './client';

const tags = ['stocktake'];

const sheet = ({ id, ...params }) => ({ url: `/stocktakes/${id}/products`, params });

export const findOnSheet = params => askForFirst(sheet(params));

export const {
  useStocktakesInfiniteQuery,
  useStocktakeQuery,
  useCountSheetInfiniteQuery,
  useOpenStocktakeMutation,
  useRecordCountMutation,
  useAnswerCountQuestionMutation,
  usePostStocktakeMutation,
  useCancelStocktakeMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    stocktakes: pagedQuery(build, '/stocktakes', { providesTags: tags }),
    stocktake: build.query({ query: id => `/stocktakes/${id}`, providesTags: [...tags, 'stock'] }),
    countSheet: pagedQuery(build, sheet, { providesTags: [...tags, 'stock'] }),
    openStocktake: build.mutation({
      query: body => ({ url: '/stocktakes', method: 'POST', body, ...BULK }),
      invalidatesTags: tags,
    }),
    recordCount: build.mutation({
      query: ({ stocktakeId, ...body }) => ({
        url: `/stocktakes/${stocktakeId}/counts`,
        method: 'POST',
        body,
      }),
      invalidatesTags: tags,
    }),
    answerCountQuestion: build.mutation({
      query: ({ stocktakeId, ...body }) => ({
        url: `/stocktakes/${stocktakeId}/answers`,
        method: 'POST',
        body,
      }),
      invalidatesTags: tags,
    }),
    postStocktake: build.mutation({
      query: ({ id, ...body }) => ({
        url: `/stocktakes/${id}/post`,
        method: 'POST',
        body,
        ...BULK,
      }),
      invalidatesTags: [...tags, 'stock'],
    }),
    cancelStocktake: build.mutation({
      query: id => ({ url: `/stocktakes/${id}/cancel`, method: 'POST' }),
      invalidatesTags: tags,
    }),
  }),
});
