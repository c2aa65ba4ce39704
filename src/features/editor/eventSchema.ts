import {z} from 'zod';

import type {EventCreate} from '../../api/generated';
import type {PickedPhoto} from '../../services/photoPicker';
import {DAYS_PER_WEEK} from '../events/schedule';
import {countDaysBetween, getWeekday} from '../time/ukTime';
import {
  areDatesOrdered,
  createTextSchema,
  DATE_ORDER_ISSUE,
  descriptionSchema,
  MAX_NAME_LENGTH,
  optionalUrlSchema,
  titleSchema,
} from './fieldSchemas';
import {appendPostcode, MISSING_PIN_MESSAGE} from './locationSchema';

/** A new image, the removal of the current one, or null to keep it. */
export type ImageChange = PickedPhoto | 'remove' | null;

export interface EventSubmission {
  fields: Omit<EventCreate, 'id' | 'imageSourceEventId'>;
  imageChange: ImageChange;
}

const fieldsSchema = z.object({
  title: titleSchema,
  description: descriptionSchema,
  bookingUrl: optionalUrlSchema,
  imageChange: z.custom<ImageChange>(),
  startDate: z.string().nullable().pipe(z.string('Choose a date.')),
  /** Null for a one-day event. */
  endDate: z.string().nullable(),
  /** Null for every day of the range. */
  weekdays: z.array(z.number()).nullable(),
  dailyStart: z.string().nullable(),
  dailyEnd: z.string().nullable(),
  locationKind: z.enum(['venue', 'elsewhere']),
  locationText: createTextSchema(MAX_NAME_LENGTH),
  /** Locates the pin, and is sent as the end of `locationText`. */
  postcode: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** Empty for the venue itself. */
  organiserId: z.string(),
});

export type EventValues = z.input<typeof fieldsSchema>;
type ParsedValues = z.output<typeof fieldsSchema>;

/** The weekdays that occur from `startDate` to `endDate`. */
export function listWeekdaysInRange({
  startDate,
  endDate,
}: Pick<EventValues, 'startDate' | 'endDate'>): number[] {
  if (startDate === null) {
    return [];
  }
  const length = Math.min(countDaysBetween(startDate, endDate ?? startDate) + 1, DAYS_PER_WEEK);
  return Array.from({length}, (_, offset) => (getWeekday(startDate) + offset) % DAYS_PER_WEEK);
}

/** Drops the chosen weekdays that a later change of dates took out of the range, and out of view. */
function resolveWeekdays(values: ParsedValues): number[] | null {
  const rangeWeekdays = listWeekdaysInRange(values);
  return rangeWeekdays.length > 1 && values.weekdays !== null
    ? values.weekdays.filter(weekday => rangeWeekdays.includes(weekday))
    : null;
}

function convertToSubmission(values: ParsedValues): EventSubmission {
  const {imageChange, locationKind, postcode, ...fields} = values;
  return {
    imageChange,
    fields: {
      ...fields,
      locationText: appendPostcode(fields.locationText, postcode),
      ...(locationKind === 'venue' && {locationText: null, lat: null, lng: null}),
      endDate: fields.endDate ?? fields.startDate,
      weekdays: resolveWeekdays(values),
      organiserId: fields.organiserId || null,
    },
  };
}

/** An event that ends before `minEndDate` is refused, since no visitor would see it. */
export function createEventSchema(minEndDate: string): z.ZodType<EventSubmission, EventValues> {
  const pastDateMessage = 'That date has passed. Choose today or later.';
  return fieldsSchema
    .refine(({startDate, endDate}) => areDatesOrdered(startDate, endDate), DATE_ORDER_ISSUE)
    .refine(({startDate, endDate}) => endDate !== null || startDate >= minEndDate, {
      path: ['startDate'],
      error: pastDateMessage,
    })
    .refine(({endDate}) => areDatesOrdered(minEndDate, endDate), {
      path: ['endDate'],
      error: pastDateMessage,
    })
    .refine(values => resolveWeekdays(values)?.length !== 0, {
      path: ['weekdays'],
      error: 'Choose at least one day.',
    })
    .refine(({dailyStart, dailyEnd}) => dailyStart !== null || dailyEnd === null, {
      path: ['dailyStart'],
      error: 'Enter a start time.',
    })
    .refine(({dailyStart, dailyEnd}) => dailyEnd === null || dailyEnd > (dailyStart ?? ''), {
      path: ['dailyEnd'],
      error: 'The end time must be after the start time.',
    })
    .refine(({locationKind, locationText}) => locationKind === 'venue' || locationText !== '', {
      path: ['locationText'],
      error: 'Say where the event is.',
    })
    .refine(({locationKind, lat}) => locationKind === 'venue' || lat !== null, {
      path: ['lat'],
      error: MISSING_PIN_MESSAGE,
    })
    .transform(convertToSubmission);
}
