import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Chip} from '../../../components/Chip';
import {IconButton} from '../../../components/IconButton';
import {
  clearRecentSearches,
  getRecentSearchKey,
  selectRecentSearches,
} from '../../../features/search/recentSearchesSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {SPACING} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';
import {useSearchActions} from '../useSearchActions';

export function RecentSearches(): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const searches = useAppSelector(selectRecentSearches);
  const {repeatSearch} = useSearchActions();
  if (searches.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {searches.map(search => (
          <Chip
            key={getRecentSearchKey(search)}
            icon="history"
            label={search.label}
            accessibilityLabel={`Recent search: ${search.label}`}
            onPress={() => repeatSearch(search)}
          />
        ))}
      </ScrollView>
      <IconButton
        icon="close"
        variant="plain"
        accessibilityLabel="Clear recent searches"
        onPress={() => dispatch(clearRecentSearches())}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  chips: {gap: SPACING.sm, paddingLeft: SPACING.md},
}));
