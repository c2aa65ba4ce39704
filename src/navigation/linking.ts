import type {LinkingOptions} from '@react-navigation/native';
import {z} from 'zod';

import type {Services} from '../services/services';
import type {StackRoutes} from './routes';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** A malformed `id`, as in a truncated link, must give a 404 and not a validation error. */
function parseId(id: string): string {
  return z.guid().safeParse(id).success ? id : NIL_UUID;
}

export function createLinkingOptions({httpClient, links}: Services): LinkingOptions<StackRoutes> {
  let hasReadInitialUrl = false;
  return {
    prefixes: ['portico://', httpClient.getUri()],
    // The navigator remounts after a crash, and must not reopen the page that caused it.
    async getInitialURL() {
      const url = hasReadInitialUrl ? null : await links.getInitialUrl();
      hasReadInitialUrl = true;
      return url;
    },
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
        Event: {path: 'e/:eventId', parse: {eventId: parseId}},
        Message: {path: 'v/:venueId/message', parse: {venueId: parseId}},
        SignIn: 'sign-in',
        Venue: {path: 'v/:venueId', parse: {venueId: parseId}},
      },
    },
  };
}
