import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import type {EventPage} from '../../features/events/eventsApi';
import {getEventStatus} from '../../features/events/eventStatus';
import {useUkNow} from '../../features/time/useUkNow';
import {SPACING} from '../../theme/tokens';
import {PageTitle} from '../venue/PageTitle';

export function EventHeading({event}: {event: EventPage}): ReactElement {
  const status = getEventStatus(event, useUkNow());
  return (
    <View style={styles.heading}>
      {status && <Badge label={status.text} tone={status.tone} />}
      <PageTitle title={event.title} />
      {event.organiser && (
        <AppText color="neutral" style={styles.byline}>
          By <AppText variant="label">{event.organiser.name}</AppText>
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: SPACING.sm},
  byline: {marginTop: -SPACING.xs},
});
