import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';

import type {FeedItemResponse, FeedPage} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useAppSelector} from '../../store/hooks';
import {useCachedQueryState} from '../offline/useCachedQueryState';
import {selectCurrentUserId} from '../session/sessionSlice';
import {feedApi} from './feedApi';

export interface Feed {
  /** Stored across restarts. */
  firstPageQuery: QueryState<FeedPage>;
  /** The items of every loaded page. */
  items: FeedItemResponse[];
  unreadCount: number;
  /** Null after the last page. */
  nextPage: {isLoading: boolean; hasFailed: boolean; fetchPage: () => void} | null;
}

export function useFeed(): Feed {
  const userId = useAppSelector(selectCurrentUserId);
  const result = feedApi.useListFeedPagesInfiniteQuery(userId ?? skipToken);
  const pages = result.currentData?.pages;
  const hasFailed = result.isFetchNextPageError;
  const firstPageQuery = useCachedQueryState(
    {...result, currentData: pages?.[0], error: hasFailed ? undefined : result.error},
    {endpointName: 'listFeed', arg: null, userId},
  );
  const firstPage = firstPageQuery.data;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? firstPage?.items ?? [],
    [firstPage, pages],
  );
  return {
    firstPageQuery,
    items,
    unreadCount: firstPage?.unreadCount ?? 0,
    nextPage: result.hasNextPage
      ? {isLoading: result.isFetching, hasFailed, fetchPage: () => result.fetchNextPage()}
      : null,
  };
}
