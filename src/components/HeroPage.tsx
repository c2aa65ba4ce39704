import {useIsFocused, useNavigation} from '@react-navigation/native';
import {LinearGradient} from 'expo-linear-gradient';
import {type ReactElement, type ReactNode, useState} from 'react';
import {ScrollView, StatusBar, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {QueryState} from '../api/queryState';
import {MAX_FONT_SCALES, SIZES, SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {HeroPageSkeleton} from './HeroPageSkeleton';
import {IconButton} from './IconButton';
import {OfflineBanner} from './OfflineBanner';
import {QueryView} from './QueryView';
import {useRefreshControl} from './useRefreshControl';

const HERO_WINDOW_HEIGHT_RATIO = 0.36;
const BAR_HEIGHT = SIZES.touchTarget + 2 * SPACING.sm;
const STATUS_BAR_SCRIM = ['rgba(0, 0, 0, 0.4)', 'rgba(0, 0, 0, 0)'] as const;

export type HeroButtonVariant = 'overlay' | 'surface';

interface HeroPageProps<Data> {
  query: QueryState<Data>;
  getTitle: (data: Data) => string;
  renderHero: (data: Data, height: number) => ReactNode;
  renderActions?: (data: Data, variant: HeroButtonVariant) => ReactNode;
  renderBottomBar: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** A detail page: a full-width picture under a floating bar, which turns solid on scroll. */
export function HeroPage<Data>({
  query,
  getTitle,
  renderHero,
  renderActions,
  renderBottomBar,
  children,
}: HeroPageProps<Data>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const heroHeight = Math.round(useWindowDimensions().height * HERO_WINDOW_HEIGHT_RATIO);
  const refreshControl = useRefreshControl(query.refetch);
  const [isPastHero, setIsPastHero] = useState(false);

  const isBarOverHero = query.data !== undefined && !isPastHero;
  const buttonVariant = isBarOverHero ? 'overlay' : 'surface';
  const scrollThreshold = heroHeight - BAR_HEIGHT - insets.top;

  return (
    <View style={styles.page}>
      {isFocused && isBarOverHero && <StatusBar barStyle="light-content" />}
      <View
        style={[styles.bar, isPastHero && styles.solidBar, {paddingTop: insets.top + SPACING.sm}]}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Back"
          variant={buttonVariant}
          onPress={navigation.goBack}
        />
        <View style={styles.barTitle}>
          {isPastHero && query.data !== undefined && (
            <AppText
              aria-hidden
              variant="rowTitle"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
              {getTitle(query.data)}
            </AppText>
          )}
        </View>
        {query.data !== undefined && renderActions?.(query.data, buttonVariant)}
      </View>
      <QueryView
        query={query}
        skeleton={<HeroPageSkeleton heroHeight={heroHeight} />}
        showsOfflineBanner={false}>
        {data => (
          <>
            <ScrollView
              refreshControl={refreshControl}
              scrollEventThrottle={32}
              onScroll={event =>
                setIsPastHero(event.nativeEvent.contentOffset.y > scrollThreshold)
              }>
              {renderHero(data, heroHeight)}
              <LinearGradient
                colors={STATUS_BAR_SCRIM}
                style={[styles.scrim, {height: insets.top * 2}]}
              />
              <View style={styles.body}>
                {query.isOffline && <OfflineBanner />}
                {children(data)}
              </View>
            </ScrollView>
            {renderBottomBar(data)}
          </>
        )}
      </QueryView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  solidBar: {borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.page},
  barTitle: {flex: 1, paddingLeft: SPACING.xs},
  scrim: {position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none'},
  body: {gap: SPACING.md, padding: SPACING.gutter, paddingTop: SPACING.lg},
}));
