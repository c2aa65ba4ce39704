import type {EditorEvent, EditorOrganiser, EditorVenue} from '../../api/generated';
import {joinDetails} from '../venues/labels';
import type {FieldGroup} from './conflicts';
import type {EventValues} from './eventSchema';
import {formatDates, formatPin, formatShortWeekdays} from './labels';
import {appendPostcode, splitPostcode} from './locationSchema';

export const EVENT_STEPS: {label: string; fieldNames: (keyof EventValues)[]}[] = [
  {label: 'Details', fieldNames: ['title', 'description', 'bookingUrl', 'imageChange']},
  {label: 'Dates', fieldNames: ['startDate', 'endDate', 'weekdays', 'dailyStart', 'dailyEnd']},
  {label: 'Place', fieldNames: ['locationText', 'lat', 'lng', 'organiserId']},
];

/** The index of the first step that has one of `fieldNames`, or -1. */
export function findStepIndex(fieldNames: readonly string[]): number {
  return EVENT_STEPS.findIndex(step => step.fieldNames.some(name => fieldNames.includes(name)));
}

export const EMPTY_EVENT: EventValues = {
  title: '',
  description: '',
  bookingUrl: '',
  imageChange: null,
  startDate: null,
  endDate: null,
  weekdays: null,
  dailyStart: null,
  dailyEnd: null,
  locationKind: 'venue',
  locationText: '',
  postcode: '',
  lat: null,
  lng: null,
  organiserId: '',
};

/** The server represents the venue itself by an organiser that has the venue's name. */
function findDefaultOrganiser({name, organisers}: EditorVenue): EditorOrganiser | undefined {
  return organisers.find(organiser => organiser.name === name);
}

export function listOrganiserOptions(venue: EditorVenue): {value: string; label: string}[] {
  const defaultOrganiser = findDefaultOrganiser(venue);
  const otherOrganisers = venue.organisers.filter(organiser => organiser !== defaultOrganiser);
  return [
    {value: '', label: venue.name},
    ...otherOrganisers.map(({id, name}) => ({value: id, label: name})),
  ];
}

export function buildEventValues(event: EditorEvent, venue: EditorVenue): EventValues {
  const isElsewhere = event.venueId === null;
  return {
    ...EMPTY_EVENT,
    title: event.title,
    description: event.description,
    bookingUrl: event.bookingUrl ?? '',
    startDate: event.startDate,
    endDate: event.endDate === event.startDate ? null : event.endDate,
    weekdays: event.weekdays,
    dailyStart: event.dailyStart,
    dailyEnd: event.dailyEnd,
    locationKind: isElsewhere ? 'elsewhere' : 'venue',
    ...splitPostcode(isElsewhere ? event.locationText : ''),
    lat: isElsewhere ? event.lat : null,
    lng: isElsewhere ? event.lng : null,
    organiserId: event.organiserId === findDefaultOrganiser(venue)?.id ? '' : event.organiserId,
  };
}

export function listEventFieldGroups(venue: EditorVenue): FieldGroup<EventValues>[] {
  return [
    {label: 'Title', fieldNames: ['title']},
    {label: 'Description', fieldNames: ['description']},
    {label: 'Booking link', fieldNames: ['bookingUrl']},
    {
      label: 'Dates',
      fieldNames: ['startDate', 'endDate', 'weekdays'],
      formatValues: ({startDate, endDate, weekdays}) =>
        joinDetails(formatDates(startDate, endDate), weekdays && formatShortWeekdays(weekdays)),
    },
    {
      label: 'Times',
      fieldNames: ['dailyStart', 'dailyEnd'],
      formatValues: ({dailyStart, dailyEnd}) => [dailyStart, dailyEnd].filter(Boolean).join(' – '),
    },
    {
      label: 'Place',
      fieldNames: ['locationKind', 'locationText', 'postcode', 'lat', 'lng'],
      formatValues: values =>
        values.locationKind === 'venue'
          ? venue.name
          : joinDetails(appendPostcode(values.locationText, values.postcode), formatPin(values)),
    },
    {
      label: 'Organiser',
      fieldNames: ['organiserId'],
      formatValues: ({organiserId}) =>
        listOrganiserOptions(venue).find(({value}) => value === organiserId)?.label ??
        'A new organiser',
    },
  ];
}
