import {format, parseISO} from 'date-fns';

/** "10am", "4.30pm", "midnight" */
export function formatTime(time: string): string {
  if (time === '00:00' || time === '24:00') {
    return 'midnight';
  }
  const hour = Number(time.slice(0, 2));
  const minutes = time.endsWith(':00') ? '' : `.${time.slice(3)}`;
  return `${hour % 12 || 12}${minutes}${hour < 12 ? 'am' : 'pm'}`;
}

/** "10am – 5pm" */
export function formatTimeRange(start: string, end: string): string {
  return start === '00:00' && end === '24:00'
    ? '24 hours'
    : `${formatTime(start)} – ${formatTime(end)}`;
}

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`. */
export function formatDate(date: string, pattern = 'EEE d MMM'): string {
  return format(parseISO(date), pattern);
}
