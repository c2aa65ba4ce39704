import {ManageVenueScreen} from '../screens/editor/ManageVenueScreen';
import {MyVenuesScreen} from '../screens/editor/MyVenuesScreen';
import {NewVenueScreen} from '../screens/editor/NewVenueScreen';
import {Stack} from './Stack';

export type EditorRoutes = {
  ManageVenue: {venueId: string};
  MyVenues: undefined;
  NewVenue: undefined;
};

export const editorScreens = (
  <Stack.Group>
    <Stack.Screen name="ManageVenue" component={ManageVenueScreen} />
    <Stack.Screen name="MyVenues" component={MyVenuesScreen} />
    <Stack.Screen name="NewVenue" component={NewVenueScreen} />
  </Stack.Group>
);
