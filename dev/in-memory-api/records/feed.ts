import {addHours} from 'date-fns';

import type {FeedItemResponse, MessageResponse} from '../../../src/api/generated';
import demoMessages from '../../demo/messages.json';

export interface MessageRecord extends Omit<MessageResponse, 'visibility'> {
  isHidden: boolean;
}

export interface FeedItemRecord extends Pick<
  FeedItemResponse,
  'id' | 'kind' | 'refId' | 'venueId' | 'read' | 'createdAt' | 'reason' | 'areaLabel'
> {
  userId: string;
}

export interface FeedTables {
  /** Newest first. */
  messages: MessageRecord[];
  feedItems: FeedItemRecord[];
  /** `<kind>:<refId>` of each post whose fan-out has run. */
  deliveredPostKeys: string[];
}

export function resolveHourOffset(hourOffset: number): string {
  return addHours(Date.now(), hourOffset).toISOString();
}

export function createFeedTables(): FeedTables {
  return {
    messages: demoMessages.map(({createdHourOffset, ...message}) => ({
      ...message,
      createdAt: resolveHourOffset(createdHourOffset),
      isHidden: false,
    })),
    feedItems: [],
    deliveredPostKeys: [],
  };
}
