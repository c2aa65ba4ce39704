import type {ReactElement} from 'react';
import {useController, useFormContext, useFormState} from 'react-hook-form';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {DateTimeInput} from '../../../components/form/DateTimeField';
import {ListGroup} from '../../../components/ListGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import {
  type ExceptionValues,
  getLastDate,
  type HoursValues,
} from '../../../features/editor/hoursSchema';
import {createException, MAX_EXCEPTION_COUNT} from '../../../features/editor/hoursValues';
import {removeAtIndex, updateAtIndex} from '../../../features/editor/weekEdits';
import {formatDateRange} from '../../../features/events/scheduleLabels';
import {useUkNow} from '../../../features/time/useUkNow';
import {DayTimesRow} from './DayTimesRow';
import {RemovableSection} from './RemovableSection';

interface SpecialDateFieldsProps {
  exception: ExceptionValues;
  index: number;
  onChange: (changes: Partial<ExceptionValues>) => void;
}

function SpecialDateFields({exception, index, onChange}: SpecialDateFieldsProps): ReactElement {
  const errors = useFormState<HoursValues>().errors.exceptions?.[index];
  return (
    <>
      <DateTimeInput
        kind="date"
        label="Date"
        value={exception.date}
        suggestedValue={exception.date}
        errorMessage={errors?.date?.message}
        onChange={date => onChange({date})}
      />
      <DateTimeInput
        kind="date"
        label="End date"
        placeholder="One day only"
        value={exception.endDate}
        suggestedValue={exception.date}
        errorMessage={errors?.endDate?.message}
        onChange={endDate => onChange({endDate})}
        onClear={() => onChange({endDate: null})}
      />
      <ListGroup>
        <SwitchRow
          title="Closed all day"
          value={exception.closed}
          onValueChange={closed => onChange({closed})}
        />
        {!exception.closed && (
          <DayTimesRow label="Special" range={exception} errors={errors} onChange={onChange} />
        )}
      </ListGroup>
    </>
  );
}

export function SpecialDatesSegment(): ReactElement {
  const today = useUkNow().date;
  const {control, getValues} = useFormContext<HoursValues>();
  const {value: exceptions, onChange: setExceptions} = useController({
    control,
    name: 'exceptions',
  }).field;
  const addButton = (
    <Button
      label="Add a special date"
      icon="plus"
      variant="secondary"
      onPress={() => setExceptions([...exceptions, createException(getValues(), today)])}
    />
  );

  if (exceptions.length === 0) {
    return (
      <EmptyState
        icon="calendar-edit"
        title="No special dates"
        message="Add a closure or a late opening, for one day or several.">
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      <AppText variant="secondary" color="neutral">
        A special date replaces all other hours, and leaves this list once it has passed.
      </AppText>
      {exceptions.map((exception, index) => (
        <RemovableSection
          key={index}
          title={formatDateRange(
            {startDate: exception.date, endDate: getLastDate(exception)},
            today,
          )}
          onRemove={() => setExceptions(removeAtIndex(exceptions, index))}>
          <SpecialDateFields
            exception={exception}
            index={index}
            onChange={changes => setExceptions(updateAtIndex(exceptions, index, changes))}
          />
        </RemovableSection>
      ))}
      {exceptions.length < MAX_EXCEPTION_COUNT && addButton}
    </>
  );
}
