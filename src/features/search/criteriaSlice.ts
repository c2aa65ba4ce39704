import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PersistedSlice} from '../../store/persistence';
import {criteriaSchema, DEFAULT_FILTERS, type SearchCriteria} from './criteria';

const initialState: SearchCriteria = {text: '', sort: 'distance', ...DEFAULT_FILTERS};

export const criteriaSlice = createSlice({
  name: 'searchCriteria',
  initialState,
  reducers: {
    updateCriteria(criteria, {payload: changes}: PayloadAction<Partial<SearchCriteria>>) {
      Object.assign(criteria, changes);
    },
  },
  selectors: {selectCriteria: criteria => criteria},
});

export const {updateCriteria} = criteriaSlice.actions;
export const {selectCriteria} = criteriaSlice.selectors;

export const persistedCriteria: PersistedSlice<SearchCriteria> = {
  name: criteriaSlice.name,
  schema: criteriaSchema,
  migrations: [],
};
