import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {QueryState} from '../../api/queryState';
import {RADII, SIZES, SPACING} from '../../theme/tokens';
import {QueryView} from '../QueryView';
import {Screen} from '../Screen';
import {Skeleton, SkeletonBlock} from '../Skeleton';
import {StackHeader} from '../StackHeader';

const SKELETON_FIELD_HEIGHTS = [SIZES.control, 132, SIZES.control, SIZES.control];

interface FormLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Renders the whole screen, including its header. */
  children: (data: Data) => ReactElement;
}

function FormSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {SKELETON_FIELD_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock height={14} width="30%" />
          <SkeletonBlock height={height} radius={RADII.card} />
        </View>
      ))}
    </Skeleton>
  );
}

/** Mounts a form once `query` has loaded. Only a 403 or a 404 unmounts it and loses its edits. */
export function FormLoader<Data>({title, query, children}: FormLoaderProps<Data>): ReactElement {
  const [retainedData, setRetainedData] = useState(query.data);
  const isAccessLost = query.error?.code === 'forbidden' || query.error?.code === 'not_found';
  const data = isAccessLost ? undefined : (query.data ?? retainedData);
  if (data !== retainedData) {
    setRetainedData(data);
  }
  if (data !== undefined) {
    return children(data);
  }
  return (
    <Screen>
      <StackHeader title={title} />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {children}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.lg, paddingHorizontal: SPACING.gutter},
  field: {gap: SPACING.sm},
});
