import {z} from 'zod';

import {createTextSchema, nameSchema} from './fieldSchemas';

export const MISSING_PIN_MESSAGE = 'Enter a postcode, or place the pin.';
const MAX_ADDRESS_LENGTH = 300;
const POSTCODE_SEPARATOR_PATTERN = /[\s.,–-]/g;
const POSTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/;

/** Returns "LE5 2EL" for "le52el", or null if `text` is not a complete postcode. */
export function normalizePostcode(text: string): string | null {
  const match = POSTCODE_PATTERN.exec(text.replace(POSTCODE_SEPARATOR_PATTERN, '').toUpperCase());
  return match && `${match[1]} ${match[2]}`;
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
