import { api, PAGING } from './api';

/** A list's first page, as the value of a `pagedQuery`. */
export const asFirstPage = page => page && { pages: [page], pageParams: [PAGING.initialPageParam] };

/**
 * A `pagedQuery` for a list that opens its first row. Given `withFirst`, its first answer brings that row's details.
 * `answersIn(first, arg)` lists them as `[endpointName, arg, value]`, and those queries then need no call.
 */
export const listWithFirst = (build, url, answersIn, options) =>
  build.infiniteQuery({
    infiniteQueryOptions: PAGING,
    queryFn: async ({ queryArg, pageParam }, { dispatch, getState, forced, signal }, _, call) => {
      // By the time of a refresh, the open row has queries of its own.
      const withFirst = queryArg.withFirst && !pageParam && !forced ? true : undefined;
      const reply = await call({ url, params: { ...queryArg, withFirst, cursor: pageParam } });
      // A change of workspace aborts the query, and its answer must not reach the next one.
      if (!reply.data?.first || signal.aborted) {
        return reply;
      }
      const { first, ...page } = reply.data;
      const isNew = ({ endpointName, arg }) =>
        api.endpoints[endpointName].select(arg)(getState()).isUninitialized;
      const entries = answersIn(first, queryArg)
        .map(([endpointName, arg, value]) => ({ endpointName, arg, value }))
        .filter(entry => entry.value && isNew(entry));

      // Stored before the list is, so that news which came meanwhile refreshes these too.
      dispatch(api.util.upsertQueryEntries(entries));
      return { data: page };
    },
    ...options,
  });
