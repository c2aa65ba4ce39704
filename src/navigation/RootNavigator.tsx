import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StatusBar} from 'react-native';

import {PasswordScreen} from '../screens/account/PasswordScreen';
import {SignInScreen} from '../screens/account/SignInScreen';
import {PushBanner} from '../screens/activity/PushBanner';
import {AreaPickerScreen} from '../screens/area/AreaPickerScreen';
import {EventScreen} from '../screens/event/EventScreen';
import {WhatsOnScreen} from '../screens/event/WhatsOnScreen';
import {MessageScreen} from '../screens/message/MessageScreen';
import {AboutScreen} from '../screens/settings/AboutScreen';
import {FeedbackScreen} from '../screens/settings/FeedbackScreen';
import {ToastHost} from '../screens/shell/ToastHost';
import {VenueScreen} from '../screens/venue/VenueScreen';
import {useTheme} from '../theme/useTheme';
import {editorScreens} from './editorScreens';
import {moderationScreens} from './moderationScreens';
import type {StackRoutes} from './routes';
import {Stack} from './Stack';
import {TabNavigator} from './TabNavigator';
import {useRouteRestoration} from './useRouteRestoration';
import {useSignInNavigation} from './useSignInNavigation';

function useNavigationTheme(): Theme {
  const {colors, colorScheme} = useTheme();
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.dangerFill,
    },
  };
}

/** One stack over the tabs, so that detail screens cover the tab bar. */
export function RootNavigator({linking}: {linking: LinkingOptions<StackRoutes>}): ReactElement {
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  useSignInNavigation(navigationRef, isReady);
  useRouteRestoration(navigationRef);
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      ref={navigationRef}
      onReady={() => setIsReady(true)}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="AreaPicker" component={AreaPickerScreen} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="Message" component={MessageScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{animation: 'slide_from_bottom'}}
        />
        <Stack.Screen name="Venue" component={VenueScreen} />
        <Stack.Screen name="WhatsOn" component={WhatsOnScreen} />
        {editorScreens}
        {moderationScreens}
      </Stack.Navigator>
      <ToastHost />
      <PushBanner />
    </NavigationContainer>
  );
}
