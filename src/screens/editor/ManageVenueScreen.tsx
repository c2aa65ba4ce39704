import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {StackHeader} from '../../components/StackHeader';
import {useVenueEditor} from '../../features/editor/editorApi';
import {useIsModerator} from '../../features/moderation/moderationApi';
import type {ScreenProps} from '../../navigation/routes';
import {RADII, SIZES, SPACING} from '../../theme/tokens';
import {VenuePageRows} from './VenuePageRows';
import {VenueProgressCard} from './VenueProgressCard';

function ManageVenueSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={138} radius={RADII.card} />
      <SkeletonBlock height={SIZES.control} radius={RADII.button} />
      <SkeletonBlock height={380} radius={RADII.card} />
    </Skeleton>
  );
}

export function ManageVenueScreen({navigation, route}: ScreenProps<'ManageVenue'>): ReactElement {
  const {venueId} = route.params;
  const query = useVenueEditor(venueId);
  const isModerator = useIsModerator();
  return (
    <Screen>
      <StackHeader title="Manage venue" />
      <QueryView query={query} skeleton={<ManageVenueSkeleton />}>
        {venue => (
          <ScrollBody gap={SPACING.md} onRefresh={query.refetch}>
            {venue.status === 'hidden' && (
              <Notice
                icon="eye-off-outline"
                message="This venue is hidden. Visitors can’t see it or its events."
              />
            )}
            <VenueProgressCard venue={venue} />
            <View style={styles.actions}>
              <Button
                label="New event"
                icon="plus"
                onPress={() => navigation.navigate('EditEvent', {venueId})}
                style={styles.action}
              />
              <Button
                label="Message"
                icon="bullhorn-outline"
                variant="secondary"
                isDisabled={venue.status === 'hidden'}
                onPress={() => navigation.navigate('Message', {venueId})}
                style={styles.action}
              />
            </View>
            <View style={styles.page}>
              <SeparatorLabel label="Your page" />
              <VenuePageRows venue={venue} />
            </View>
            <ListGroup>
              {venue.status === 'active' && (
                <ListRow
                  icon="eye-outline"
                  title="View public page"
                  onPress={() => navigation.push('Venue', {venueId})}
                />
              )}
              {isModerator && (
                <ListRow
                  icon="shield-check-outline"
                  title="Moderate venue"
                  subtitle="Owners and hidden content"
                  onPress={() => navigation.navigate('VenueModeration', {venueId})}
                />
              )}
            </ListGroup>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.md, paddingHorizontal: SPACING.gutter},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  action: {flexGrow: 1},
  page: {marginTop: -SPACING.md},
});
