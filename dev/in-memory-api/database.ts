import {seedDemoFeed} from './fanOut';
import {type AccountTables, createAccountTables} from './records/accounts';
import {createEventTables, type EventTables} from './records/events';
import {createFeedTables, type FeedTables} from './records/feed';
import {createModerationTables, type ModerationTables} from './records/moderation';
import {createVenueRecords, type VenueRecord} from './records/venues';

/** The mutable state of one in-memory API, which starts as the demo data. */
export interface Database extends AccountTables, EventTables, FeedTables, ModerationTables {
  venues: VenueRecord[];
}

export type ImageUriResolver = (fileName: string) => string;

export function createDatabase(getImageUri: ImageUriResolver): Database {
  const database: Database = {
    venues: createVenueRecords(getImageUri),
    ...createAccountTables(),
    ...createEventTables(getImageUri),
    ...createFeedTables(),
    ...createModerationTables(),
  };
  seedDemoFeed(database);
  return database;
}
