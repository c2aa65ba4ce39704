import type {LinkingOptions} from '@react-navigation/native';

import type {Services} from '../services/services';
import type {StackRoutes} from './routes';

export function createLinkingOptions({httpClient, links}: Services): LinkingOptions<StackRoutes> {
  return {
    prefixes: ['portico://', httpClient.getUri()],
    getInitialURL: links.getInitialUrl,
    subscribe: links.subscribe,
    config: {
      // Puts the tabs under a screen that a link opens, so that Back has a destination.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Discover: '',
            Search: 'search',
            Activity: 'activity',
            Saved: 'saved',
            Settings: 'settings',
          },
        },
        Event: 'e/:eventId',
        Message: 'v/:venueId/message',
        SignIn: 'sign-in',
        Venue: 'v/:venueId',
      },
    },
  };
}
