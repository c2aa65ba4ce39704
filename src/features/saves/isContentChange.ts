import {isAnyOf} from '@reduxjs/toolkit';

import {editorApi} from '../editor/editorApi';

const {endpoints} = editorApi;

/**
 * Matches each mutation that can change a row of Saved. Saves are outside the query cache, so a
 * mutation's tags do not invalidate them.
 */
export const isContentChange = isAnyOf(
  endpoints.applyCorrection.matchFulfilled,
  endpoints.approveClaim.matchFulfilled,
  endpoints.cancelEvent.matchFulfilled,
  endpoints.deleteEventImage.matchFulfilled,
  endpoints.deleteVenuePhoto.matchFulfilled,
  endpoints.hideContent.matchFulfilled,
  endpoints.removeVenueOwner.matchFulfilled,
  endpoints.reorderVenuePhotos.matchFulfilled,
  endpoints.restoreContent.matchFulfilled,
  endpoints.sendEventImage.matchFulfilled,
  endpoints.sendVenuePhoto.matchFulfilled,
  endpoints.updateEvent.matchFulfilled,
  endpoints.updateVenue.matchFulfilled,
  endpoints.updateVenueHours.matchFulfilled,
);
