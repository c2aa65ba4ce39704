import {type ReactElement, useState} from 'react';

import type {VenueResponse} from '../../api/generated';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {formatOpenStatus, getOpenStatus} from '../../features/hours/openStatus';
import {formatLastEntry} from '../../features/hours/weekHours';
import {getVenueWebUrl, openExternalUrl} from '../../features/links/externalLinks';
import {useUkNow} from '../../features/time/useUkNow';
import {useAppDispatch} from '../../store/hooks';
import {OpenStatusText} from './OpenStatusText';
import {WeekTable} from './WeekTable';

export function VenueHoursSection({venue}: {venue: VenueResponse}): ReactElement {
  const dispatch = useAppDispatch();
  const now = useUkNow();
  const [isExpanded, setIsExpanded] = useState(true);
  const status = getOpenStatus(venue, now);

  if (status === null || status.kind === 'unknown') {
    const advice = `Check ${venue.website === null ? 'online' : 'the website'} before you travel`;
    return (
      <Card>
        <ListRow
          role="link"
          icon="clock-outline"
          title={status?.headline ?? 'Saved hours are out of date'}
          subtitle={venue.hoursDetails?.note ?? advice}
          trailing={<Icon name="open-in-new" color="neutral" />}
          onPress={() => dispatch(openExternalUrl(getVenueWebUrl(venue)))}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        icon="clock-outline"
        title={<OpenStatusText status={status} size="page" />}
        spokenTitle={formatOpenStatus(status)}
        subtitle={formatLastEntry(venue, now)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="neutral" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <WeekTable venue={venue} today={now.date} />}
    </Card>
  );
}
