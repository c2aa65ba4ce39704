import type {Tone} from '../../theme/colors';
import {formatDateWithOptionalYear, formatRelativeDate} from '../time/formatters';
import {countDaysBetween, type UkDateTime} from '../time/ukTime';
import {type EventSchedule, findNextOccurrence} from './schedule';

const COUNTDOWN_DAY_COUNT = 14;

export interface EventLabel {
  text: string;
  tone: Tone;
}

const CANCELLED: EventLabel = {text: 'Cancelled', tone: 'danger'};
const ENDED: EventLabel = {text: 'Ended', tone: 'neutral'};

/** True for a run that started before `today` and ends within two weeks. */
export function isEndingSoon({startDate, endDate}: EventSchedule, today: string): boolean {
  return startDate < today && countDaysBetween(today, endDate) <= COUNTDOWN_DAY_COUNT;
}

function formatOverlineDate(event: EventSchedule, nextDate: string, today: string): string {
  if (event.startDate === event.endDate) {
    return formatRelativeDate(nextDate, today, 'EEE d MMM');
  }
  if (event.startDate > today) {
    return `From ${formatDateWithOptionalYear(nextDate, today, 'd MMM')}`;
  }
  return event.endDate === today
    ? 'Last day'
    : `Until ${formatDateWithOptionalYear(event.endDate, today, 'd MMM')}`;
}

/** The line above a card's title: "Today", "Sat 16 Jan", "From 23 Jan" or "Until 14 Mar". */
export function getEventOverline(event: EventSchedule, now: UkDateTime): EventLabel {
  if (event.status === 'cancelled') {
    return CANCELLED;
  }
  const nextDate = findNextOccurrence(event, now);
  return nextDate === null
    ? ENDED
    : {text: formatOverlineDate(event, nextDate, now.date), tone: 'accent'};
}

function formatDayCount(dayCount: number): string {
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

/** The Event page's badge. Null when the dates already say everything. */
export function getEventStatus(event: EventSchedule, now: UkDateTime): EventLabel | null {
  if (event.status === 'cancelled') {
    return CANCELLED;
  }
  const nextDate = findNextOccurrence(event, now);
  if (nextDate === null) {
    return ENDED;
  }
  if (isEndingSoon(event, now.date)) {
    const remainingDayCount = countDaysBetween(now.date, event.endDate);
    return {text: `Ends ${formatDayCount(remainingDayCount)}`, tone: 'warning'};
  }
  const hasStarted = event.startDate < now.date;
  const isInProgress = nextDate === now.date && now.time >= (event.dailyStart ?? '00:00');
  if (isInProgress || (hasStarted && event.weekdays === null)) {
    return {text: 'On now', tone: 'success'};
  }
  if (event.startDate <= now.date && nextDate > event.startDate) {
    return {text: `Next: ${formatRelativeDate(nextDate, now.date, 'EEE d MMM')}`, tone: 'accent'};
  }
  const dayCount = countDaysBetween(now.date, nextDate);
  return dayCount <= COUNTDOWN_DAY_COUNT
    ? {text: `Starts ${formatDayCount(dayCount)}`, tone: 'accent'}
    : null;
}
