import type {Subject, VenueSummary, VenueType} from '../../api/generated';
import {formatDistanceMiles} from '../area/distance';

export const VENUE_TYPE_LABELS: Record<VenueType, string> = {
  museum: 'Museum',
  gallery: 'Gallery',
  historicHouse: 'Historic house',
  other: 'Other',
};

export const SUBJECT_LABELS: Record<Subject, string> = {
  archaeology: 'Archaeology',
  art: 'Art',
  belief: 'Faith and identity',
  buildings: 'Historic building',
  general: 'General interest',
  houses: 'Historic house',
  industry: 'Industry',
  leisure: 'Culture and sport',
  localHistory: 'Local history',
  maritime: 'Maritime',
  military: 'Military',
  nature: 'Natural world',
  people: 'Famous lives',
  railways: 'Railways',
  ruralLife: 'Rural life',
  science: 'Science',
  transport: 'Transport',
};

/** Joins the parts that are present with middle dots. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Names the venue's type or, since "Other" says nothing, its subject. */
export function getKindLabel({type, subject}: {type: VenueType; subject: Subject}): string {
  return type === 'other' ? SUBJECT_LABELS[subject] : VENUE_TYPE_LABELS[type];
}

export function formatDistanceOrTown({distanceMiles, town}: VenueSummary): string {
  return distanceMiles === null ? town : formatDistanceMiles(distanceMiles);
}
