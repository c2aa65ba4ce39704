import type {FeatureKind, FeatureResponse} from '../../api/generated';
import {formatDateWithOptionalYear} from '../time/formatters';

export const FEATURE_KINDS = {
  exhibition: {label: 'Exhibition', icon: 'image-frame'},
  tour: {label: 'Tour', icon: 'walk'},
} as const satisfies Record<FeatureKind, unknown>;

/** "Until 14 Mar", "From 23 Jan", "23 Jan – 14 Mar", or null for a permanent feature. */
export function formatFeatureDates(
  {startDate, endDate}: Pick<FeatureResponse, 'startDate' | 'endDate'>,
  today: string,
): string | null {
  const end = endDate && formatDateWithOptionalYear(endDate, today, 'd MMM');
  if (startDate === null || startDate <= today) {
    return end && `Until ${end}`;
  }
  const start = formatDateWithOptionalYear(startDate, today, 'd MMM');
  if (startDate === endDate) {
    return start;
  }
  return end === null ? `From ${start}` : `${start} – ${end}`;
}
