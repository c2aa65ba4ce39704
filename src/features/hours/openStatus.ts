import type {OpeningIntervalResponse, VenueSummary} from '../../api/generated';
import type {Tone} from '../../theme/colors';
import {formatDate, formatTime} from '../time/formatters';
import {convertToMinutes, countDaysBetween, type UkDateTime} from '../time/ukTime';
import {formatDayHours, getIntervalsOn, listCoveredDates} from './weekHours';

const CLOSING_SOON_MINUTES = 60;

type VenueHours = Pick<
  VenueSummary,
  | 'hasOpeningHours'
  | 'intervalsStartDate'
  | 'openingIntervals'
  | 'nextOpening'
  | 'isClosedForSeason'
>;

export interface OpenStatus {
  kind: 'open' | 'openLater' | 'closed' | 'unknown';
  tone: Tone;
  headline: string;
  detail?: string;
}

const UNKNOWN_STATUS: OpenStatus = {kind: 'unknown', tone: 'neutral', headline: 'Hours not known'};

function describeOpenInterval({open, close}: OpeningIntervalResponse, time: string): OpenStatus {
  if (open === '00:00' && close === '24:00') {
    return {kind: 'open', tone: 'success', headline: 'Open 24 hours'};
  }
  if (convertToMinutes(close) - convertToMinutes(time) <= CLOSING_SOON_MINUTES) {
    return {kind: 'open', tone: 'warning', headline: 'Closes soon', detail: formatTime(close)};
  }
  return {kind: 'open', tone: 'success', headline: 'Open', detail: `closes ${formatTime(close)}`};
}

function describeOpening({date, open}: OpeningIntervalResponse, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount > 6) {
    return `opens ${formatDate(date, 'd MMM')}`;
  }
  return `opens ${formatTime(open)} ${dayCount === 1 ? 'tomorrow' : formatDate(date, 'EEE')}`;
}

function describeClosure(venue: VenueHours, today: string): OpenStatus {
  const opening = [...venue.openingIntervals, venue.nextOpening].find(
    interval => interval !== null && interval.date > today,
  );
  return {
    kind: 'closed',
    tone: 'neutral',
    headline: venue.isClosedForSeason ? 'Closed for the season' : 'Closed',
    detail: opening ? describeOpening(opening, today) : undefined,
  };
}

/** Returns null when the venue's intervals do not cover today, as in an old cached result. */
export function getOpenStatus(venue: VenueHours, now: UkDateTime): OpenStatus | null {
  if (!venue.hasOpeningHours) {
    return UNKNOWN_STATUS;
  }
  if (!listCoveredDates(venue).includes(now.date)) {
    return null;
  }
  const interval = getIntervalsOn(venue, now.date).find(({close}) => close > now.time);
  if (interval === undefined) {
    return describeClosure(venue, now.date);
  }
  if (interval.open > now.time) {
    return {kind: 'openLater', tone: 'warning', headline: `Opens ${formatTime(interval.open)}`};
  }
  return describeOpenInterval(interval, now.time);
}

/** "Sat 16 Jan · 10am – 5pm" */
export function getStatusOnDate(venue: VenueHours, date: string): OpenStatus {
  if (!venue.hasOpeningHours) {
    return UNKNOWN_STATUS;
  }
  const text = {headline: formatDate(date), detail: formatDayHours(venue, date).join(', ')};
  return getIntervalsOn(venue, date).length > 0
    ? {kind: 'open', tone: 'success', ...text}
    : {kind: 'closed', tone: 'neutral', ...text};
}

/** "Open · closes 5pm" */
export function formatOpenStatus({headline, detail}: OpenStatus, separator = ' · '): string {
  return detail === undefined ? headline : headline + separator + detail;
}
