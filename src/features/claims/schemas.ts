import {z} from 'zod';

import {createTextSchema} from '../editor/fieldSchemas';
import {emailSchema} from '../session/schemas';

export const MAX_CLAIM_NOTE_LENGTH = 2000;
export const MAX_REJECTION_REASON_LENGTH = 1000;
const MAX_ROLE_LENGTH = 120;
const MAX_PHONE_LENGTH = 40;
const MIN_PHONE_DIGIT_COUNT = 7;

export const claimSchema = z.object({
  role: createTextSchema(MAX_ROLE_LENGTH).min(1, 'Tell us what you do at the venue.'),
  workEmail: emailSchema,
  phone: createTextSchema(MAX_PHONE_LENGTH).refine(
    text => text === '' || text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
    'Enter a phone number, like 01632 960123.',
  ),
  note: createTextSchema(MAX_CLAIM_NOTE_LENGTH),
});

export const rejectionSchema = z.object({
  reason: createTextSchema(MAX_REJECTION_REASON_LENGTH).min(1, 'Give the claimant a reason.'),
});
