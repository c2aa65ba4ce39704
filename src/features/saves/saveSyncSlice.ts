import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ApiError} from '../../api/apiError';
import {waitForAction} from '../../store/listeners';
import type {AppThunk} from '../../store/types';
import {isSessionEnd} from '../session/sessionSlice';

const initialState: {error?: ApiError} = {};

/** The outcome of the latest synchronisation. */
export const saveSyncSlice = createSlice({
  name: 'saveSync',
  initialState,
  reducers: {
    finishSaveSync: (_state, {payload: error}: PayloadAction<ApiError | undefined>) => ({error}),
  },
  extraReducers: builder => builder.addMatcher(isSessionEnd, () => initialState),
});

export const {finishSaveSync} = saveSyncSlice.actions;
export const requestSaveRefresh = createAction('saveSync/requestSaveRefresh');

/** Resolves when the refresh has succeeded or failed. */
export function refreshSaves(): AppThunk<Promise<unknown>> {
  return dispatch => {
    const completion = dispatch(waitForAction(finishSaveSync.match));
    dispatch(requestSaveRefresh());
    return completion;
  };
}
