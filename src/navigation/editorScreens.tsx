import {EditVenueScreen} from '../screens/editor/details/EditVenueScreen';
import {NewVenueScreen} from '../screens/editor/details/NewVenueScreen';
import {EditEventScreen} from '../screens/editor/events/EditEventScreen';
import {ManageEventsScreen} from '../screens/editor/events/ManageEventsScreen';
import {EditFeatureScreen} from '../screens/editor/features/EditFeatureScreen';
import {ManageFeaturesScreen} from '../screens/editor/features/ManageFeaturesScreen';
import {EditHoursScreen} from '../screens/editor/hours/EditHoursScreen';
import {ManageVenueScreen} from '../screens/editor/ManageVenueScreen';
import {MyVenuesScreen} from '../screens/editor/MyVenuesScreen';
import {EditOrganiserScreen} from '../screens/editor/organisers/EditOrganiserScreen';
import {ManageOrganisersScreen} from '../screens/editor/organisers/ManageOrganisersScreen';
import {ManagePhotosScreen} from '../screens/editor/photos/ManagePhotosScreen';
import {Stack} from './Stack';

export type EditorRoutes = {
  /** Without `eventId`, or with `isDuplicate`, the form creates an event. */
  EditEvent: {venueId: string; eventId?: string; isDuplicate?: boolean};
  /** Without `featureId`, the form creates a feature. */
  EditFeature: {venueId: string; featureId?: string};
  EditHours: {venueId: string};
  /** The caller generates a new organiser's id, so that it can select that organiser afterwards. */
  EditOrganiser: {venueId: string; organiserId: string; isNew: boolean};
  EditVenue: {venueId: string};
  ManageEvents: {venueId: string};
  ManageFeatures: {venueId: string};
  ManageOrganisers: {venueId: string};
  ManagePhotos: {venueId: string};
  ManageVenue: {venueId: string};
  MyVenues: undefined;
  NewVenue: undefined;
};

export const editorScreens = (
  <Stack.Group>
    <Stack.Screen name="EditEvent" component={EditEventScreen} />
    <Stack.Screen name="EditFeature" component={EditFeatureScreen} />
    <Stack.Screen name="EditHours" component={EditHoursScreen} />
    <Stack.Screen name="EditOrganiser" component={EditOrganiserScreen} />
    <Stack.Screen name="EditVenue" component={EditVenueScreen} />
    <Stack.Screen name="ManageEvents" component={ManageEventsScreen} />
    <Stack.Screen name="ManageFeatures" component={ManageFeaturesScreen} />
    <Stack.Screen name="ManageOrganisers" component={ManageOrganisersScreen} />
    <Stack.Screen name="ManagePhotos" component={ManagePhotosScreen} />
    <Stack.Screen name="ManageVenue" component={ManageVenueScreen} />
    <Stack.Screen name="MyVenues" component={MyVenuesScreen} />
    <Stack.Screen name="NewVenue" component={NewVenueScreen} />
  </Stack.Group>
);
