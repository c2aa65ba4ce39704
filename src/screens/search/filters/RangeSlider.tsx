import {memo, type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Slider} from '../../../components/Slider';
import {MAX_RADIUS_MILES, MIN_RADIUS_MILES, setRadiusMiles} from '../../../features/area/areaSlice';
import {formatRadiusMiles} from '../../../features/area/distance';
import {useDebouncedValue} from '../../../features/time/useDebouncedValue';
import {useAppDispatch} from '../../../store/hooks';
import {SPACING} from '../../../theme/tokens';

/** Follows the drag at once, and changes the active area's range when the drag pauses. */
export const RangeSlider = memo(function RangeSlider({
  radiusMiles,
}: {
  radiusMiles: number;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [draftMiles, setDraftMiles] = useState<number | null>(null);
  const debouncedMiles = useDebouncedValue(draftMiles);
  if (draftMiles === radiusMiles) {
    setDraftMiles(null);
  }
  const miles = draftMiles ?? radiusMiles;

  useEffect(() => {
    if (debouncedMiles !== null) {
      dispatch(setRadiusMiles(debouncedMiles));
    }
  }, [debouncedMiles, dispatch]);

  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="secondary" color="neutral">
        Range
      </AppText>
      <View style={styles.slider}>
        <Slider
          accessibilityLabel="Range"
          value={miles}
          spokenValue={formatRadiusMiles(miles)}
          minimumValue={MIN_RADIUS_MILES}
          maximumValue={MAX_RADIUS_MILES}
          onValueChange={setDraftMiles}
        />
      </View>
      <AppText aria-hidden variant="secondaryStrong" style={styles.value}>
        {formatRadiusMiles(miles)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.xs},
  slider: {flex: 1},
  value: {minWidth: 58, textAlign: 'right'},
});
