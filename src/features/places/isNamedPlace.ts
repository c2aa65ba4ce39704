import type {PlaceResponse} from '../../api/generated';
import {normalizeSearchText} from '../search/searchText';

/** Whether `text` is the whole name of a town, or at least the district of a postcode. */
export function isNamedPlace(place: PlaceResponse, text: string): boolean {
  return place.kind === 'place'
    ? normalizeSearchText(place.label) === normalizeSearchText(text)
    : /\d/.test(text);
}
