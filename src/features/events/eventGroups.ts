import type {EventSummary} from '../../api/generated';
import {formatDateWithOptionalYear, formatRelativeDate} from '../time/formatters';
import {addDaysToDate, getWeekday, type UkDateTime} from '../time/ukTime';
import {type EventLabel, getEventOverline, isEndingSoon} from './eventStatus';
import {findFirstOccurrence, findNextOccurrence, isScheduledOn} from './schedule';
import {formatDailySchedule, formatDailyTimes} from './scheduleLabels';

const WEEKEND_WEEKDAYS = [5, 6];

export const PERIODS = ['today', 'weekend', 'upcoming', 'endingSoon'] as const;

export type Period = (typeof PERIODS)[number];

export interface EventGroup {
  heading: string;
  events: EventSummary[];
}

type EventGrouper = (events: readonly EventSummary[], now: UkDateTime) => EventGroup[];

function buildDayGroup(events: EventSummary[], date: string, today: string): EventGroup {
  const getSortKey = (event: EventSummary): string =>
    `${event.dailyStart ?? '00:00'} ${event.title}`;
  return {
    heading: formatRelativeDate(date, today, 'EEEE d MMM'),
    events: events.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1)),
  };
}

/** One group a date, in order. An event whose date is null is omitted. */
function groupByDate(
  events: readonly EventSummary[],
  getDate: (event: EventSummary) => string | null,
  today: string,
): EventGroup[] {
  const eventDates = events.map(getDate);
  const groupDates = [...new Set(eventDates)].filter(date => date !== null).sort();
  return groupDates.map(date => {
    const dayEvents = events.filter((_event, index) => eventDates[index] === date);
    return buildDayGroup(dayEvents, date, today);
  });
}

function groupEventsOn(events: readonly EventSummary[], date: string, now: UkDateTime): EventGroup {
  const dayEvents = events.filter(event =>
    date === now.date ? findNextOccurrence(event, now) === date : isScheduledOn(event, date),
  );
  return buildDayGroup(dayEvents, date, now.date);
}

const GROUPERS: Record<Period, EventGrouper> = {
  today: (events, now) => [groupEventsOn(events, now.date, now)],

  weekend: (events, now) =>
    WEEKEND_WEEKDAYS.map(weekday => addDaysToDate(now.date, weekday - getWeekday(now.date)))
      .filter(date => date >= now.date)
      .map(date => groupEventsOn(events, date, now)),

  // Daily runs that have started come last: under "Tomorrow" they would displace what is new.
  upcoming(events, {date: today}) {
    const tomorrow = addDaysToDate(today, 1);
    const isOngoing = ({startDate, endDate, weekdays}: EventSummary): boolean =>
      weekdays === null && startDate <= today && endDate > today;
    const datedEvents = events.filter(event => !isOngoing(event));
    return [
      ...groupByDate(datedEvents, event => findFirstOccurrence(event, tomorrow), today),
      {heading: 'Already on', events: events.filter(isOngoing)},
    ];
  },

  endingSoon(events, {date: today}) {
    const endingEvents = events.filter(
      event => event.status === 'scheduled' && isEndingSoon(event, today),
    );
    return groupByDate(endingEvents, event => event.endDate, today).map(group => ({
      ...group,
      heading: `Ends ${group.heading}`,
    }));
  },
};

/** The non-empty groups of What's on. An event that has no occurrence left is in none. */
export function groupEvents(
  events: readonly EventSummary[],
  period: Period,
  now: UkDateTime,
): EventGroup[] {
  const remainingEvents = events.filter(event => findNextOccurrence(event, now) !== null);
  return GROUPERS[period](remainingEvents, now).filter(group => group.events.length > 0);
}

/** The overline of a row in What's on, which adds to its group's heading. */
export function getGroupedOverline(
  event: EventSummary,
  period: Period,
  now: UkDateTime,
): EventLabel {
  if (event.status === 'cancelled') {
    return getEventOverline(event, now);
  }
  if (period === 'upcoming' && event.startDate !== event.endDate) {
    const endDate = formatDateWithOptionalYear(event.endDate, now.date, 'd MMM');
    return {text: `Until ${endDate}`, tone: 'accent'};
  }
  const text = period === 'endingSoon' ? formatDailySchedule(event) : formatDailyTimes(event);
  return {text: text ?? 'All day', tone: 'accent'};
}
