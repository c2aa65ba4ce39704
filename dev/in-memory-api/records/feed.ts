export interface FeedTables {
  messages: unknown[];
}

export function createFeedTables(): FeedTables {
  return {messages: []};
}
