import type {AreaSelection} from '../area/areaSlice';
import {getDistanceMiles} from '../area/distance';
import type {SaveChange, SavedItem} from './savedItem';

/** The device's position varies between readings of one place. */
const MAX_MATCH_DISTANCE_MILES = 0.5;

export function isSameArea(first: AreaSelection, second: AreaSelection): boolean {
  return (
    first.label === second.label && getDistanceMiles(first, second) <= MAX_MATCH_DISTANCE_MILES
  );
}

/** An area that is saved before the account's saves have loaded can repeat one under a new id. */
export function isDuplicateArea(
  {item, isSaved}: SaveChange,
  confirmedItems: readonly SavedItem[],
): boolean {
  if (!isSaved || item.kind !== 'area') {
    return false;
  }
  const matches = confirmedItems.filter(
    ({kind, value}) => kind === 'area' && isSameArea(value, item.value),
  );
  return matches.length > 0 && matches.every(({value}) => value.id !== item.value.id);
}
