import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon, type IconName} from '../components/Icon';
import {useFeed} from '../features/feed/useFeed';
import {ActivityScreen} from '../screens/activity/ActivityScreen';
import {DiscoverScreen} from '../screens/discover/DiscoverScreen';
import {SavedScreen} from '../screens/saved/SavedScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SIZES} from '../theme/tokens';
import {createThemedStyles, useTheme} from '../theme/useTheme';
import type {TabRoutes} from './routes';

const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabRoutes>();

function createIconOptions(
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({focused}) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        size={26}
        color={focused ? 'accent' : 'neutral'}
      />
    ),
  };
}

function createBadgeOptions(unreadCount: number): BottomTabNavigationOptions {
  return {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: `Activity, ${unreadCount} unread`,
  };
}

export function TabNavigator(): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {unreadCount} = useFeed();
  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        headerShown: false,
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.neutral,
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: styles.badge,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, {height: SIZES.tabBar + insets.bottom}],
      })}>
      <Tab.Screen
        name="Discover"
        component={DiscoverScreen}
        options={createIconOptions('compass', 'compass-outline')}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={createIconOptions('magnify', 'magnify')}
      />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={{
          ...createIconOptions('bell', 'bell-outline'),
          ...(unreadCount > 0 && createBadgeOptions(unreadCount)),
        }}
      />
      <Tab.Screen
        name="Saved"
        component={SavedScreen}
        options={createIconOptions('heart', 'heart-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createIconOptions('cog', 'cog-outline')}
      />
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {paddingTop: 2, borderTopColor: colors.border, backgroundColor: colors.page},
  badge: {color: colors.onFill, fontFamily: 'System', fontSize: 11, fontWeight: '800'},
  label: {fontFamily: 'System', fontSize: 11, fontWeight: '700'},
}));
