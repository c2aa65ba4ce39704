import {z} from 'zod';

import type {Subject, VenueType} from '../../api/generated';
import {type ActiveArea, getRangeParameters} from '../area/areaSlice';
import {SUBJECT_LABELS} from '../venues/labels';
import type {RangeSearch} from '../venues/useWiderRange';
import {trimLeadingArticle} from './searchText';

/** In the order of the result groups. */
export const VENUE_TYPES: readonly VenueType[] = ['museum', 'gallery', 'historicHouse', 'other'];

export const SUBJECTS = (Object.keys(SUBJECT_LABELS) as Subject[]).sort((first, second) =>
  SUBJECT_LABELS[first].localeCompare(SUBJECT_LABELS[second]),
);

export const criteriaSchema = z.object({
  text: z.string(),
  sort: z.enum(['distance', 'name']),
  types: z.array(z.enum(VENUE_TYPES)),
  subjects: z.array(z.enum(SUBJECTS)),
  freeAdmission: z.boolean(),
  stepFree: z.boolean(),
  /** Always `any` while `visitDate` is set. */
  open: z.enum(['any', 'now', 'later']),
  visitDate: z.iso.date().nullable(),
});

export type SearchCriteria = z.infer<typeof criteriaSchema>;

export const DEFAULT_FILTERS: Omit<SearchCriteria, 'text' | 'sort'> = {
  types: [],
  subjects: [],
  freeAdmission: false,
  stepFree: false,
  open: 'any',
  visitDate: null,
};

export function countSheetFilters({subjects, freeAdmission, stepFree}: SearchCriteria): number {
  return subjects.length + Number(freeAdmission) + Number(stepFree);
}

export function hasHoursFilter({open, visitDate}: SearchCriteria): boolean {
  return open !== 'any' || visitDate !== null;
}

export function hasFilters(criteria: SearchCriteria): boolean {
  return criteria.types.length > 0 || countSheetFilters(criteria) > 0 || hasHoursFilter(criteria);
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

/** Every filter but the hours. A default is undefined, so that it adds nothing to the cache key. */
export function buildAttributeSearch(area: ActiveArea, criteria: SearchCriteria): RangeSearch {
  return {
    ...getRangeParameters(area),
    q: trimLeadingArticle(criteria.text) || undefined,
    type: criteria.types.length > 0 ? criteria.types : undefined,
    subject: criteria.subjects.length > 0 ? criteria.subjects : undefined,
    freeAdmission: criteria.freeAdmission || undefined,
    stepFree: criteria.stepFree || undefined,
  };
}
