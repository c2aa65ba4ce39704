import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {QueryState} from '../api/queryState';
import {SPACING} from '../theme/tokens';
import {ErrorState} from './ErrorState';
import {OfflineBanner} from './OfflineBanner';
import {ScrollBody} from './ScrollBody';
import {ListSkeleton} from './Skeleton';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Replaces the content when `isEmpty` holds. */
  empty?: {isEmpty: (data: Data) => boolean; view: ReactNode};
  /** False where the content positions `OfflineBanner` itself, such as below a hero. */
  showsOfflineBanner?: boolean;
  children: (data: Data) => ReactNode;
}

/** Fills its parent with a query's loading, error, empty, offline or loaded state. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  empty,
  showsOfflineBanner = true,
  children,
}: QueryViewProps<Data>): ReactElement {
  const {data, error, isOffline, refetch} = query;
  if (data === undefined) {
    return (
      <View style={styles.container}>
        {error ? (
          <ScrollBody>
            <ErrorState error={error} onRetry={refetch} />
          </ScrollBody>
        ) : (
          skeleton
        )}
      </View>
    );
  }
  return (
    <View style={styles.container}>
      {isOffline && showsOfflineBanner && <OfflineBanner style={styles.banner} />}
      {empty?.isEmpty(data) ? (
        <ScrollBody onRefresh={refetch}>{empty.view}</ScrollBody>
      ) : (
        children(data)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  banner: {marginHorizontal: SPACING.gutter, marginBottom: SPACING.md},
});
