import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../../components/Chip';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {ListGroup} from '../../../components/ListGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import type {EventValues} from '../../../features/editor/eventSchema';
import {WEEKDAY_NAMES} from '../../../features/time/formatters';
import {SPACING} from '../../../theme/tokens';

/** `rangeWeekdays` are the weekdays of the event's dates, from its first day. */
export function WeekdaysField({rangeWeekdays}: {rangeWeekdays: number[]}): ReactElement {
  const {
    field: {value: weekdays, onChange: setWeekdays},
    fieldState,
  } = useController<EventValues, 'weekdays'>({name: 'weekdays'});

  function renderChip(dayName: string, weekday: number): ReactElement | false {
    const isSelected = weekdays?.includes(weekday);
    const otherWeekdays = weekdays?.filter(day => day !== weekday) ?? [];
    return (
      rangeWeekdays.includes(weekday) && (
        <Chip
          key={dayName}
          role="checkbox"
          label={dayName.slice(0, 3)}
          accessibilityLabel={dayName}
          icon={isSelected ? 'check' : 'plus'}
          isSelected={isSelected}
          onPress={() =>
            setWeekdays(isSelected ? otherWeekdays : [...otherWeekdays, weekday].sort())
          }
        />
      )
    );
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Runs every day"
          subtitle="Switch off to choose the days"
          value={weekdays === null}
          onValueChange={isDaily => setWeekdays(isDaily ? null : rangeWeekdays.slice(0, 1))}
        />
      </ListGroup>
      {weekdays !== null && (
        <FieldFrame label="Days" errorMessage={fieldState.error?.message}>
          <View style={styles.chips}>{WEEKDAY_NAMES.map(renderChip)}</View>
        </FieldFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
