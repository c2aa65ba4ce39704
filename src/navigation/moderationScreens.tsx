import {ReportScreen} from '../screens/correction/ReportScreen';
import {ModerationScreen} from '../screens/moderation/ModerationScreen';
import {VenueModerationScreen} from '../screens/moderation/VenueModerationScreen';
import {Stack} from './Stack';

export type ModerationRoutes = {
  Report: {eventId: string} | {messageId: string} | {photoUrl: string};
  Moderation: undefined;
  VenueModeration: {venueId: string};
};

export const moderationScreens = (
  <Stack.Group>
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
    <Stack.Screen name="VenueModeration" component={VenueModerationScreen} />
  </Stack.Group>
);
