import type {ActiveArea} from '../area/areaSlice';
import {formatRadiusMiles} from '../area/distance';
import {hasFilters, type SearchCriteria} from './criteria';

export function describeEmptySearch(
  area: ActiveArea | null,
  criteria: SearchCriteria,
): {title: string; message: string} {
  if (area === null) {
    return {title: 'No venues found', message: 'Check the spelling, or try a town or a postcode.'};
  }
  const range = `within ${formatRadiusMiles(area.radiusMiles)}`;
  const hasText = criteria.text.trim() !== '';
  if (hasFilters(criteria)) {
    const conditions = hasText ? 'that name and your filters' : 'your filters';
    return {
      title: 'No matches in range',
      message: `Nothing ${range} is known to match ${conditions}.`,
    };
  }
  return hasText
    ? {title: 'No matches in range', message: `Nothing ${range} has that name.`}
    : {title: 'Nothing this close', message: `We don’t list any venues ${range}.`};
}
