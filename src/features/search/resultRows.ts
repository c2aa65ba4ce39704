import type {VenueSummary, VenueType} from '../../api/generated';
import {VENUE_TYPES} from './criteria';
import type {VenueMatches} from './matchVenues';

const GROUP_LABELS: Record<VenueType, string> = {
  museum: 'Museums',
  gallery: 'Galleries',
  historicHouse: 'Historic houses',
  other: 'Other',
};

export type ResultRow =
  | {kind: 'heading' | 'unknownHoursToggle'; key: string; label: string}
  | {kind: 'venue'; key: string; venue: VenueSummary};

function buildVenueRow(venue: VenueSummary): ResultRow {
  return {kind: 'venue', key: venue.id, venue};
}

function buildGroupRows(type: VenueType, venues: VenueSummary[]): ResultRow[] {
  const rows = venues.filter(venue => venue.type === type).map(buildVenueRow);
  const label = `${GROUP_LABELS[type]} · ${rows.length}`;
  return rows.length === 0 ? [] : [{kind: 'heading', key: type, label}, ...rows];
}

/** Flattens the type groups, then the venues with unknown hours, into the rows of one list. */
export function buildResultRows(
  {venues, unknownHoursVenues}: VenueMatches,
  showsUnknownHours: boolean,
): ResultRow[] {
  const groupRows = VENUE_TYPES.flatMap(type => buildGroupRows(type, venues));
  if (unknownHoursVenues.length === 0) {
    return groupRows;
  }
  const label = `${unknownHoursVenues.length}${venues.length > 0 ? ' more' : ''} with hours not known`;
  return [
    ...groupRows,
    {kind: 'unknownHoursToggle', key: 'unknownHoursToggle', label},
    ...(showsUnknownHours ? unknownHoursVenues.map(buildVenueRow) : []),
  ];
}
