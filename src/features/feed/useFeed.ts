import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';

import type {FeedItemResponse, FeedPage} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {useAppSelector} from '../../store/hooks';
import {useCachedQueryState} from '../offline/useCachedQueryState';
import {selectCurrentUserId} from '../session/sessionSlice';
import {feedApi} from './feedApi';
import {selectPendingReadIds} from './readMarksSlice';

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
  const pendingReadIds = useAppSelector(selectPendingReadIds);
  const {items, unreadCount} = useMemo(() => {
    const loadedItems = pages?.flatMap(page => page.items) ?? firstPage?.items ?? [];
    const hasPendingMark = (item: FeedItemResponse): boolean =>
      !item.read && pendingReadIds.has(item.id);
    const pendingMarkCount = loadedItems.filter(hasPendingMark).length;
    return {
      items: loadedItems.map(item => (hasPendingMark(item) ? {...item, read: true} : item)),
      unreadCount: Math.max(0, (firstPage?.unreadCount ?? 0) - pendingMarkCount),
    };
  }, [firstPage, pages, pendingReadIds]);
  return {
    firstPageQuery,
    items,
    unreadCount,
    nextPage: result.hasNextPage
      ? {isLoading: result.isFetching, hasFailed, fetchPage: () => result.fetchNextPage()}
      : null,
  };
}
