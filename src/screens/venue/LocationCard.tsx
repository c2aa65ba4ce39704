import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {Subject} from '../../api/generated';
import {Icon} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {MapPin} from '../../components/MapPin';
import {openDirections} from '../../features/links/externalLinks';
import type {Destination} from '../../services/links';
import {useServices} from '../../services/ServicesProvider';
import {useAppDispatch} from '../../store/hooks';
import {useTheme} from '../../theme/useTheme';

const SNIPPET_SPAN = {latDelta: 0.003, lngDelta: 0.011};

interface LocationCardProps {
  destination: Destination;
  subject: Subject;
  addressLines: readonly string[];
}

/** A map snippet above an address, which opens directions. */
export function LocationCard({
  destination,
  subject,
  addressLines,
}: LocationCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const {MapView} = useServices();
  const {colorScheme} = useTheme();
  const {name, lat, lng} = destination;
  const [firstLine, ...otherLines] = addressLines.map(line => line.trim()).filter(Boolean);
  return (
    <ListGroup>
      <MapView
        key={`${lat},${lng}`}
        accessibilityLabel={`Map of ${name}`}
        initialRegion={{lat, lng, ...SNIPPET_SPAN}}
        markers={[
          {key: subject, lat, lng, accessibilityLabel: name, content: <MapPin subject={subject} />},
        ]}
        colorScheme={colorScheme}
        isInteractive={false}
        style={styles.map}
      />
      <ListRow
        icon="map-marker-outline"
        title={firstLine}
        subtitle={otherLines.join(', ')}
        trailing={<Icon name="directions" color="neutral" />}
        onPress={() => dispatch(openDirections(destination))}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  map: {height: 140},
});
