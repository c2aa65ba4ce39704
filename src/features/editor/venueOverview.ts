import type {EditorVenue} from '../../api/generated';
import {filterUnexpired} from '../events/schedule';
import {joinDetails} from '../venues/labels';
import {buildHoursValues} from './hoursValues';
import {formatCount, formatShortWeekdays} from './labels';
import {listOpenWeekdays} from './weekEdits';

export const ESSENTIALS = [
  {
    action: 'Set your hours',
    route: 'EditHours',
    isDone: (venue: EditorVenue) => venue.openingRules !== null,
  },
  {
    action: 'Add photos',
    route: 'ManagePhotos',
    isDone: (venue: EditorVenue) => venue.photos.some(photo => photo.visibility === 'active'),
  },
  {
    action: 'Add a description',
    route: 'EditVenue',
    isDone: (venue: EditorVenue) => venue.description !== '',
  },
  {
    action: 'Publish an event',
    route: 'EditEvent',
    isDone: (venue: EditorVenue) => venue.events.length > 0,
  },
] as const;

/** "Tue – Sun · 2 special dates" */
export function summarizeHours({openingRules}: EditorVenue, today: string): string {
  if (openingRules === null) {
    return 'Not confirmed yet';
  }
  const {hours, seasons, exceptions} = buildHoursValues(openingRules, today);
  const summary = joinDetails(
    formatShortWeekdays(listOpenWeekdays(hours)),
    seasons.length > 0 && formatCount(seasons.length, 'season'),
    exceptions.length > 0 && formatCount(exceptions.length, 'special date'),
  );
  return summary || 'Closed';
}

export function summarizeFeatures({features}: EditorVenue, today: string): string {
  const listedFeatures = filterUnexpired(features, today).filter(
    feature => feature.visibility === 'active',
  );
  const upcomingCount = listedFeatures.filter(({startDate}) => (startDate ?? today) > today).length;
  const runningCount = listedFeatures.length - upcomingCount;
  return (
    joinDetails(
      runningCount > 0 && `${runningCount} running`,
      upcomingCount > 0 && `${upcomingCount} to come`,
    ) || 'None running'
  );
}

export function summarizeEvents({events}: EditorVenue, today: string): string {
  const upcomingEvents = filterUnexpired(events, today).filter(
    event => event.status === 'scheduled' && event.visibility === 'active',
  );
  return `${upcomingEvents.length || 'None'} upcoming`;
}
