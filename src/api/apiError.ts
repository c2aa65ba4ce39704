import {isAxiosError} from 'axios';
import {z} from 'zod';

import type {ErrorResponse} from './generated';

export interface ApiError extends ErrorResponse {
  /** Null when no response arrived: no connection, an unreachable server or a timeout. */
  status: number | null;
  /** The same request can succeed later. */
  isTransient: boolean;
}

const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()),
});

const USER_MESSAGES_BY_CODE: Record<string, string> = {
  unreachable: 'We can’t reach Portico. Check your connection and try again.',
  not_found: 'This has been removed or is no longer available.',
  forbidden: 'Your account doesn’t have access to this.',
  unauthenticated: 'Sign in to continue.',
  outside_uk: 'Only UK places are covered.',
  rate_limited: 'That’s too many tries for now. Wait a while and try again.',
  invalid_credentials: 'That e-mail and password don’t match. Try again, or use an e-mail link.',
  link_expired:
    'Links last only a short while, to keep your account safe. We can send you another.',
  link_invalid: 'Part of it may be missing. We can send you another.',
  link_used: 'Each link signs you in once. We can send you another.',
  area_limit_reached: 'You’ve saved as many areas as you can. Remove one first.',
  save_limit_reached: 'Your Saved list is full. Remove something first.',
  recent_sign_in_required: 'Sign in again to make this change.',
  limit_reached: 'There’s no room for another. Remove one first.',
  organiser_in_use: 'This organiser still has events. Give them another organiser first.',
  version_conflict: 'This has changed since you opened it. Save again to compare the two.',
  too_large: 'That’s too large to send.',
};
const DEFAULT_USER_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

const UNEXPECTED_ERROR: ApiError = {
  status: null,
  code: 'unexpected',
  message: 'request was aborted or threw an exception',
  fieldErrors: {},
  isTransient: true,
};

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    throw error;
  }
  const status = error.response?.status ?? null;
  const body = errorResponseSchema.safeParse(error.response?.data);
  if (status === null || !body.success) {
    // A body in another format is from a proxy or a captive portal, not from the API.
    return {
      status: null,
      code: 'unreachable',
      message: error.message,
      fieldErrors: {},
      isTransient: true,
    };
  }
  return {...body.data, status, isTransient: status === 429 || status >= 500};
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'isTransient' in error;
}

export function normalizeError(error: unknown): ApiError {
  return isApiError(error) ? error : UNEXPECTED_ERROR;
}

/** Returns the text that the user sees for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) {
    return DEFAULT_USER_MESSAGE;
  }
  const [firstFieldError] = Object.values(error.fieldErrors);
  return USER_MESSAGES_BY_CODE[error.code] ?? firstFieldError ?? DEFAULT_USER_MESSAGE;
}
