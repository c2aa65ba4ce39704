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
      navigation.navigate('Event', {eventId});
    } else if (link !== null) {
      dispatch(openExternalUrl(link));
    } else {
      navigation.navigate('Venue', {venueId});
    }
  };
}
