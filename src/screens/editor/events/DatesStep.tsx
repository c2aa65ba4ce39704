import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import {DateTimeField} from '../../../components/form/DateTimeField';
import {FieldRow} from '../../../components/form/FieldRow';
import {type EventValues, listWeekdaysInRange} from '../../../features/editor/eventSchema';
import {DEFAULT_TIME_RANGE} from '../../../features/editor/weekEdits';
import {useUkNow} from '../../../features/time/useUkNow';
import {WeekdaysField} from './WeekdaysField';

export function DatesStep(): ReactElement {
  const today = useUkNow().date;
  const {control} = useFormContext<EventValues>();
  const [startDate, endDate, dailyStart] = useWatch({
    control,
    name: ['startDate', 'endDate', 'dailyStart'],
  });
  const rangeWeekdays = listWeekdaysInRange({startDate, endDate});
  return (
    <>
      <DateTimeField
        kind="date"
        control={control}
        name="startDate"
        label="Start date"
        placeholder="Choose a date"
        suggestedValue={today}
      />
      <DateTimeField
        isOptional
        kind="date"
        control={control}
        name="endDate"
        label="End date"
        placeholder="One day only"
        suggestedValue={startDate ?? today}
      />
      <FieldRow>
        <DateTimeField
          isOptional
          kind="time"
          control={control}
          name="dailyStart"
          label="Start time"
          placeholder="All day"
          suggestedValue={DEFAULT_TIME_RANGE.open}
        />
        <DateTimeField
          isOptional
          kind="endTime"
          control={control}
          name="dailyEnd"
          label="End time"
          placeholder="Optional"
          suggestedValue={dailyStart ?? DEFAULT_TIME_RANGE.close}
        />
      </FieldRow>
      {rangeWeekdays.length > 1 && <WeekdaysField rangeWeekdays={rangeWeekdays} />}
    </>
  );
}
