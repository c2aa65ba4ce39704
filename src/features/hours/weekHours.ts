import type {OpeningIntervalResponse, VenueResponse, VenueSummary} from '../../api/generated';
import {formatTime, formatTimeRange} from '../time/formatters';
import {addDaysToDate, convertToMinutes, convertToTime, type UkDateTime} from '../time/ukTime';

const COVERED_DAY_COUNT = 7;

type WeekHours = Pick<VenueSummary, 'intervalsStartDate' | 'openingIntervals'>;

// An hours filter checks up to 2,000 venues, which share one start date.
const coveredDatesByStartDate = new Map<string, readonly string[]>();

export function listCoveredDates({intervalsStartDate: startDate}: WeekHours): readonly string[] {
  const dates =
    coveredDatesByStartDate.get(startDate) ??
    Array.from({length: COVERED_DAY_COUNT}, (_, index) => addDaysToDate(startDate, index));
  coveredDatesByStartDate.set(startDate, dates);
  return dates;
}

export function getIntervalsOn(venue: WeekHours, date: string): OpeningIntervalResponse[] {
  return venue.openingIntervals.filter(interval => interval.date === date);
}

/** Returns one line for each of the day's intervals, or "Closed". */
export function formatDayHours(venue: WeekHours, date: string): string[] {
  const lines = getIntervalsOn(venue, date).map(({open, close}) => formatTimeRange(open, close));
  return lines.length > 0 ? lines : ['Closed'];
}

/**
 * The week that a venue's page lists: that of `searchResult` if the search was for a date beyond the
 * current week, or else the first week of the next season, or else the current one.
 */
export function getListedWeek(venue: VenueResponse, searchResult?: WeekHours): WeekHours {
  const nextWeekStartDate = addDaysToDate(venue.intervalsStartDate, COVERED_DAY_COUNT);
  if (searchResult !== undefined && searchResult.intervalsStartDate >= nextWeekStartDate) {
    return searchResult;
  }
  const reopeningIntervals = venue.reopeningIntervals ?? [];
  return venue.openingIntervals.length === 0 && reopeningIntervals[0] !== undefined
    ? {intervalsStartDate: reopeningIntervals[0].date, openingIntervals: reopeningIntervals}
    : venue;
}

/** "Last entry 4.30pm", for today's current or next interval. */
export function formatLastEntry(venue: VenueResponse, now: UkDateTime): string | null {
  const interval = getIntervalsOn(venue, now.date).find(({close}) => close > now.time);
  const minutesBeforeClose = venue.hoursDetails?.lastEntryMinutes;
  if (interval === undefined || !minutesBeforeClose) {
    return null;
  }
  const lastEntryMinutes = convertToMinutes(interval.close) - minutesBeforeClose;
  const isAfterOpening = lastEntryMinutes >= convertToMinutes(interval.open);
  return isAfterOpening ? `Last entry ${formatTime(convertToTime(lastEntryMinutes))}` : null;
}
