import {formatDateWithOptionalYear} from './formatters';
import {countDaysBetween, getUkDateTime} from './ukTime';

const MAX_RELATIVE_DAY_COUNT = 13;

/** "today", "3 days ago", "on 2 Dec" */
export function formatDaysAgo(instant: string, today: string): string {
  const {date} = getUkDateTime(Date.parse(instant));
  const dayCount = Math.max(0, countDaysBetween(date, today));
  if (dayCount > MAX_RELATIVE_DAY_COUNT) {
    return `on ${formatDateWithOptionalYear(date, today, 'd MMM')}`;
  }
  return ['today', 'yesterday'][dayCount] ?? `${dayCount} days ago`;
}
