import {z} from 'zod';

import {createTextSchema, nameSchema} from './fieldSchemas';

export const MISSING_PIN_MESSAGE = 'Enter a postcode, or place the pin.';
const MAX_ADDRESS_LENGTH = 300;
const POSTCODE_SEPARATOR_PATTERN = /[\s.,–-]/g;
const POSTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/;

function compactText(text: string): string {
  return text.replace(POSTCODE_SEPARATOR_PATTERN, '').toUpperCase();
}

/** Returns "LE5 2EL" for "le52el", or null if `text` is not a complete postcode. */
export function normalizePostcode(text: string): string | null {
  const match = POSTCODE_PATTERN.exec(compactText(text));
  return match && `${match[1]} ${match[2]}`;
}

/** Separates "Guildhall, YO1 7HH" at its last comma, if a postcode follows that. */
export function splitPostcode(text: string): {locationText: string; postcode: string} {
  const [, locationText = '', suffix = ''] = /^(.+),(.+)$/.exec(text) ?? [];
  const postcode = normalizePostcode(suffix);
  return postcode === null ? {locationText: text, postcode: ''} : {locationText, postcode};
}

/** Appends a complete `postcode`, unless `locationText` already contains it. */
export function appendPostcode(locationText: string, postcode: string): string {
  const suffix = normalizePostcode(postcode);
  return suffix === null || compactText(locationText).includes(compactText(suffix))
    ? locationText
    : `${locationText}, ${suffix}`;
}

const coordinateSchema = z.number().nullable().pipe(z.number(MISSING_PIN_MESSAGE));

export const locationSchema = z.object({
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  town: nameSchema,
  postcode: z
    .string()
    .trim()
    .refine(
      text => text === '' || normalizePostcode(text) !== null,
      'Enter a full UK postcode, like YO1 7HH.',
    )
    .transform(text => normalizePostcode(text) ?? ''),
  lat: coordinateSchema,
  lng: coordinateSchema,
});

export type LocationValues = z.input<typeof locationSchema>;
export type PinValues = Pick<LocationValues, 'postcode' | 'lat' | 'lng'>;

export const EMPTY_LOCATION: LocationValues = {
  address: '',
  town: '',
  postcode: '',
  lat: null,
  lng: null,
};
