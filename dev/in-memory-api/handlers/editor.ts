import {requireUser} from '../records/accounts';
import {buildEditorVenue, requireEditableVenue, updateRow} from '../records/editor';
import {authorizeModerator} from '../records/moderation';
import {requireUkPoint} from '../records/places';
import {
  applyRuleDefaults,
  buildVenueSummary,
  createVenueRecord,
  listVisibleVenues,
} from '../records/venues';
import type {Handlers} from '../types';

export const editorHandlers = {
  listOwnedVenues(_arg, context) {
    const {email} = requireUser(context);
    const venues = listVisibleVenues(context.database)
      .filter(venue => venue.ownerEmails.includes(email))
      .sort((first, second) => first.name.localeCompare(second.name));
    return {items: venues.map(venue => buildVenueSummary(venue))};
  },

  createVenue({venueCreate}, context) {
    const database = authorizeModerator(context);
    requireUkPoint(venueCreate);
    if (!database.venues.some(({id}) => id === venueCreate.id)) {
      database.venues.push(createVenueRecord(venueCreate));
    }
    const venue = requireEditableVenue(context, venueCreate.id);
    return buildEditorVenue(database, updateRow(venue, venueCreate));
  },

  getVenueEditor: ({venueId}, context) =>
    buildEditorVenue(context.database, requireEditableVenue(context, venueId)),

  updateVenue({venueId, venueUpdate}, context) {
    const venue = requireEditableVenue(context, venueId);
    requireUkPoint({lat: venueUpdate.lat ?? venue.lat, lng: venueUpdate.lng ?? venue.lng});
    updateRow(venue, venueUpdate);
    venue.updatedAt = new Date().toISOString();
    return buildEditorVenue(context.database, venue);
  },

  updateVenueHours({venueId, venueHoursUpdate: {expectedVersion, ...rules}}, context) {
    const venue = requireEditableVenue(context, venueId);
    updateRow(venue, {
      expectedVersion,
      openingRules: applyRuleDefaults(rules),
      hasImportedHours: false,
    });
    venue.updatedAt = new Date().toISOString();
    return buildEditorVenue(context.database, venue);
  },
} satisfies Partial<Handlers>;
