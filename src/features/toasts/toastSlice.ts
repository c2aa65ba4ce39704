import {createSlice, type PayloadAction, type UnknownAction} from '@reduxjs/toolkit';

import {isSessionEnd} from '../session/sessionSlice';

interface Toast {
  message: string;
  /** Dispatched when the user presses Undo. */
  undoAction?: UnknownAction;
}

const initialState: {current: Toast | null} = {current: null};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast(state, {payload: toast}: PayloadAction<Toast>) {
      state.current = toast;
    },
    dismissToast: () => initialState,
  },
  // Undo must not apply one user's change to the next user's account.
  extraReducers: builder => builder.addMatcher(isSessionEnd, () => initialState),
  selectors: {selectToast: state => state.current},
});

export const {showToast, dismissToast} = toastSlice.actions;
export const {selectToast} = toastSlice.selectors;
