import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';

import type {FeedItemResponse} from '../../api/generated';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useScrollContentStyle} from '../../components/Screen';
import {Skeleton, SkeletonRows} from '../../components/Skeleton';
import {useRefreshControl} from '../../components/useRefreshControl';
import {buildFeedRows, type FeedRow} from '../../features/feed/feedLabels';
import type {Feed} from '../../features/feed/useFeed';
import {useUkNow} from '../../features/time/useUkNow';
import {SPACING} from '../../theme/tokens';
import {FeedListItem} from './FeedListItem';
import {MessageOptionsSheet} from './MessageOptionsSheet';

function NextPageFooter({
  isLoading,
  hasFailed,
  fetchPage,
}: NonNullable<Feed['nextPage']>): ReactElement {
  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonRows count={1} />
      </Skeleton>
    );
  }
  return hasFailed ? (
    <Notice
      message="Older activity didn’t load."
      action={{label: 'Try again', onPress: fetchPage}}
    />
  ) : (
    <Button label="Show older activity" variant="plain" onPress={fetchPage} />
  );
}

export function FeedList({feed: {firstPageQuery, items, nextPage}}: {feed: Feed}): ReactElement {
  const contentStyle = useScrollContentStyle();
  const refreshControl = useRefreshControl(firstPageQuery.refetch);
  const now = useUkNow();
  const rows = useMemo(() => buildFeedRows(items, now), [items, now]);
  const [optionsItem, setOptionsItem] = useState<FeedItemResponse | null>(null);
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(listRef);
  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.item.id}
        getItemType={row => row.item.kind}
        renderItem={({item: row}) => <FeedListItem {...row} onOpenOptions={setOptionsItem} />}
        onEndReached={nextPage?.hasFailed ? undefined : nextPage?.fetchPage}
        ListFooterComponent={nextPage && <NextPageFooter {...nextPage} />}
        ListFooterComponentStyle={styles.footer}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
      />
      {optionsItem && (
        <MessageOptionsSheet item={optionsItem} onClose={() => setOptionsItem(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: SPACING.md},
});
