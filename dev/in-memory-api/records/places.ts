import type {PlaceResponse} from '../../../src/api/generated';
import {getDistanceMiles} from '../../../src/features/area/distance';
import type {Coordinates} from '../../../src/services/location';
import demoPlaces from '../../demo/places.json';
import {HttpError} from '../HttpError';

// Stands in for the boundary.
const MAX_MILES_FROM_DEMO_PLACE = 60;

const NATION_NAMES: Record<string, string> = {
  england: 'England',
  scotland: 'Scotland',
  wales: 'Wales',
  northernIreland: 'Northern Ireland',
};

export function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[\s.'’-]/g, '');
}

export function includesText(text: string, searchText: string): boolean {
  return normalizeText(text).includes(normalizeText(searchText));
}

export function buildPlace({
  name,
  county,
  nation,
  lat,
  lng,
}: (typeof demoPlaces)[number]): PlaceResponse {
  const region = [county, NATION_NAMES[nation]].filter(Boolean).join(', ');
  return {kind: 'place', label: name, region, lat, lng};
}

export function findNearestPlace(point: Coordinates): PlaceResponse {
  return buildPlace(
    demoPlaces.reduce((nearest, place) =>
      getDistanceMiles(point, place) < getDistanceMiles(point, nearest) ? place : nearest,
    ),
  );
}

export function requireUkPoint(point: Coordinates): void {
  if (getDistanceMiles(point, findNearestPlace(point)) > MAX_MILES_FROM_DEMO_PLACE) {
    throw new HttpError(422, 'outside_uk', {lat: 'Only UK places are covered.'});
  }
}
