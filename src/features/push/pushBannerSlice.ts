import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PushPayload} from '../../api/generated';
import {isSessionEnd} from '../session/sessionSlice';

const initialState: {push: PushPayload | null} = {push: null};

export const pushBannerSlice = createSlice({
  name: 'pushBanner',
  initialState,
  reducers: {
    showPushBanner: (_state, {payload: push}: PayloadAction<PushPayload>) => ({push}),
    dismissPushBanner: () => initialState,
  },
  extraReducers: builder => builder.addMatcher(isSessionEnd, () => initialState),
  selectors: {selectBannerPush: state => state.push},
});

export const {dismissPushBanner, showPushBanner} = pushBannerSlice.actions;
export const {selectBannerPush} = pushBannerSlice.selectors;
