import {StackActions} from '@react-navigation/native';

import type {PushPayload} from '../../api/generated';
import {openExternalUrl} from '../../features/links/externalLinks';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';

type PostTarget = Pick<PushPayload, 'eventId' | 'link' | 'venueId'>;

/** Returns a function that opens a post's event, or else its link, or else its venue. */
export function useOpenPost(): (target: PostTarget) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return function openPost({eventId, link, venueId}) {
    if (eventId !== null) {
      // `navigate` would replace an open page of the same route, and Back would skip that page.
      navigation.dispatch(StackActions.push('Event', {eventId}));
    } else if (link !== null) {
      dispatch(openExternalUrl(link));
    } else {
      navigation.dispatch(StackActions.push('Venue', {venueId}));
    }
  };
}
