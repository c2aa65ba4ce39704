import type {Handlers} from '../types';
import {accountHandlers} from './accounts';
import {claimHandlers} from './claims';
import {correctionHandlers} from './corrections';
import {editorHandlers} from './editor';
import {editorEventHandlers} from './editorEvents';
import {editorItemHandlers} from './editorItems';
import {eventHandlers} from './events';
import {feedHandlers} from './feed';
import {moderationHandlers} from './moderation';
import {placeHandlers} from './places';
import {saveHandlers} from './saves';
import {venuePageHandlers} from './venuePages';
import {venueSearchHandlers} from './venueSearch';

export const handlers: Handlers = {
  getHealth: () => ({status: 'ok'}),
  ...accountHandlers,
  ...claimHandlers,
  ...correctionHandlers,
  ...editorEventHandlers,
  ...editorHandlers,
  ...editorItemHandlers,
  ...eventHandlers,
  ...feedHandlers,
  ...moderationHandlers,
  ...placeHandlers,
  ...saveHandlers,
  ...venuePageHandlers,
  ...venueSearchHandlers,
};
