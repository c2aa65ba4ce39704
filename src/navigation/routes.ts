import {type NavigatorScreenParams, useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {LocationProblem} from '../features/area/locateDevice';
import type {EditorRoutes} from './editorScreens';
import type {ModerationRoutes} from './moderationScreens';

export type TabRoutes = {
  Discover: undefined;
  Search: undefined;
  Activity: undefined;
  Saved: undefined;
  Settings: undefined;
};

type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  About: undefined;
  AreaPicker: {locationProblem: LocationProblem} | undefined;
  Event: {eventId: string};
  Feedback: undefined;
  Message: {venueId: string};
  Password: undefined;
  SignIn: {token?: string} | undefined;
  Venue: {venueId: string};
  WhatsOn: undefined;
};

export type StackRoutes = MainRoutes & EditorRoutes & ModerationRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const useAppNavigation = useNavigation<NativeStackNavigationProp<StackRoutes>>;
