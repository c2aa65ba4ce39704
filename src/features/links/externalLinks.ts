import type {Destination} from '../../services/links';
import type {AppThunk} from '../../store/types';
import {showToast} from '../toasts/toastSlice';

export function openExternalUrl(url: string): AppThunk {
  return (dispatch, _getState, {links}) => {
    links.openUrl(url).catch(() => dispatch(showToast({message: 'We couldn’t open that link.'})));
  };
}

export function openPrivacyPolicy(): AppThunk {
  return (dispatch, _getState, {httpClient}) =>
    dispatch(openExternalUrl(httpClient.getUri({url: '/privacy'})));
}

export function openDirections({name, lat, lng}: Destination): AppThunk {
  return (dispatch, _getState, {links}) => {
    links
      .openDirections({name, lat, lng})
      .catch(() => dispatch(showToast({message: 'We couldn’t open a maps app.'})));
  };
}

/** Returns the venue's website or, when it has none, a web search for it. */
export function getVenueWebUrl(venue: {
  name: string;
  town: string;
  website: string | null;
}): string {
  const searchText = encodeURIComponent(`${venue.name} ${venue.town}`);
  return venue.website ?? `https://duckduckgo.com/?q=${searchText}`;
}
