import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {EditorVenue} from '../../../api/generated';
import type {QueryState} from '../../../api/queryState';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {StackHeader} from '../../../components/StackHeader';
import {RADII, SIZES, SPACING} from '../../../theme/tokens';

const SKELETON_FIELD_HEIGHTS = [SIZES.control, 132, SIZES.control, SIZES.control];

interface FormLoaderProps {
  title: string;
  query: QueryState<EditorVenue>;
  children: (venue: EditorVenue) => ReactElement;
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

/** Mounts a form once its venue has loaded. Only a 403 or a 404 unmounts it again. */
export function FormLoader({title, query, children}: FormLoaderProps): ReactNode {
  const [retainedVenue, setRetainedVenue] = useState(query.data);
  const isAccessLost = query.error?.code === 'forbidden' || query.error?.code === 'not_found';
  const venue = isAccessLost ? undefined : (query.data ?? retainedVenue);
  if (venue !== retainedVenue) {
    setRetainedVenue(venue);
  }
  if (venue !== undefined) {
    return children(venue);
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
