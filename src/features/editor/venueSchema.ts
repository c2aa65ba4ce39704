import {z} from 'zod';

import type {EditorVenue, VenueUpdate} from '../../api/generated';
import {SUBJECTS, VENUE_TYPES} from '../search/criteria';
import {ACCESS_FACILITIES, ADMISSION_LABELS, AVAILABILITY_LABELS} from '../venues/access';
import {SUBJECT_LABELS, VENUE_TYPE_LABELS} from '../venues/labels';
import type {FieldGroup} from './conflicts';
import {createTextSchema, descriptionSchema, nameSchema, optionalUrlSchema} from './fieldSchemas';
import {formatPin} from './labels';
import {EMPTY_LOCATION, locationSchema} from './locationSchema';

export const MAX_PRICE_NOTE_LENGTH = 200;

const availabilitySchema = z.enum(['yes', 'no', 'unknown']);

export const venueSchema = locationSchema.extend({
  name: nameSchema,
  type: z.enum(VENUE_TYPES),
  subject: z.enum(SUBJECTS),
  description: descriptionSchema,
  website: optionalUrlSchema,
  admission: z.enum(['free', 'paid', 'unknown']),
  priceNote: createTextSchema(MAX_PRICE_NOTE_LENGTH).transform(text => text || null),
  stepFree: availabilitySchema,
  accessibleToilet: availabilitySchema,
  hearingLoop: availabilitySchema,
  blueBadgeParking: availabilitySchema,
});

export type VenueValues = z.input<typeof venueSchema>;

/** An imported `storedWebsite` can be http, which the server refuses, so it is omitted if unedited. */
export function createVenueUpdateSchema(
  storedWebsite: string | null,
): z.ZodType<VenueUpdate, VenueValues> {
  return venueSchema.extend({
    website: z
      .string()
      .transform(text => (text === storedWebsite && text.startsWith('http:') ? undefined : text))
      .pipe(optionalUrlSchema.optional()),
  });
}

export const EMPTY_VENUE: VenueValues = {
  ...EMPTY_LOCATION,
  name: '',
  type: 'museum',
  subject: 'general',
  description: '',
  website: '',
  admission: 'unknown',
  priceNote: '',
  stepFree: 'unknown',
  accessibleToilet: 'unknown',
  hearingLoop: 'unknown',
  blueBadgeParking: 'unknown',
};

export function buildVenueValues({
  openingRules,
  importedRules,
  photos,
  features,
  organisers,
  events,
  ...details
}: EditorVenue): VenueValues {
  return {...details, website: details.website ?? '', priceNote: details.priceNote ?? ''};
}

export const VENUE_FIELD_GROUPS: FieldGroup<VenueValues>[] = [
  {label: 'Name', fieldNames: ['name']},
  {label: 'Type', fieldNames: ['type'], formatValues: ({type}) => VENUE_TYPE_LABELS[type]},
  {label: 'Subject', fieldNames: ['subject'], formatValues: ({subject}) => SUBJECT_LABELS[subject]},
  {label: 'Description', fieldNames: ['description']},
  {label: 'Website', fieldNames: ['website']},
  {label: 'Address', fieldNames: ['address', 'town', 'postcode']},
  {label: 'Pin', fieldNames: ['lat', 'lng'], formatValues: formatPin},
  {
    label: 'Admission',
    fieldNames: ['admission'],
    formatValues: ({admission}) => ADMISSION_LABELS[admission],
  },
  {label: 'Price note', fieldNames: ['priceNote']},
  ...ACCESS_FACILITIES.map(({field, label}) => ({
    label,
    fieldNames: [field],
    formatValues: (values: VenueValues) => AVAILABILITY_LABELS[values[field]],
  })),
];
