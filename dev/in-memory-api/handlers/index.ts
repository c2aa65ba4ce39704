import type {Handlers} from '../types';
import {accountHandlers} from './accounts';
import {eventHandlers} from './events';
import {placeHandlers} from './places';
import {saveHandlers} from './saves';
import {venuePageHandlers} from './venuePages';
import {venueSearchHandlers} from './venueSearch';

export const handlers: Partial<Handlers> = {
  getHealth: () => ({status: 'ok'}),
  ...accountHandlers,
  ...eventHandlers,
  ...placeHandlers,
  ...saveHandlers,
  ...venuePageHandlers,
  ...venueSearchHandlers,
};
