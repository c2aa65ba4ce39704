import type {VenueSummary} from '../../api/generated';

const MAX_HIGHLIGHT_COUNT = 12;

function compareHighlights(first: VenueSummary, second: VenueSummary): number {
  return (
    second.prominence - first.prominence || (first.distanceMiles ?? 0) - (second.distanceMiles ?? 0)
  );
}

/** The major museums among `venues`, most prominent first. */
export function listHighlights(venues: readonly VenueSummary[]): VenueSummary[] {
  return venues
    .filter(venue => venue.prominence > 0)
    .sort(compareHighlights)
    .slice(0, MAX_HIGHLIGHT_COUNT);
}
