import type {PlaceResponse} from '../../api/generated';
import {normalizeSearchText} from '../search/searchText';

/** Whether `text` is the whole name of a town or landmark, or at least a postcode’s district. */
export function isNamedPlace(place: PlaceResponse, text: string): boolean {
  return place.kind === 'place' || place.kind === 'landmark'
    ? normalizeSearchText(place.label) === normalizeSearchText(text)
    : /\d/.test(text);
}
