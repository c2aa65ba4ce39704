import {type ReactElement, useState} from 'react';

import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {copyToOpenDays, listOpenWeekdays} from '../../../features/editor/weekEdits';
import {WEEKDAY_NAMES} from '../../../features/time/formatters';
import {WeekdayRow, type WeekProps} from './WeekdayRow';

/** Seven days, and a row that copies the most recently edited one to the other open days. */
export function WeekEditor({week, errors, onChange}: WeekProps): ReactElement {
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);
  const openWeekdays = listOpenWeekdays(week);
  const sourceWeekday = openWeekdays.find(weekday => weekday === editedWeekday) ?? openWeekdays[0];
  return (
    <ListGroup>
      {WEEKDAY_NAMES.map((dayName, weekday) => (
        <WeekdayRow
          key={dayName}
          weekday={weekday}
          dayName={dayName}
          week={week}
          errors={errors}
          onChange={nextWeek => {
            setEditedWeekday(weekday);
            onChange(nextWeek);
          }}
        />
      ))}
      {sourceWeekday !== undefined && openWeekdays.length > 1 && (
        <ListRow
          icon="content-copy"
          title={`Copy ${WEEKDAY_NAMES[sourceWeekday]} to all open days`}
          trailing={null}
          onPress={() => onChange(copyToOpenDays(week, sourceWeekday))}
        />
      )}
    </ListGroup>
  );
}
