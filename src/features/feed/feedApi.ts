import {type FeedPage, generatedApi, type ListFeedApiArg} from '../../api/generated';

/** The generator emits no infinite queries. The argument, a user id, keeps accounts' caches apart. */
export const feedApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    // A refetch follows the new cursors from the first page, so it leaves no gap or duplicate.
    listFeedPages: build.infiniteQuery<FeedPage, string, string | null>({
      query: ({pageParam: cursor}) => ({url: '/feed', params: {cursor} satisfies ListFeedApiArg}),
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
      providesTags: ['Feed'],
    }),
  }),
});
