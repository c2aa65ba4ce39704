import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {Skeleton, SkeletonBlock, SkeletonRows} from '../../components/Skeleton';
import {StackHeader} from '../../components/StackHeader';
import {useVenueMessages} from '../../features/messages/messagesApi';
import {useVenue} from '../../features/venues/venuesApi';
import type {ScreenProps} from '../../navigation/routes';
import {RADII, SIZES, SPACING} from '../../theme/tokens';
import {MESSAGE_SCREEN_TITLE, MessageForm} from './MessageForm';

export function MessageScreen({route}: ScreenProps<'Message'>): ReactElement {
  const {venueId} = route.params;
  const venueQuery = useVenue(venueId);
  const messagesQuery = useVenueMessages(venueId);
  if (venueQuery.data && messagesQuery.data) {
    return <MessageForm key={venueId} venue={venueQuery.data} messages={messagesQuery.data} />;
  }
  const error = messagesQuery.error ?? venueQuery.error;
  return (
    <Screen>
      <StackHeader title={MESSAGE_SCREEN_TITLE} />
      <ScrollBody>
        {error ? (
          <ErrorState
            error={error}
            onRetry={() => Promise.all([venueQuery.refetch(), messagesQuery.refetch()])}
          />
        ) : (
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock height={64} radius={RADII.card} />
            <SkeletonBlock height={140} radius={RADII.card} />
            <SkeletonBlock height={SIZES.control} radius={RADII.card} />
            <SkeletonRows count={1} />
          </Skeleton>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.section},
});
