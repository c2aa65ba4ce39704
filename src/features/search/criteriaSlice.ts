import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {milliseconds} from 'date-fns';
import {z} from 'zod';

import type {PersistedSlice} from '../../store/persistence';
import {getUkDateTime} from '../time/ukTime';
import {criteriaSchema, DEFAULT_FILTERS, type SearchCriteria} from './criteria';

const CRITERIA_LIFETIME_MS = milliseconds({hours: 12});

const stateSchema = z.object({criteria: criteriaSchema, updatedAt: z.number().nullable()});

type CriteriaState = z.infer<typeof stateSchema>;
type CriteriaUpdate = PayloadAction<Partial<SearchCriteria>, string, {timestamp: number}>;

const initialState: CriteriaState = {
  criteria: {text: '', sort: 'distance', ...DEFAULT_FILTERS},
  updatedAt: null,
};

function hasExpired({criteria: {visitDate}, updatedAt}: CriteriaState, timestamp: number): boolean {
  return (
    updatedAt !== null &&
    timestamp - updatedAt >= CRITERIA_LIFETIME_MS &&
    (visitDate === null || visitDate < getUkDateTime(timestamp).date)
  );
}

export const criteriaSlice = createSlice({
  name: 'searchCriteria',
  initialState,
  reducers: {
    updateCriteria: {
      prepare: (payload: Partial<SearchCriteria>) => ({payload, meta: {timestamp: Date.now()}}),
      reducer(state, {payload: changes, meta}: CriteriaUpdate) {
        Object.assign(state.criteria, changes);
        state.updatedAt = meta.timestamp;
      },
    },
    /** A forgotten filter looks like an empty directory. A search for a date lasts until that date. */
    resetExpiredCriteria: (state, {payload: timestamp}: PayloadAction<number>) =>
      hasExpired(state, timestamp) ? initialState : state,
  },
  selectors: {selectCriteria: state => state.criteria},
});

export const {resetExpiredCriteria, updateCriteria} = criteriaSlice.actions;
export const {selectCriteria} = criteriaSlice.selectors;

export const persistedCriteria: PersistedSlice<CriteriaState> = {
  name: criteriaSlice.name,
  schema: stateSchema,
  migrations: [],
};
