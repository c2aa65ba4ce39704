import type {ReportTarget} from '../features/corrections/reports';
import {ClaimScreen} from '../screens/claim/ClaimScreen';
import type {CorrectionKind} from '../screens/correction/correctionKinds';
import {CorrectionMenuScreen} from '../screens/correction/CorrectionMenuScreen';
import {CorrectionScreen} from '../screens/correction/CorrectionScreen';
import {MissingVenueScreen} from '../screens/correction/MissingVenueScreen';
import {ReportScreen} from '../screens/correction/ReportScreen';
import {HiddenContentScreen} from '../screens/moderation/HiddenContentScreen';
import {ModerationScreen} from '../screens/moderation/ModerationScreen';
import {VenueModerationScreen} from '../screens/moderation/VenueModerationScreen';
import {Stack} from './Stack';

export type ModerationRoutes = {
  Claim: {venueId: string};
  Correction: {venueId: string; kind: CorrectionKind};
  CorrectionMenu: {venueId: string};
  HiddenContent: undefined;
  MissingVenue: {name: string};
  Moderation: undefined;
  Report: ReportTarget;
  VenueModeration: {venueId: string};
};

export const moderationScreens = (
  <Stack.Group>
    <Stack.Screen name="Claim" component={ClaimScreen} />
    <Stack.Screen name="Correction" component={CorrectionScreen} />
    <Stack.Screen name="CorrectionMenu" component={CorrectionMenuScreen} />
    <Stack.Screen name="HiddenContent" component={HiddenContentScreen} />
    <Stack.Screen name="MissingVenue" component={MissingVenueScreen} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="VenueModeration" component={VenueModerationScreen} />
  </Stack.Group>
);
