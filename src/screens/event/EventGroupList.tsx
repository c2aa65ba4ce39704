import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {EventSummary} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {useScrollContentStyle} from '../../components/Screen';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {RowSeparator} from '../../components/ThumbnailRow';
import {useRefreshControl} from '../../components/useRefreshControl';
import {useDistanceLabel} from '../../features/area/useDistanceLabel';
import {type EventGroup, getGroupedOverline, type Period} from '../../features/events/eventGroups';
import {useUkNow} from '../../features/time/useUkNow';
import {joinDetails} from '../../features/venues/labels';
import {useAppNavigation} from '../../navigation/routes';
import {SPACING} from '../../theme/tokens';
import {HeartButton} from '../saved/HeartButton';
import {EventRow} from './EventRow';

function GroupedEventRow({event, period}: {event: EventSummary; period: Period}): ReactElement {
  const navigation = useAppNavigation();
  const now = useUkNow();
  const distanceLabel = useDistanceLabel(event);
  return (
    <EventRow
      event={event}
      overline={getGroupedOverline(event, period, now)}
      details={joinDetails(distanceLabel, event.locationText)}
      trailing={<HeartButton event={event} />}
      onPress={() => navigation.navigate('Event', {eventId: event.id})}
    />
  );
}

interface EventGroupListProps {
  groups: readonly EventGroup[];
  period: Period;
  /** The number of the area's events past the server's limit. */
  omittedCount: number;
  onRefresh: () => Promise<unknown>;
}

export function EventGroupList({
  groups,
  period,
  omittedCount,
  onRefresh,
}: EventGroupListProps): ReactElement {
  const contentStyle = useScrollContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const rows = groups.flatMap(({heading, events}) =>
    events.map((event, index) => ({event, heading, isFirstInGroup: index === 0})),
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={({event, heading}) => `${heading}:${event.id}`}
      renderItem={({item: {event, heading, isFirstInGroup}}) => (
        <>
          {isFirstInGroup ? <SeparatorLabel label={heading} /> : <RowSeparator />}
          <GroupedEventRow event={event} period={period} />
        </>
      )}
      ListFooterComponent={
        omittedCount > 0 ? (
          <AppText variant="secondary" color="neutral" style={styles.footer}>
            Choose a smaller range to see events that start later.
          </AppText>
        ) : null
      }
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  footer: {marginTop: SPACING.lg, textAlign: 'center'},
});
