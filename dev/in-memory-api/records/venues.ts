import type {
  OpeningIntervalResponse,
  VenueResponse,
  VenueSummary,
} from '../../../src/api/generated';
import {addDaysToDate, getUkDateTime, getWeekday} from '../../../src/features/time/ukTime';
import demoVenues from '../../demo/venues.json';
import type {Database, ImageUriResolver} from '../database';

type StoredField =
  | 'id'
  | 'name'
  | 'type'
  | 'subject'
  | 'description'
  | 'lat'
  | 'lng'
  | 'address'
  | 'town'
  | 'postcode'
  | 'website'
  | 'prominence'
  | 'admission'
  | 'priceNote'
  | 'stepFree'
  | 'accessibleToilet'
  | 'hearingLoop'
  | 'blueBadgeParking'
  | 'photos';

interface DemoVenue extends Pick<VenueResponse, StoredField> {
  ownerEmail: string | null;
  openingRules: {
    hours: {weekday: number; open: string; close: string}[];
    lastEntryMinutes: number | null;
  } | null;
}

export interface VenueRecord extends Omit<DemoVenue, 'ownerEmail'> {
  ownerEmails: string[];
  isHidden: boolean;
  isShop: boolean;
  updatedAt: string;
}

export function createVenueRecords(getImageUri: ImageUriResolver): VenueRecord[] {
  return (demoVenues as DemoVenue[]).map(({ownerEmail, ...venue}) => ({
    ...venue,
    photos: venue.photos.map(getImageUri),
    ownerEmails: ownerEmail === null ? [] : [ownerEmail],
    isHidden: false,
    isShop: false,
    updatedAt: new Date().toISOString(),
  }));
}

export function listVisibleVenues(database: Database): VenueRecord[] {
  return database.venues.filter(venue => !venue.isHidden);
}

/** Applies the weekly hours only: seasons, bank holidays and exceptions need the real server. */
function listWeekIntervals(venue: VenueRecord, startDate: string): OpeningIntervalResponse[] {
  const dates = Array.from({length: 7}, (_, index) => addDaysToDate(startDate, index));
  return dates.flatMap(date => {
    const weekday = getWeekday(date);
    const dayHours = venue.openingRules?.hours.filter(hours => hours.weekday === weekday) ?? [];
    return dayHours.map(({open, close}) => ({date, open, close}));
  });
}

export function buildVenueSummary(
  venue: VenueRecord,
  startDate = getUkDateTime(Date.now()).date,
): VenueSummary {
  const {id, name, type, subject, town, lat, lng, prominence, isShop, admission} = venue;
  return {
    ...{id, name, type, subject, town, lat, lng, prominence, isShop, admission},
    distanceMiles: null,
    verified: venue.ownerEmails.length > 0,
    thumbnailUrl: venue.photos[0] ?? null,
    cardImageUrl: venue.photos[0] ?? null,
    hasOpeningHours: venue.openingRules !== null,
    intervalsStartDate: startDate,
    openingIntervals: listWeekIntervals(venue, startDate),
    nextOpening: listWeekIntervals(venue, addDaysToDate(startDate, 1))[0] ?? null,
    isClosedForSeason: venue.openingRules?.hours.length === 0,
  };
}
