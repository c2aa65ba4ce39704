import {differenceInMinutes, minutesToHours} from 'date-fns';

import type {FeedItemResponse} from '../../api/generated';
import {formatDateWithOptionalYear, formatTime} from '../time/formatters';
import {convertToInstant, countDaysBetween, getUkDateTime, type UkDateTime} from '../time/ukTime';

export interface FeedRow {
  item: FeedItemResponse;
  /** Set on the first item of each UK day. */
  heading: string | null;
  /** Set on today's items. */
  age: string | null;
  /** The UK time of the post, such as "4.30pm". */
  time: string;
}

/** "Today", "Yesterday", "Mon 11 Jan" */
export function formatPastDate(date: string, today: string): string {
  // A slow device clock puts a new post in the future.
  const relativeName = ['Today', 'Yesterday'][Math.max(0, countDaysBetween(date, today))];
  return relativeName ?? formatDateWithOptionalYear(date, today, 'EEE d MMM');
}

/** "Just now", "12 min ago", "2 h ago" */
export function formatAge(minuteCount: number): string {
  if (minuteCount < 1) {
    return 'Just now';
  }
  return minuteCount < 60 ? `${minuteCount} min ago` : `${minutesToHours(minuteCount)} h ago`;
}

export function buildFeedRows(items: readonly FeedItemResponse[], now: UkDateTime): FeedRow[] {
  const nowInstant = convertToInstant(now);
  let previousHeading: string | undefined;
  return items.map(item => {
    const {date, time} = getUkDateTime(Date.parse(item.createdAt));
    const heading = formatPastDate(date, now.date);
    const isFirstOfDay = heading !== previousHeading;
    previousHeading = heading;
    return {
      item,
      heading: isFirstOfDay ? heading : null,
      age: date < now.date ? null : formatAge(differenceInMinutes(nowInstant, item.createdAt)),
      time: formatTime(time),
    };
  });
}

/** Says why an event's item is in the feed. */
export function getReasonLabel({reason, areaLabel, venueName, event}: FeedItemResponse): string {
  switch (reason) {
    case 'savedEvent':
      return 'An event you saved';
    case 'savedArea':
      return `New near ${areaLabel}`;
    case 'savedVenue':
      return event?.venueId === null ? `New from ${venueName}` : `New at ${venueName}`;
  }
}

export function getLinkHost(link: string): string {
  return new URL(link).hostname.replace(/^www\./, '');
}
