import type {ReactElement} from 'react';

import type {DiscoverContent} from '../../features/discover/useDiscoverContent';
import {useAppNavigation} from '../../navigation/routes';
import {EventCarousel} from '../event/EventCarousel';

/** Falls back to the area's older events, so that What's on stays reachable. */
export function LatestEventsSection({
  latestEvents,
  areaEvents,
}: Omit<DiscoverContent, 'venues'>): ReactElement {
  const navigation = useAppNavigation();
  const hasLatestEvents = latestEvents.length > 0;
  return (
    <EventCarousel
      title={hasLatestEvents ? 'Latest events here' : 'What’s on here'}
      events={hasLatestEvents ? latestEvents : areaEvents}
      onSeeAll={() => navigation.navigate('WhatsOn')}
    />
  );
}
