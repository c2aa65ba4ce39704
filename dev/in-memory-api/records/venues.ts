import type {
  OpeningIntervalResponse,
  OpeningRules,
  VenueCreate,
  VenueHoursResponse,
  VenueResponse,
  VenueSummary,
} from '../../../src/api/generated';
import {addDaysToDate, getUkDateTime, getWeekday} from '../../../src/features/time/ukTime';
import demoVenues from '../../demo/venues.json';
import {generateFakeUuid} from '../../fakes/generateFakeUuid';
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
  | 'blueBadgeParking';

type VenueFields = Pick<VenueResponse, StoredField>;

interface DemoVenue extends VenueFields {
  photos: string[];
  ownerEmail: string | null;
  openingRules: OpeningRules | null;
}

interface PhotoRecord {
  id: string;
  url: string;
  isHidden: boolean;
}

export interface VenueRecord extends VenueFields {
  openingRules: Required<OpeningRules> | null;
  /** `openingRules` stands in for an OpenStreetMap expression. */
  hasImportedHours: boolean;
  photoRecords: PhotoRecord[];
  /** The URLs of the visible `photoRecords`. */
  readonly photos: string[];
  ownerEmails: string[];
  isHidden: boolean;
  isShop: boolean;
  updatedAt: string;
  version: number;
}

export function applyRuleDefaults(rules: OpeningRules): Required<OpeningRules> {
  return {seasons: [], bankHolidays: null, exceptions: [], lastEntryMinutes: null, ...rules};
}

export function createVenueRecord(fields: VenueCreate): VenueRecord {
  const defaults: Omit<VenueRecord, 'id' | 'name' | 'type' | 'town' | 'lat' | 'lng'> = {
    subject: 'general',
    description: '',
    website: null,
    address: '',
    postcode: '',
    prominence: 0,
    admission: 'unknown',
    priceNote: null,
    stepFree: 'unknown',
    accessibleToilet: 'unknown',
    hearingLoop: 'unknown',
    blueBadgeParking: 'unknown',
    openingRules: null,
    hasImportedHours: false,
    photoRecords: [],
    get photos() {
      return this.photoRecords.filter(photo => !photo.isHidden).map(photo => photo.url);
    },
    ownerEmails: [],
    isHidden: false,
    isShop: false,
    updatedAt: new Date().toISOString(),
    version: 1,
  };
  // A spread would replace the getter with its current value.
  return Object.assign(defaults, fields);
}

export function createVenueRecords(getImageUri: ImageUriResolver): VenueRecord[] {
  return (demoVenues as DemoVenue[]).map(({ownerEmail, photos, openingRules, ...fields}) =>
    Object.assign(createVenueRecord(fields), {
      openingRules: openingRules && applyRuleDefaults(openingRules),
      photoRecords: photos.map(fileName => ({
        id: generateFakeUuid(),
        url: getImageUri(fileName),
        isHidden: false,
      })),
      ownerEmails: ownerEmail === null ? [] : [ownerEmail],
    }),
  );
}

export function listVisibleVenues(database: Database): VenueRecord[] {
  return database.venues.filter(venue => !venue.isHidden);
}

export function buildVenueHours({openingRules, hasImportedHours}: VenueRecord): VenueHoursResponse {
  return openingRules && hasImportedHours
    ? {openingRules: null, importedRules: openingRules}
    : {openingRules, importedRules: null};
}

/** Applies the week and the exceptions: seasons and bank holidays need the real server. */
function listWeekIntervals(venue: VenueRecord, startDate: string): OpeningIntervalResponse[] {
  const dates = Array.from({length: 7}, (_, index) => addDaysToDate(startDate, index));
  return dates.flatMap(date => {
    const weekday = getWeekday(date);
    const dayHours = venue.openingRules?.hours.filter(hours => hours.weekday === weekday) ?? [];
    const exception = venue.openingRules?.exceptions.find(
      item => item.date <= date && date <= (item.endDate ?? item.date),
    );
    return (exception ? [exception] : dayHours).flatMap(({open, close}) =>
      open && close ? [{date, open, close}] : [],
    );
  });
}

export function buildVenueSummary(
  venue: VenueRecord,
  startDate = getUkDateTime(Date.now()).date,
): VenueSummary {
  const {id, name, type, subject, town, lat, lng, prominence, isShop, admission, stepFree} = venue;
  return {
    id,
    name,
    type,
    subject,
    town,
    lat,
    lng,
    prominence,
    isShop,
    admission,
    stepFree,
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
