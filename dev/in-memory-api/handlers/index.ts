import type {Handlers} from '../types';
import {accountHandlers} from './accounts';
import {editorHandlers} from './editor';
import {eventHandlers} from './events';
import {feedHandlers} from './feed';
import {moderationHandlers} from './moderation';
import {placeHandlers} from './places';
import {saveHandlers} from './saves';
import {venuePageHandlers} from './venuePages';
import {venueSearchHandlers} from './venueSearch';

export const handlers: Partial<Handlers> = {
  getHealth: () => ({status: 'ok'}),
  ...accountHandlers,
  ...editorHandlers,
  ...eventHandlers,
  ...feedHandlers,
  ...moderationHandlers,
  ...placeHandlers,
  ...saveHandlers,
  ...venuePageHandlers,
  ...venueSearchHandlers,
};
