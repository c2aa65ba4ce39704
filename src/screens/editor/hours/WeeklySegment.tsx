import {type ReactElement, useState} from 'react';
import {useController, useFormContext, useFormState} from 'react-hook-form';

import {AppText} from '../../../components/AppText';
import {FieldError} from '../../../components/form/FieldFrame';
import type {IconName} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {type Option, OptionSheet} from '../../../components/OptionSheet';
import {formatDayValues, formatLastEntryMinutes} from '../../../features/editor/hoursLabels';
import type {HoursValues} from '../../../features/editor/hoursSchema';
import {buildDayValues, getUsualTimeRange} from '../../../features/editor/hoursValues';
import {DayTimesRow} from './DayTimesRow';
import {WeekEditor} from './WeekEditor';

const BANK_HOLIDAY_OPTIONS = [
  {value: 'usual', label: 'Usual hours'},
  {value: 'closed', label: 'Closed'},
  {value: 'open', label: 'Open, with their own hours'},
];
const LAST_ENTRY_OPTIONS = [0, 15, 30, 45, 60, 90, 120].map(value => ({
  value,
  label: formatLastEntryMinutes(value),
}));

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  subtitle: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

function OptionRow<Value extends string | number>({
  icon,
  subtitle,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function WeeklySegment(): ReactElement {
  const {getValues} = useFormContext<HoursValues>();
  const {errors} = useFormState<HoursValues>();
  const {value: week, onChange: setWeek} = useController<HoursValues, 'hours'>({
    name: 'hours',
  }).field;
  const {value: bankHolidays, onChange: setBankHolidays} = useController<
    HoursValues,
    'bankHolidays'
  >({name: 'bankHolidays'}).field;
  const {value: lastEntryMinutes, onChange: setLastEntryMinutes} = useController<
    HoursValues,
    'lastEntryMinutes'
  >({name: 'lastEntryMinutes'}).field;
  const bankHolidayOption = bankHolidays && (bankHolidays.closed ? 'closed' : 'open');
  return (
    <>
      {getValues('seasons').length > 0 && (
        <AppText variant="secondary" color="neutral">
          These days and times apply outside the dates in Seasons.
        </AppText>
      )}
      {errors.hours?.message !== undefined && <FieldError message={errors.hours.message} />}
      <WeekEditor week={week} errors={errors.hours} onChange={setWeek} />
      <ListGroup>
        <OptionRow
          icon="calendar-star"
          title="Bank holidays"
          subtitle={formatDayValues(bankHolidays)}
          options={BANK_HOLIDAY_OPTIONS}
          selectedValue={bankHolidayOption ?? 'usual'}
          onSelect={option =>
            setBankHolidays(
              option === 'usual'
                ? null
                : buildDayValues(
                    {...bankHolidays, closed: option === 'closed'},
                    getUsualTimeRange(getValues()),
                  ),
            )
          }
        />
        {bankHolidays?.closed === false && (
          <DayTimesRow
            label="Bank holiday"
            range={bankHolidays}
            errors={errors.bankHolidays}
            onChange={changes => setBankHolidays({...bankHolidays, ...changes})}
          />
        )}
        <OptionRow
          icon="door-open"
          title="Last entry"
          subtitle={formatLastEntryMinutes(lastEntryMinutes)}
          options={LAST_ENTRY_OPTIONS}
          selectedValue={lastEntryMinutes ?? 0}
          onSelect={minutes => setLastEntryMinutes(minutes || null)}
        />
      </ListGroup>
      {bankHolidays?.closed === false && (
        <AppText variant="secondary" color="neutral">
          Bank holidays include Christmas and New Year, except in a closed season or on a special
          date.
        </AppText>
      )}
    </>
  );
}
