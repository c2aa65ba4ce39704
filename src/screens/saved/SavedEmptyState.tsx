import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {SavedItem} from '../../features/saves/savedItem';
import {useAppNavigation} from '../../navigation/routes';

export function SavedEmptyState({kind}: {kind: SavedItem['kind']}): ReactElement {
  const navigation = useAppNavigation();
  switch (kind) {
    case 'venue':
      return (
        <EmptyState
          icon="heart-outline"
          title="No saved venues yet"
          message="Tap a heart to keep a venue here. Its page opens even with no signal.">
          <Button
            label="Find venues nearby"
            onPress={() => navigation.navigate('Tabs', {screen: 'Discover'})}
          />
        </EmptyState>
      );
    case 'area':
      return (
        <EmptyState
          icon="map-marker-radius-outline"
          title="No saved areas yet"
          message="Save a town you live in or love to visit, and hear about its new events.">
          <Button label="Choose an area" onPress={() => navigation.navigate('AreaPicker')} />
        </EmptyState>
      );
    case 'event':
      return (
        <EmptyState
          icon="calendar-heart"
          title="No saved events yet"
          message="Save an event and it stays here until it ends.">
          <Button label="See what’s on" onPress={() => navigation.navigate('WhatsOn')} />
        </EmptyState>
      );
  }
}
