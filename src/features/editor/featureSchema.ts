import {z} from 'zod';

import type {EditorFeature} from '../../api/generated';
import {FEATURE_KINDS} from '../events/featureLabels';
import type {FieldGroup} from './conflicts';
import {areDatesOrdered, DATE_ORDER_ISSUE, descriptionSchema, titleSchema} from './fieldSchemas';
import {formatDates} from './labels';

export const featureSchema = z
  .object({
    kind: z.enum(['exhibition', 'tour']),
    title: titleSchema,
    description: descriptionSchema,
    startDate: z.string().nullable(),
    endDate: z.string().nullable(),
  })
  .refine(({startDate, endDate}) => areDatesOrdered(startDate, endDate), DATE_ORDER_ISSUE);

type FeatureValues = z.input<typeof featureSchema>;

export function buildFeatureValues(feature: Partial<EditorFeature> = {}): FeatureValues {
  const {
    kind = 'exhibition',
    title = '',
    description = '',
    startDate = null,
    endDate = null,
  } = feature;
  return {kind, title, description, startDate, endDate};
}

export const FEATURE_FIELD_GROUPS: FieldGroup<FeatureValues>[] = [
  {label: 'Kind', fieldNames: ['kind'], formatValues: ({kind}) => FEATURE_KINDS[kind].label},
  {label: 'Title', fieldNames: ['title']},
  {label: 'Description', fieldNames: ['description']},
  {
    label: 'Start date',
    fieldNames: ['startDate'],
    formatValues: ({startDate}) => formatDates(startDate),
  },
  {label: 'End date', fieldNames: ['endDate'], formatValues: ({endDate}) => formatDates(endDate)},
];
