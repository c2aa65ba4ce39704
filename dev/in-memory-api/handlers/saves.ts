import type {SaveResponse} from '../../../src/api/generated';
import {generateFakeUuid} from '../../fakes/generateFakeUuid';
import type {Database} from '../database';
import {HttpError} from '../HttpError';
import {requireUser, type SaveRecord} from '../records/accounts';
import {listEventSummaries} from '../records/events';
import {buildVenueSummary, listVisibleVenues} from '../records/venues';
import type {Handlers} from '../types';
import {buildVenuePage} from './venuePages';

/** Omits the saves whose target is hidden or has ended. */
function buildSaveResponses(database: Database, saves: SaveRecord[]): SaveResponse[] {
  const venuesById = new Map(listVisibleVenues(database).map(venue => [venue.id, venue]));
  const eventsById = new Map(listEventSummaries(database).map(event => [event.id, event]));
  return saves.flatMap(save => {
    const venue = venuesById.get(save.targetId) ?? null;
    const event = eventsById.get(save.targetId) ?? null;
    return venue || event ? [{...save, venue: venue && buildVenueSummary(venue), event}] : [];
  });
}

export const saveHandlers = {
  listSaves: (_arg, context) => ({
    items: buildSaveResponses(context.database, requireUser(context).saves),
  }),
  listSavedVenuePages(_arg, context) {
    const savedIds = new Set(requireUser(context).saves.map(save => save.targetId));
    const venues = listVisibleVenues(context.database).filter(venue => savedIds.has(venue.id));
    return {items: venues.map(venue => buildVenuePage(context.database, venue))};
  },
  createSave({saveTarget}, context) {
    const {saves} = requireUser(context);
    const existingSave = saves.find(({targetId}) => targetId === saveTarget.targetId);
    const save = existingSave ?? {
      ...saveTarget,
      id: generateFakeUuid(),
      createdAt: new Date().toISOString(),
    };
    const [response] = buildSaveResponses(context.database, [save]);
    if (response === undefined) {
      throw new HttpError(404, 'not_found');
    }
    if (existingSave === undefined) {
      saves.unshift(save);
    }
    return response;
  },
  deleteSave({targetId}, context) {
    const user = requireUser(context);
    user.saves = user.saves.filter(save => save.targetId !== targetId);
  },
  listAreas: (_arg, context) => ({items: requireUser(context).areas}),
  createArea({areaCreate}, context) {
    const {areas} = requireUser(context);
    const existingArea = areas.find(({id}) => id === areaCreate.id);
    if (existingArea !== undefined) {
      return Object.assign(existingArea, areaCreate);
    }
    const area = {...areaCreate, createdAt: new Date().toISOString()};
    areas.unshift(area);
    return area;
  },
  deleteArea({areaId}, context) {
    const user = requireUser(context);
    user.areas = user.areas.filter(area => area.id !== areaId);
  },
} satisfies Partial<Handlers>;
