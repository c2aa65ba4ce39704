import {addHours} from 'date-fns';

import type {MessageResponse} from '../../../src/api/generated';
import demoMessages from '../../demo/messages.json';

export interface MessageRecord extends Omit<MessageResponse, 'visibility'> {
  isHidden: boolean;
}

export interface FeedTables {
  /** Newest first. */
  messages: MessageRecord[];
}

function resolveHourOffset(hourOffset: number): string {
  return addHours(Date.now(), hourOffset).toISOString();
}

export function createFeedTables(): FeedTables {
  return {
    messages: demoMessages.map(({createdHourOffset, ...message}) => ({
      ...message,
      createdAt: resolveHourOffset(createdHourOffset),
      isHidden: false,
    })),
  };
}
