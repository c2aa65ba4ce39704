import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {PersistedSlice} from '../../store/persistence';

export const MIN_RADIUS_MILES = 1;
export const MAX_RADIUS_MILES = 50;
const DEFAULT_RADIUS_MILES = 5;

const areaSchema = z.object({
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusMiles: z.number().min(MIN_RADIUS_MILES).max(MAX_RADIUS_MILES),
});

const stateSchema = z.object({
  activeArea: areaSchema.nullable(),
  /** The area came from the device's location, and moves with it. */
  followsDevice: z.boolean(),
  /** The last area with another label. Its results are probably still in the cache. */
  previousArea: areaSchema.nullish(),
});

export type ActiveArea = z.infer<typeof areaSchema>;
type AreaState = z.infer<typeof stateSchema>;

/** Without `radiusMiles`, the current radius stays. */
export type AreaSelection = Omit<ActiveArea, 'radiusMiles'> & {radiusMiles?: number};

function replaceArea(
  {activeArea, previousArea}: AreaState,
  {label, lat, lng, radiusMiles}: AreaSelection,
): Omit<AreaState, 'followsDevice'> {
  return {
    activeArea: {
      label,
      lat,
      lng,
      radiusMiles: radiusMiles ?? activeArea?.radiusMiles ?? DEFAULT_RADIUS_MILES,
    },
    previousArea: activeArea?.label === label ? previousArea : activeArea,
  };
}

const initialState: AreaState = {activeArea: null, followsDevice: false};

export const areaSlice = createSlice({
  name: 'area',
  initialState,
  reducers: {
    setActiveArea: (state, {payload}: PayloadAction<AreaSelection>) => ({
      ...replaceArea(state, payload),
      followsDevice: false,
    }),
    setDeviceArea: (state, {payload}: PayloadAction<AreaSelection>) => ({
      ...replaceArea(state, payload),
      followsDevice: true,
    }),
    setRadiusMiles(state, {payload: radiusMiles}: PayloadAction<number>) {
      if (state.activeArea !== null) {
        state.activeArea.radiusMiles = radiusMiles;
      }
    },
  },
  selectors: {
    selectActiveArea: state => state.activeArea,
    selectPreviousArea: state => state.previousArea,
  },
});

export const {setActiveArea, setDeviceArea, setRadiusMiles} = areaSlice.actions;
export const {selectActiveArea, selectPreviousArea} = areaSlice.selectors;

export const persistedArea: PersistedSlice<AreaState> = {
  name: areaSlice.name,
  schema: stateSchema,
  migrations: [],
};

export function getRangeParameters({lat, lng, radiusMiles}: ActiveArea): {
  lat: number;
  lng: number;
  miles: number;
} {
  return {lat, lng, miles: radiusMiles};
}
