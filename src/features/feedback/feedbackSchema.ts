import {z} from 'zod';

import type {FeedbackCreate} from '../../api/generated';
import {createTextSchema} from '../editor/fieldSchemas';
import {emailSchema, INVALID_EMAIL_MESSAGE} from '../session/schemas';

export const MAX_FEEDBACK_LENGTH = 2000;

const fieldsSchema = z.object({
  text: createTextSchema(MAX_FEEDBACK_LENGTH).min(1, 'Write a few words first.'),
  contactOk: z.boolean(),
  email: z.string(),
});

/** An address is required, and sent, only from a signed-out user who consents to a reply. */
export function createFeedbackSchema(
  isSignedIn: boolean,
): z.ZodType<FeedbackCreate, z.input<typeof fieldsSchema>> {
  return fieldsSchema
    .transform(fields => ({
      ...fields,
      email: fields.contactOk && !isSignedIn ? fields.email : null,
    }))
    .refine(({email}) => email === null || emailSchema.safeParse(email).success, {
      path: ['email'],
      message: INVALID_EMAIL_MESSAGE,
    });
}
