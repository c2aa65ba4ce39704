import {z} from 'zod';

import {createTextSchema, optionalUrlSchema} from '../editor/fieldSchemas';

export const MAX_MESSAGE_LENGTH = 280;

export const messageSchema = z.object({
  text: createTextSchema(MAX_MESSAGE_LENGTH).min(1, 'Write your message first.'),
  link: optionalUrlSchema,
});

/** Completes the scheme, as the server will. Returns null while `text` is blank or invalid. */
export function getPreviewLink(text: string): string | null {
  const link = optionalUrlSchema.safeParse(text).data?.replace(/^(https:\/\/)?/i, 'https://');
  return z.url().safeParse(link).data ?? null;
}
