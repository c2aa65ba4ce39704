import {z} from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com.';

/** Checks the shape only; the server validates the address. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@.]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE);

export const linkFormSchema = z.object({email: emailSchema, password: z.string()});

export const passwordFormSchema = linkFormSchema.extend({
  password: z.string().min(1, 'Enter your password.'),
});

export const newPasswordSchema = z.object({
  password: z
    .string()
    .refine(
      text => [...text].length >= MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    )
    .refine(
      text => [...text].length <= MAX_PASSWORD_LENGTH,
      `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`,
    ),
});
