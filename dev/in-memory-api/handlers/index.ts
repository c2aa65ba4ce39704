import type {Handlers} from '../types';
import {placeHandlers} from './places';
import {venuePageHandlers} from './venuePages';
import {venueSearchHandlers} from './venueSearch';

export const handlers: Partial<Handlers> = {
  getHealth: () => ({status: 'ok'}),
  ...placeHandlers,
  ...venuePageHandlers,
  ...venueSearchHandlers,
};
