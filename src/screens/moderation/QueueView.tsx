import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {moderationApi, QUEUE_QUERY_OPTIONS} from '../../features/moderation/moderationApi';
import {type QueryHookResult, useQueryState} from '../../features/offline/useQueryState';
import {RADII, SIZES, SPACING} from '../../theme/tokens';
import {ModerationList} from './ModerationList';

interface QueueViewProps<Item> {
  result: QueryHookResult<{items: Item[]; totalCount: number}>;
  emptyTitle: string;
  emptyMessage: string;
  renderItem: (item: Item) => ReactElement;
}

function QueueSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {[0, 1].map(index => (
        <Card key={index} style={styles.skeletonCard}>
          <SkeletonBlock height={24} width="35%" />
          <SkeletonBlock height={20} width="70%" />
          <SkeletonBlock height={140} radius={RADII.button} />
          <SkeletonBlock height={SIZES.touchTarget} radius={RADII.button} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function QueueView<Item extends {id: string}>({
  result,
  emptyTitle,
  emptyMessage,
  renderItem,
}: QueueViewProps<Item>): ReactElement {
  const query = useQueryState(result);
  const counts = moderationApi.useGetModerationCountsQuery(undefined, QUEUE_QUERY_OPTIONS);
  const refetch = (): Promise<unknown> => Promise.all([query.refetch(), counts.refetch()]);
  return (
    <QueryView
      query={{...query, refetch}}
      skeleton={<QueueSkeleton />}
      empty={{
        isEmpty: ({items}) => items.length === 0,
        view: <EmptyState icon="check-all" title={emptyTitle} message={emptyMessage} />,
      }}>
      {({items, totalCount}) => (
        <ModerationList
          items={items}
          getKey={item => item.id}
          renderItem={renderItem}
          onRefresh={refetch}
          footer={
            totalCount > items.length ? (
              <AppText variant="secondary" color="neutral" style={styles.footer}>
                Showing {items.length} of {totalCount}. More appear as you clear these.
              </AppText>
            ) : null
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.md, paddingHorizontal: SPACING.gutter},
  skeletonCard: {gap: SPACING.md, padding: SPACING.lg},
  footer: {marginTop: SPACING.lg, textAlign: 'center'},
});
