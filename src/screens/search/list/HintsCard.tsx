import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {MAX_RADIUS_MILES, selectActiveArea, setRadiusMiles} from '../../../features/area/areaSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {SIZES, SPACING} from '../../../theme/tokens';
import {RecentSearches} from './RecentSearches';

const DEFAULT_TIP = 'Tip: type a subject, like “trains”.';
const POSTCODE_TIP = 'The first half is enough, like “YO1”.';

interface HintButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function HintButton({icon, label, onPress}: HintButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={16} color="accent" />
      <AppText variant="secondaryStrong" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

export function HintsCard({onFocusField}: {onFocusField: () => void}): ReactElement {
  const dispatch = useAppDispatch();
  const area = useAppSelector(selectActiveArea);
  const [tip, setTip] = useState(DEFAULT_TIP);

  function promptForPostcode(): void {
    setTip(POSTCODE_TIP);
    onFocusField();
  }

  return (
    <Card>
      <AppText aria-live="polite" variant="secondary" color="neutral" style={styles.tip}>
        {tip}
      </AppText>
      <View style={styles.buttons}>
        <HintButton icon="mailbox-outline" label="Try a postcode" onPress={promptForPostcode} />
        {area !== null && area.radiusMiles < MAX_RADIUS_MILES && (
          <HintButton
            icon="arrow-expand"
            label="Widen range"
            onPress={() =>
              dispatch(setRadiusMiles(Math.min(MAX_RADIUS_MILES, area.radiusMiles * 2)))
            }
          />
        )}
      </View>
      <RecentSearches />
    </Card>
  );
}

const styles = StyleSheet.create({
  tip: {marginBottom: -SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  button: {minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6},
});
