import {type ReactElement, useState} from 'react';

import type {OpenFilter} from '../../../api/generated';
import {Chip} from '../../../components/Chip';
import {type Option, OptionSheet} from '../../../components/OptionSheet';
import {hasHoursFilter} from '../../../features/search/criteria';
import {updateCriteria} from '../../../features/search/criteriaSlice';
import {useSearchCriteria} from '../../../features/search/useSearchCriteria';
import {
  formatHoursFilter,
  listPresetDates,
  MAX_DAYS_AHEAD,
  OPEN_FILTER_LABELS,
} from '../../../features/search/visitDates';
import {formatRelativeDate} from '../../../features/time/formatters';
import {addDaysToDate} from '../../../features/time/ukTime';
import {useDebouncedValue} from '../../../features/time/useDebouncedValue';
import {useUkNow} from '../../../features/time/useUkNow';
import {useServices} from '../../../services/ServicesProvider';
import {useAppDispatch} from '../../../store/hooks';

// iOS presents no modal while another one is closing.
const SHEET_CLOSE_DURATION_MS = 500;

interface WhenOption extends Option<string> {
  filter: {open: OpenFilter; visitDate: string | null};
}

const PICK_DATE_OPTION: Option<string> = {
  value: 'pickDate',
  label: 'Pick a date',
  icon: 'calendar-month-outline',
};
const OPEN_FILTER_ICONS = {any: 'infinity', now: 'door-open', later: 'clock-outline'} as const;

function listPresetOptions(today: string): WhenOption[] {
  const openOptions = (['any', 'now', 'later'] as const).map(open => ({
    value: open,
    label: OPEN_FILTER_LABELS[open],
    icon: OPEN_FILTER_ICONS[open],
    filter: {open, visitDate: null},
  }));
  const dateOptions = listPresetDates(today).map<WhenOption>(({label, date}) => ({
    value: label,
    label,
    description: formatRelativeDate(date, today, 'd MMMM'),
    icon: 'calendar-blank-outline',
    filter: {open: 'any', visitDate: date},
  }));
  return [...openOptions, ...dateOptions];
}

export function WhenChip(): ReactElement {
  const dispatch = useAppDispatch();
  const {DateTimePicker} = useServices();
  const criteria = useSearchCriteria();
  const today = useUkNow().date;
  const [modal, setModal] = useState<'sheet' | 'datePicker' | null>(null);
  const hasSheetClosed = useDebouncedValue(modal, SHEET_CLOSE_DURATION_MS) === modal;
  const label = formatHoursFilter(criteria, today);
  const presets = listPresetOptions(today);
  const selectedPreset = presets.find(
    ({filter}) => filter.open === criteria.open && filter.visitDate === criteria.visitDate,
  );

  function selectOption(value: string): void {
    const preset = presets.find(option => option.value === value);
    if (preset === undefined) {
      setModal('datePicker');
    } else {
      dispatch(updateCriteria(preset.filter));
    }
  }

  function confirmDate(visitDate: string): void {
    setModal(null);
    dispatch(updateCriteria({open: 'any', visitDate}));
  }

  return (
    <>
      <Chip
        icon={criteria.visitDate ? 'calendar-blank-outline' : 'clock-outline'}
        trailingIcon="chevron-down"
        label={label}
        accessibilityLabel={`When: ${label}`}
        isSelected={hasHoursFilter(criteria)}
        onPress={() => setModal('sheet')}
      />
      <OptionSheet
        title="When are you going?"
        options={[...presets, PICK_DATE_OPTION]}
        selectedValue={(selectedPreset ?? PICK_DATE_OPTION).value}
        isVisible={modal === 'sheet'}
        onSelect={selectOption}
        onClose={() => setModal(null)}
      />
      {modal === 'datePicker' && hasSheetClosed && (
        <DateTimePicker
          mode="date"
          title="Day of your visit"
          value={criteria.visitDate ?? today}
          minimumDate={today}
          maximumDate={addDaysToDate(today, MAX_DAYS_AHEAD)}
          onConfirm={confirmDate}
          onCancel={() => setModal(null)}
        />
      )}
    </>
  );
}
