import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {VenueResponse} from '../../api/generated';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {getVenueWebUrl, openDirections, openExternalUrl} from '../../features/links/externalLinks';
import {useAppDispatch} from '../../store/hooks';

export function VenueActions({venue}: {venue: VenueResponse}): ReactElement {
  const dispatch = useAppDispatch();
  const hasWebsite = venue.website !== null;
  return (
    <BottomBar>
      <Button
        label={hasWebsite ? 'Website' : 'Search the web'}
        icon={hasWebsite ? 'web' : undefined}
        variant="secondary"
        onPress={() => dispatch(openExternalUrl(getVenueWebUrl(venue)))}
        style={styles.webButton}
      />
      <Button
        label="Directions"
        icon="directions"
        onPress={() => dispatch(openDirections(venue))}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // "Search the web" needs the button's whole width in a 320-point window.
  webButton: {paddingHorizontal: 0},
});
