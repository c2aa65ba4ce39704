import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {useDateTimePicker} from '../../../components/form/useDateTimePicker';
import {Touchable} from '../../../components/Touchable';
import type {TimeRange} from '../../../features/editor/hoursSchema';
import {RADII, SIZES, SPACING} from '../../../theme/tokens';
import {useFontScale} from '../../../theme/useFontScale';
import {createThemedStyles} from '../../../theme/useTheme';

const MIN_TIME_WIDTH = 56;

export type TimeRangeErrors = Partial<Record<keyof TimeRange, {message?: string}>>;

interface TimeRangeInputProps {
  /** Starts each accessibility label, such as "Monday". */
  label: string;
  range: TimeRange;
  errors: TimeRangeErrors | undefined;
  onChange: (changes: Partial<TimeRange>) => void;
}

function TimeButton({
  bound,
  label,
  range,
  errors,
  onChange,
}: TimeRangeInputProps & {bound: keyof TimeRange}): ReactElement {
  const styles = useStyles();
  const minWidth = MIN_TIME_WIDTH * useFontScale();
  const title = `${label} ${bound === 'open' ? 'opening' : 'closing'} time`;
  const {picker, openPicker} = useDateTimePicker({
    kind: bound === 'open' ? 'time' : 'endTime',
    title,
    value: range[bound],
    onConfirm: time => onChange({[bound]: time}),
  });
  return (
    <View style={[styles.time, {minWidth}]}>
      <Touchable
        aria-label={`${title}: ${range[bound]}`}
        onPress={openPicker}
        style={[styles.button, errors?.[bound] && styles.invalid]}>
        <AppText variant="label">{range[bound]}</AppText>
      </Touchable>
      {picker}
    </View>
  );
}

export function TimeRangeInput(props: TimeRangeInputProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.range}>
      <TimeButton bound="open" {...props} />
      <AppText aria-hidden color="neutral">
        –
      </AppText>
      <TimeButton bound="close" {...props} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  range: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs},
  time: {flexGrow: 1},
  button: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  invalid: {borderColor: colors.danger},
}));
