import type {PlaceResponse} from '../../api/generated';

/** One-press choices in the Area picker before anything is typed. */
export const MAJOR_CITIES: readonly PlaceResponse[] = [
  {kind: 'place', label: 'London', region: 'England', lat: 51.508, lng: -0.128},
  {kind: 'place', label: 'Edinburgh', region: 'Scotland', lat: 55.952, lng: -3.196},
  {kind: 'place', label: 'Cardiff', region: 'Wales', lat: 51.481, lng: -3.179},
  {kind: 'place', label: 'Belfast', region: 'Northern Ireland', lat: 54.597, lng: -5.93},
  {kind: 'place', label: 'Manchester', region: 'England', lat: 53.481, lng: -2.243},
  {kind: 'place', label: 'Glasgow', region: 'Scotland', lat: 55.861, lng: -4.25},
];
