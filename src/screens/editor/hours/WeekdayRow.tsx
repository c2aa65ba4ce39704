import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FieldError} from '../../../components/form/FieldFrame';
import {IconButton} from '../../../components/IconButton';
import {Toggle} from '../../../components/Toggle';
import type {WeekdayInterval} from '../../../features/editor/hoursSchema';
import {
  addInterval,
  closeDay,
  listDayIntervals,
  MAX_INTERVALS_PER_DAY,
  openDay,
  removeAtIndex,
  updateAtIndex,
} from '../../../features/editor/weekEdits';
import {SIZES, SPACING} from '../../../theme/tokens';
import {useFontScale} from '../../../theme/useFontScale';
import {type TimeRangeErrors, TimeRangeInput} from './TimeRangeInput';

const DAY_NAME_WIDTH = 40;

export interface WeekProps {
  week: WeekdayInterval[];
  /** Indexed as `week` is. */
  errors: {[index: number]: TimeRangeErrors | undefined} | undefined;
  onChange: (week: WeekdayInterval[]) => void;
}

interface WeekdayRowProps extends WeekProps {
  weekday: number;
  dayName: string;
}

export function WeekdayRow({
  weekday,
  dayName,
  week,
  errors,
  onChange,
}: WeekdayRowProps): ReactElement {
  const dayNameWidth = DAY_NAME_WIDTH * useFontScale();
  const intervals = listDayIntervals(week, weekday);
  const dayErrors = intervals.map(interval => errors?.[week.indexOf(interval)]).find(Boolean);
  const errorMessage = (dayErrors?.close ?? dayErrors?.open)?.message;

  function renderInterval(interval: WeekdayInterval, dayIndex: number): ReactElement {
    const weekIndex = week.indexOf(interval);
    const label = dayIndex === 0 ? dayName : `${dayName} session ${dayIndex + 1}`;
    return (
      <View key={dayIndex} style={styles.interval}>
        <TimeRangeInput
          label={label}
          range={interval}
          errors={errors?.[weekIndex]}
          onChange={changes => onChange(updateAtIndex<WeekdayInterval>(week, weekIndex, changes))}
        />
        <View style={styles.action}>
          {dayIndex > 0 && (
            <IconButton
              icon="close"
              variant="plain"
              accessibilityLabel={`Remove ${label}`}
              onPress={() => onChange(removeAtIndex(week, weekIndex))}
            />
          )}
          {dayIndex === 0 && intervals.length < MAX_INTERVALS_PER_DAY && (
            <IconButton
              icon="plus"
              variant="plain"
              color="accent"
              accessibilityLabel={`Add more hours on ${dayName}`}
              onPress={() => onChange(addInterval(week, weekday))}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.day}>
          <AppText aria-hidden variant="label" style={{minWidth: dayNameWidth}}>
            {dayName.slice(0, 3)}
          </AppText>
          <Toggle
            accessibilityLabel={`Open on ${dayName}`}
            value={intervals.length > 0}
            onValueChange={isOpen =>
              onChange(isOpen ? openDay(week, weekday) : closeDay(week, weekday))
            }
          />
        </View>
        {intervals.length > 0 ? (
          <View style={styles.intervals}>{intervals.map(renderInterval)}</View>
        ) : (
          <AppText color="neutral" style={styles.closed}>
            Closed
          </AppText>
        )}
      </View>
      {errorMessage !== undefined && (
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.xs, paddingLeft: SPACING.md, paddingVertical: 6},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start'},
  day: {flexGrow: 1, minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center'},
  intervals: {flexGrow: 1, gap: 6},
  interval: {flexDirection: 'row', alignItems: 'center'},
  action: {width: SIZES.touchTarget},
  closed: {alignSelf: 'center', paddingRight: SPACING.lg},
  error: {alignItems: 'flex-end', paddingRight: SPACING.md},
});
