import type {
  EventReport,
  MessageReport,
  PendingCorrection,
  PhotoReport,
} from '../../../src/api/generated';
import {generateFakeUuid} from '../../fakes/generateFakeUuid';
import type {Database} from '../database';
import {findByIdOrThrow} from '../HttpError';
import {type Content, listContent} from './content';
import {filterByVenue, updateRow} from './editor';
import type {CorrectionRecord} from './moderation';
import {applyRuleDefaults, buildVenueSummary, createVenueRecord, type VenueRecord} from './venues';

function findReportedContent(
  database: Database,
  report: EventReport | MessageReport | PhotoReport,
): Content {
  if (report.kind === 'photoReport') {
    const photos = database.venues.flatMap(venue => venue.photoRecords);
    const photoId = photos.find(photo => photo.url === report.photoUrl)?.id ?? '';
    return findByIdOrThrow(listContent(database), photoId);
  }
  return findByIdOrThrow(
    listContent(database),
    report.kind === 'eventReport' ? report.eventId : report.messageId,
  );
}

/** Throws 404 if `correction` names an unknown row. */
export function buildPendingCorrection(
  database: Database,
  correction: CorrectionRecord,
): PendingCorrection {
  const {id, text = '', createdAt} = correction;
  if (correction.kind === 'missingVenue') {
    return {id, text, createdAt, kind: 'missingVenue', after: createVenueRecord(correction)};
  }
  if (!('venueId' in correction)) {
    return {
      id,
      text,
      createdAt,
      kind: 'report',
      target: findReportedContent(database, correction).summary,
    };
  }
  const venue = findByIdOrThrow(database.venues, correction.venueId);
  const fields = {id, text, createdAt, venue: buildVenueSummary(venue)};
  switch (correction.kind) {
    case 'hours':
      return {...fields, kind: 'hours', before: venue.openingRules, after: correction.openingRules};
    case 'website':
      return {...fields, kind: 'website', before: venue.website, after: correction.website};
    case 'duplicate': {
      const survivor = findByIdOrThrow(database.venues, correction.duplicateOfVenueId);
      return {...fields, kind: 'duplicate', duplicateOf: buildVenueSummary(survivor)};
    }
    default:
      return {...fields, kind: correction.kind};
  }
}

/** Hides `duplicate`. Its deletion, its alias and the merge of saves and details need the real server. */
function mergeVenues(database: Database, duplicate: VenueRecord, survivor: VenueRecord): void {
  const {events, features, messages, organisers} = database;
  for (const row of filterByVenue([...features, ...messages, ...organisers], duplicate)) {
    row.venueId = survivor.id;
  }
  for (const event of events.filter(({postedByVenueId}) => postedByVenueId === duplicate.id)) {
    event.postedByVenueId = survivor.id;
    event.venueId &&= survivor.id;
  }
  survivor.ownerEmails = [
    ...new Set([...survivor.ownerEmails, ...duplicate.ownerEmails.splice(0)]),
  ];
  survivor.photoRecords.push(...duplicate.photoRecords.splice(0));
  duplicate.isHidden = true;
}

/** Returns the id of the venue that was corrected or added, or that remains after a merge. */
export function applyCorrection(database: Database, correction: CorrectionRecord): string {
  if (correction.kind === 'missingVenue') {
    const id = generateFakeUuid();
    database.venues.push(createVenueRecord({...correction, id}));
    return id;
  }
  if (!('venueId' in correction)) {
    const {row, summary} = findReportedContent(database, correction);
    row.isHidden = true;
    return summary.venueId;
  }
  const venue = findByIdOrThrow(database.venues, correction.venueId);
  switch (correction.kind) {
    case 'hours':
      return updateRow(venue, {
        openingRules: applyRuleDefaults(correction.openingRules),
        hasImportedHours: false,
      }).id;
    case 'website':
      return updateRow(venue, {website: correction.website}).id;
    case 'closed':
      return updateRow(venue, {isHidden: true}).id;
    case 'duplicate':
      mergeVenues(database, venue, findByIdOrThrow(database.venues, correction.duplicateOfVenueId));
      return correction.duplicateOfVenueId;
    case 'other':
      return venue.id;
  }
}
