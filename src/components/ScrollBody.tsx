import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {useScrollContentStyle} from './Screen';
import {useRefreshControl} from './useRefreshControl';

interface ScrollBodyProps {
  children: ReactNode;
  gap?: number;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling content of a screen that has no long list. */
export function ScrollBody({children, gap, onRefresh}: ScrollBodyProps): ReactElement {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, contentStyle, {gap}]}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
