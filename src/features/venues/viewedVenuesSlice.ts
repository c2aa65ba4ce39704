import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {milliseconds} from 'date-fns';
import {z} from 'zod';

import type {PersistedSlice} from '../../store/persistence';

const RECENT_VIEW_MS = milliseconds({days: 30});
const MAX_VIEW_COUNT = 1000;

const viewSchema = z.object({venueId: z.string(), viewedAt: z.number()});

export type VenueView = z.infer<typeof viewSchema>;

export function filterRecentViews(views: readonly VenueView[], timestamp: number): VenueView[] {
  return views.filter(view => timestamp - view.viewedAt < RECENT_VIEW_MS);
}

const initialState: VenueView[] = [];

export const viewedVenuesSlice = createSlice({
  name: 'viewedVenues',
  initialState,
  reducers: {
    recordVenueView(views, {payload: view}: PayloadAction<VenueView>) {
      const otherViews = views.filter(({venueId}) => venueId !== view.venueId);
      return [view, ...filterRecentViews(otherViews, view.viewedAt)].slice(0, MAX_VIEW_COUNT);
    },
  },
  selectors: {selectVenueViews: views => views},
});

export const {recordVenueView} = viewedVenuesSlice.actions;
export const {selectVenueViews} = viewedVenuesSlice.selectors;

export const persistedViewedVenues: PersistedSlice<VenueView[]> = {
  name: viewedVenuesSlice.name,
  schema: z.array(viewSchema),
  migrations: [],
};
