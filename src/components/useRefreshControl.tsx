import {type ReactElement, useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {useTheme} from '../theme/useTheme';

/** Returns a list's `refreshControl`. It spins only for a pull, not for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (onRefresh === undefined) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.neutral}
      colors={[colors.accent]}
      progressBackgroundColor={colors.sheet}
    />
  );
}
