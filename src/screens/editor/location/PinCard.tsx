import {type ReactElement, useState} from 'react';
import {Keyboard, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {selectActiveArea} from '../../../features/area/areaSlice';
import {getRegionAround} from '../../../features/map/regions';
import type {Coordinates} from '../../../services/location';
import {useAppSelector} from '../../../store/hooks';
import {PinMap} from './PinMap';

const STREET_RADIUS_MILES = 0.12;
const UK_CIRCLE = {lat: 54.5, lng: -3, radiusMiles: 300};
const MAP_HEIGHT_RATIO = 0.45;

interface PinCardProps {
  point: Coordinates | null;
  onChange: (point: Coordinates) => void;
}

function PinPicker({point, onChange}: PinCardProps): ReactElement {
  const {height} = useWindowDimensions();
  const activeArea = useAppSelector(selectActiveArea);
  const [center, setCenter] = useState(point);
  const circle = point ? {...point, radiusMiles: STREET_RADIUS_MILES} : (activeArea ?? UK_CIRCLE);
  return (
    <>
      <AppText color="neutral">Drag the map until the pin is on the entrance.</AppText>
      <Card>
        <PinMap
          isInteractive
          height={height * MAP_HEIGHT_RATIO}
          initialRegion={getRegionAround(circle)}
          onRegionChangeComplete={({lat, lng}, isGesture) => isGesture && setCenter({lat, lng})}
        />
      </Card>
      <Button
        label="Put the pin here"
        isDisabled={center === null}
        onPress={() => center && onChange(center)}
      />
    </>
  );
}

/** The map pans only in a sheet, so that scrolling the form cannot move the pin. */
export function PinCard({point, onChange}: PinCardProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const title = point ? 'Move the pin' : 'Place the pin';
  return (
    <View>
      <ListGroup>
        {point && (
          <PinMap
            key={`${point.lat},${point.lng}`}
            height={140}
            isInteractive={false}
            initialRegion={getRegionAround({...point, radiusMiles: STREET_RADIUS_MILES})}
          />
        )}
        <ListRow
          icon="crosshairs"
          title={title}
          onPress={() => {
            Keyboard.dismiss();
            setIsPicking(true);
          }}
        />
      </ListGroup>
      <Sheet title={title} isVisible={isPicking} onClose={() => setIsPicking(false)}>
        <PinPicker
          point={point}
          onChange={nextPoint => {
            setIsPicking(false);
            onChange(nextPoint);
          }}
        />
      </Sheet>
    </View>
  );
}
