import demoVenues from '../demo/venues.json';

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

export function getDemoVenueId(name: string): string {
  const venue = demoVenues.find(candidate => candidate.name === name);
  if (venue === undefined) {
    throw new Error(`no demo venue is named ${name}`);
  }
  return venue.id;
}
