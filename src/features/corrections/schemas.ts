import {z} from 'zod';

import {createTextSchema, optionalUrlSchema} from '../editor/fieldSchemas';
import {locationSchema} from '../editor/locationSchema';
import {venueSchema} from '../editor/venueSchema';
import {OTHER_REASON} from './reports';

/** Half of the server's limit on `text`, which in a report also holds the reason. */
export const MAX_NOTE_LENGTH = 1000;

const MISSING_NOTE_MESSAGE = 'Tell us what’s wrong.';
const textSchema = createTextSchema(MAX_NOTE_LENGTH);

export const optionalNoteSchema = z.object({text: textSchema});

export const requiredNoteSchema = z.object({text: textSchema.min(1, MISSING_NOTE_MESSAGE)});

export const websiteCorrectionSchema = optionalNoteSchema.extend({
  website: optionalUrlSchema.pipe(z.string('Enter the venue’s web address.')),
});

export const duplicateCorrectionSchema = z.object({
  duplicateOfVenueId: z.string().min(1, 'Choose the other listing first.'),
});

export const missingVenueSchema = venueSchema
  .pick({name: true, type: true, subject: true, website: true})
  .extend({...locationSchema.shape, text: textSchema});

export const reportSchema = optionalNoteSchema
  .extend({reason: z.string().min(1, 'Choose a reason.')})
  .refine(({reason, text}) => reason !== OTHER_REASON || text !== '', {
    path: ['text'],
    error: MISSING_NOTE_MESSAGE,
  })
  .transform(({reason, text}) => ({
    text: reason === OTHER_REASON ? text : `${reason}. ${text}`.trim(),
  }));
