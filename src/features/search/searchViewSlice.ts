import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {updateCriteria} from './criteriaSlice';

type ViewMode = 'list' | 'map';

const initialState: {viewMode: ViewMode; isTyping: boolean} = {viewMode: 'list', isTyping: false};

/** The Search tab's view state, which a restart resets. */
export const searchViewSlice = createSlice({
  name: 'searchView',
  initialState,
  reducers: {
    setViewMode: (_state, {payload: viewMode}: PayloadAction<ViewMode>) => ({
      viewMode,
      isTyping: false,
    }),
    finishTyping(state) {
      state.isTyping = false;
    },
  },
  extraReducers(builder) {
    builder.addCase(updateCriteria, (state, {payload: {text}}) => {
      if (text !== undefined) {
        state.isTyping = text.trim() !== '';
      }
    });
  },
  selectors: {
    // The list holds the suggestions, so it replaces the map during typing.
    selectViewMode: (state): ViewMode => (state.isTyping ? 'list' : state.viewMode),
  },
});

export const {finishTyping, setViewMode} = searchViewSlice.actions;
export const {selectViewMode} = searchViewSlice.selectors;
