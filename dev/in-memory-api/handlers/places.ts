import type {PlaceResponse} from '../../../src/api/generated';
import foreignCities from '../../demo/foreign-cities.json';
import demoPlaces from '../../demo/places.json';
import demoPostcodes from '../../demo/postcodes.json';
import {buildPlace, findNearestPlace, normalizeText, requireUkPoint} from '../records/places';
import type {Handlers} from '../types';

function buildPostcodePlace({postcode, ...point}: (typeof demoPostcodes)[number]): PlaceResponse {
  return {kind: 'postcode', label: postcode, region: findNearestPlace(point).label, ...point};
}

export const placeHandlers = {
  searchPlaces({q}) {
    const isMatch = (name: string): boolean => normalizeText(name).startsWith(normalizeText(q));
    const places = demoPlaces
      .filter(place => [place.name, ...place.alternateNames].some(isMatch))
      .sort((first, second) => second.population - first.population)
      .map(buildPlace);
    const postcodes = demoPostcodes
      .filter(({postcode}) => isMatch(postcode))
      .map(buildPostcodePlace);
    return {
      items: [...places, ...postcodes].slice(0, 10),
      outsideUk: foreignCities.some(city => normalizeText(city.name) === normalizeText(q)),
    };
  },

  getNearestPlace(point) {
    requireUkPoint(point);
    return findNearestPlace(point);
  },
} satisfies Partial<Handlers>;
