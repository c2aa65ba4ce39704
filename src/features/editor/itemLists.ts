import type {EditorEvent, EditorFeature, EditorOrganiser, EditorVenue} from '../../api/generated';
import {FEATURE_KINDS, formatFeatureDates} from '../events/featureLabels';
import {filterUnexpired} from '../events/schedule';
import {joinDetails} from '../venues/labels';
import {HIDDEN_LABEL} from './labels';

/** "Exhibition · Until 14 Mar", "Tour · Ended" */
export function describeFeature(feature: EditorFeature, today: string): string {
  const hasEnded = (feature.endDate ?? today) < today;
  const dates = hasEnded ? 'Ended' : (formatFeatureDates(feature, today) ?? 'Ongoing');
  return joinDetails(
    FEATURE_KINDS[feature.kind].label,
    feature.visibility === 'hidden' ? HIDDEN_LABEL : dates,
  );
}

export function countOrganiserEvents(
  {organisers, events}: EditorVenue,
  today: string,
): (EditorOrganiser & {eventCount: number})[] {
  const currentEvents = filterUnexpired(events, today);
  return organisers.map(organiser => ({
    ...organiser,
    eventCount: currentEvents.filter(event => event.organiserId === organiser.id).length,
  }));
}

/** Current events by start date, then ended ones, most recent first. */
export function sortEditorEvents(events: readonly EditorEvent[], today: string): EditorEvent[] {
  const sortedEvents = [...events].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  const endedEvents = sortedEvents.filter(({endDate}) => endDate < today);
  return [...filterUnexpired(sortedEvents, today), ...endedEvents.reverse()];
}
