import type {ImageUriResolver} from '../database';

export interface EventTables {
  events: unknown[];
}

export function createEventTables(_getImageUri: ImageUriResolver): EventTables {
  return {events: []};
}
