import {preventLineBreaks} from '../text/lineBreaks';
import {
  formatDate,
  formatDateWithOptionalYear,
  formatTime,
  formatTimeRange,
  isYearAmbiguous,
  WEEKDAY_NAMES,
} from '../time/formatters';
import type {EventSchedule} from './schedule';

const MIN_WEEKDAY_SPAN_LENGTH = 3;

/** "Saturday 16 January", "9 January – 14 March", "20 Dec 2026 – 9 Jan 2027" */
export function formatDateRange(
  {startDate, endDate}: Pick<EventSchedule, 'startDate' | 'endDate'>,
  today: string,
): string {
  if (startDate === endDate) {
    const dayAndMonth = formatDateWithOptionalYear(startDate, today, 'd MMMM');
    return `${formatDate(startDate, 'EEEE')} ${preventLineBreaks(dayAndMonth)}`;
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const showsYear = !isSameYear || isYearAmbiguous(endDate, today);
  const dayPattern = showsYear ? 'd MMM' : 'd MMMM';
  const endPattern = showsYear ? `${dayPattern} yyyy` : dayPattern;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const sameYearPattern = isSameMonth ? 'd' : dayPattern;
  const startPattern = isSameYear ? sameYearPattern : endPattern;
  const dates = [formatDate(startDate, startPattern), formatDate(endDate, endPattern)];
  return dates.map(preventLineBreaks).join(' – ');
}

/** "10am – 5pm", "From 7pm", or null for an event without times. */
export function formatDailyTimes({dailyStart, dailyEnd}: EventSchedule): string | null {
  if (dailyStart === null) {
    return null;
  }
  return dailyEnd === null
    ? `From ${formatTime(dailyStart)}`
    : formatTimeRange(dailyStart, dailyEnd);
}

/** "Saturdays and Sundays", "Tuesday to Friday" */
function formatWeekdays(weekdays: readonly number[]): string {
  const names = WEEKDAY_NAMES.filter((_name, weekday) => weekdays.includes(weekday));
  const isContiguous = Math.max(...weekdays) - Math.min(...weekdays) + 1 === names.length;
  if (isContiguous && names.length >= MIN_WEEKDAY_SPAN_LENGTH) {
    return `${names[0]} to ${names.at(-1)}`;
  }
  const plurals = names.map(name => `${name}s`);
  return [plurals.slice(0, -1).join(', '), plurals.at(-1)].filter(Boolean).join(' and ');
}

/** "Daily, 10am – 5pm", "Saturdays and Sundays", "6pm – 8.30pm", "All day" */
export function formatDailySchedule(event: EventSchedule): string {
  const times = formatDailyTimes(event);
  if (event.startDate === event.endDate) {
    return times ?? 'All day';
  }
  const days = event.weekdays === null ? 'Daily' : formatWeekdays(event.weekdays);
  return times === null ? days : `${days}, ${times.toLowerCase()}`;
}
