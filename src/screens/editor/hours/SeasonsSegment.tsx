import {type ReactElement, useState} from 'react';
import {useController, useFormContext, useFormState} from 'react-hook-form';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {DateTimeInput} from '../../../components/form/DateTimeField';
import {FieldError, FieldFrame} from '../../../components/form/FieldFrame';
import {FieldRow} from '../../../components/form/FieldRow';
import {InputBox} from '../../../components/InputBox';
import {ListGroup} from '../../../components/ListGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import {EASTER, type HoursValues, type SeasonValues} from '../../../features/editor/hoursSchema';
import {
  convertMonthDayToDate,
  createSeason,
  DEFAULT_SEASON_START,
  getMonthDay,
  MAX_SEASON_COUNT,
} from '../../../features/editor/hoursValues';
import {removeAtIndex, updateAtIndex} from '../../../features/editor/weekEdits';
import {useUkNow} from '../../../features/time/useUkNow';
import {RemovableSection} from './RemovableSection';
import {WeekEditor} from './WeekEditor';

interface SeasonFieldsProps {
  season: SeasonValues;
  index: number;
  onChange: (changes: Partial<SeasonValues>) => void;
}

function SeasonFields({season, index, onChange}: SeasonFieldsProps): ReactElement {
  const today = useUkNow().date;
  const errors = useFormState<HoursValues>().errors.seasons?.[index];
  const startsAtEaster = season.start === EASTER;

  function renderBound(bound: 'start' | 'end', label: string): ReactElement {
    return (
      <DateTimeInput
        kind="date"
        label={label}
        datePattern="d MMM"
        value={convertMonthDayToDate(season[bound], today)}
        suggestedValue={today}
        onChange={date => onChange({[bound]: getMonthDay(date)})}
      />
    );
  }

  return (
    <>
      <FieldFrame label="Season name" errorMessage={errors?.name?.message}>
        <InputBox
          aria-label="Season name"
          placeholder="Optional, such as Summer"
          isInvalid={errors?.name !== undefined}
          value={season.name}
          onChangeText={name => onChange({name})}
        />
      </FieldFrame>
      <ListGroup>
        <SwitchRow
          title="Starts at Easter"
          subtitle="Good Friday, which can be as early as 20 March"
          value={startsAtEaster}
          onValueChange={isEaster => onChange({start: isEaster ? EASTER : DEFAULT_SEASON_START})}
        />
      </ListGroup>
      <FieldRow>
        {!startsAtEaster && renderBound('start', 'First day')}
        {renderBound('end', 'Last day')}
      </FieldRow>
      {errors?.start?.message !== undefined && <FieldError message={errors.start.message} />}
      <WeekEditor
        week={season.hours}
        errors={errors?.hours}
        onChange={hours => onChange({hours})}
      />
    </>
  );
}

/** A new season copies the weekly hours, which would otherwise keep the venue open all year. */
function OffSeasonSwitch(): ReactElement | null {
  const {value: week, onChange: setWeek} = useController<HoursValues, 'hours'>({
    name: 'hours',
  }).field;
  const [initialWeek] = useState(week);
  if (initialWeek.length === 0) {
    return null;
  }
  const isClosed = week.length === 0;
  return (
    <ListGroup>
      <SwitchRow
        title="Closed for the rest of the year"
        subtitle={
          isClosed ? 'Your weekly hours are cleared' : 'Your weekly hours apply out of season'
        }
        value={isClosed}
        onValueChange={closes => setWeek(closes ? [] : initialWeek)}
      />
    </ListGroup>
  );
}

export function SeasonsSegment(): ReactElement {
  const today = useUkNow().date;
  const {control, getValues} = useFormContext<HoursValues>();
  const {value: seasons, onChange: setSeasons} = useController({control, name: 'seasons'}).field;
  const addButton = (
    <Button
      label="Add a season"
      icon="plus"
      variant="secondary"
      onPress={() => setSeasons([...seasons, createSeason(getValues(), today)])}
    />
  );

  if (seasons.length === 0) {
    return (
      <EmptyState
        icon="weather-sunny"
        title="The same all year"
        message="Add a season if your hours change for part of each year.">
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      <AppText variant="secondary" color="neutral">
        A season repeats every year, in place of the weekly hours.
      </AppText>
      {seasons.some(({hours}) => hours.length > 0) && <OffSeasonSwitch />}
      {seasons.map((season, index) => (
        <RemovableSection
          key={index}
          title={season.name.trim() || `Season ${index + 1}`}
          onRemove={() => setSeasons(removeAtIndex(seasons, index))}>
          <SeasonFields
            season={season}
            index={index}
            onChange={changes => setSeasons(updateAtIndex(seasons, index, changes))}
          />
        </RemovableSection>
      ))}
      {seasons.length < MAX_SEASON_COUNT && addButton}
    </>
  );
}
