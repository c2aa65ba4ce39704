import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {VenueSummary} from '../../api/generated';

const initialState: {summary?: VenueSummary} = {};

/** The venue that was last opened from a list, for its page to show on a poor connection. */
export const openedVenueSlice = createSlice({
  name: 'openedVenue',
  initialState,
  reducers: {
    setOpenedVenue: (_state, {payload: summary}: PayloadAction<VenueSummary>) => ({summary}),
  },
  selectors: {
    selectOpenedVenue: ({summary}, venueId: string) =>
      summary?.id === venueId ? summary : undefined,
  },
});

export const {setOpenedVenue} = openedVenueSlice.actions;
export const {selectOpenedVenue} = openedVenueSlice.selectors;
