import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {OrganiserResponse} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useOrganiserEvents} from '../../features/events/eventsApi';
import {openExternalUrl} from '../../features/links/externalLinks';
import {useAppDispatch} from '../../store/hooks';
import {SPACING} from '../../theme/tokens';
import {EventCarousel} from './EventCarousel';

interface OrganiserSectionProps {
  organiser: OrganiserResponse;
  currentEventId: string;
}

export function OrganiserSection({organiser, currentEventId}: OrganiserSectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const {id, name, about, website} = organiser;
  const events = useOrganiserEvents(id).data?.items ?? [];
  return (
    <View>
      <SectionHeader title="Organiser" />
      <ListGroup>
        <View style={styles.profile}>
          <AppText variant="rowTitle">{name}</AppText>
          {about !== '' && <AppText color="neutral">{about}</AppText>}
        </View>
        {website !== null && (
          <ListRow
            role="link"
            icon="web"
            title="Organiser’s website"
            trailing={<Icon name="open-in-new" color="neutral" />}
            onPress={() => dispatch(openExternalUrl(website))}
          />
        )}
      </ListGroup>
      <EventCarousel
        title="More from this organiser"
        events={events.filter(event => event.id !== currentEventId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  profile: {gap: SPACING.xs, padding: SPACING.lg},
});
