import {z} from 'zod';

export const MAX_TITLE_LENGTH = 120;
export const MAX_NAME_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 4000;
const MIN_TITLE_LENGTH = 3;
const MAX_URL_LENGTH = 2000;
const HTTPS_URL_PATTERN = /^(https:\/\/)?[^\s/?#:@.]+(\.[^\s/?#:@.]+)+(:\d+)?([/?#].*)?$/i;

/** Trimmed text. `maxLength` counts code points, as the server does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => [...text].length <= maxLength, `Use no more than ${maxLength} characters.`);
}

export const titleSchema = createTextSchema(MAX_TITLE_LENGTH).refine(
  text => [...text].length >= MIN_TITLE_LENGTH,
  `Use at least ${MIN_TITLE_LENGTH} characters.`,
);

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Fill this in.');

export const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH);

/** An https URL, or one without a scheme, which the server completes. Blank text becomes null. */
export const optionalUrlSchema = createTextSchema(MAX_URL_LENGTH)
  .refine(
    text => text === '' || HTTPS_URL_PATTERN.test(text),
    'Enter a web address that starts with https://',
  )
  .transform(text => text || null);

export const DATE_ORDER_ISSUE = {
  path: ['endDate'],
  error: 'The end date must not be before the start date.',
};

export function areDatesOrdered(startDate: string | null, endDate: string | null): boolean {
  return startDate === null || endDate === null || startDate <= endDate;
}
