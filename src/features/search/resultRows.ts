import type {VenueSummary, VenueType} from '../../api/generated';
import {hasHoursFilter, type SearchCriteria, VENUE_TYPES} from './criteria';
import type {VenueMatches} from './matchVenues';

const GROUP_LABELS: Record<VenueType, string> = {
  museum: 'Museums',
  gallery: 'Galleries',
  historicHouse: 'Historic houses',
  other: 'Other',
};

export type ResultRow =
  | {kind: 'heading'; key: string; label: string}
  | {kind: 'unconfirmedToggle'; key: string; label: string; detail?: string}
  | {kind: 'venue'; key: string; venue: VenueSummary};

function buildVenueRow(venue: VenueSummary): ResultRow {
  return {kind: 'venue', key: venue.id, venue};
}

function buildGroupRows(type: VenueType, venues: VenueSummary[]): ResultRow[] {
  const rows = venues.filter(venue => venue.type === type).map(buildVenueRow);
  const label = `${GROUP_LABELS[type]} · ${rows.length}`;
  return rows.length === 0 ? [] : [{kind: 'heading', key: type, label}, ...rows];
}

export function describeUnconfirmed(
  {venues, unconfirmedVenues}: VenueMatches,
  criteria: SearchCriteria,
): {label: string; detail?: string} {
  const countText = `${unconfirmedVenues.length}${venues.length > 0 ? ' more' : ''}`;
  if (!criteria.freeAdmission && !criteria.stepFree) {
    return {label: `${countText} with hours not known`};
  }
  const conditions = [
    hasHoursFilter(criteria) && 'open',
    criteria.freeAdmission && 'free',
    criteria.stepFree && 'step-free',
  ]
    .filter(Boolean)
    .join(', ')
    .replace(/, ([^,]+)$/, ' and $1');
  return {label: `${countText} to check first`, detail: `Not confirmed as ${conditions}`};
}

/** Flattens the type groups, then the unconfirmed venues, into the rows of one list. */
export function buildResultRows(
  matches: VenueMatches,
  criteria: SearchCriteria,
  showsUnconfirmed: boolean,
): ResultRow[] {
  const groupRows = VENUE_TYPES.flatMap(type => buildGroupRows(type, matches.venues));
  if (matches.unconfirmedVenues.length === 0) {
    return groupRows;
  }
  return [
    ...groupRows,
    {
      kind: 'unconfirmedToggle',
      key: 'unconfirmedToggle',
      ...describeUnconfirmed(matches, criteria),
    },
    ...(showsUnconfirmed ? matches.unconfirmedVenues.map(buildVenueRow) : []),
  ];
}
