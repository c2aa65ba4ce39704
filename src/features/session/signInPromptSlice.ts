import {createAction, createSlice, type PayloadAction, type UnknownAction} from '@reduxjs/toolkit';

import {waitForAction} from '../../store/listeners';
import type {AppThunk} from '../../store/types';

interface SignInPrompt {
  /** The screen's heading, such as "Sign in to save Aldwark House". */
  reason: string;
  /** Dispatched after sign-in. It must be serialisable, because it survives a restart. */
  pendingAction?: UnknownAction;
}

const initialState: {current: SignInPrompt | null} = {current: null};

/** The navigator opens Sign in when a prompt is set, and that screen clears it as it closes. */
export const signInPromptSlice = createSlice({
  name: 'signInPrompt',
  initialState,
  reducers: {
    openSignInPrompt(state, {payload: prompt}: PayloadAction<SignInPrompt>) {
      state.current ??= prompt;
    },
    closeSignInPrompt: (_state, _action: PayloadAction<{hasSignedIn: boolean}>) => initialState,
  },
  selectors: {selectSignInPrompt: state => state.current},
});

export const {closeSignInPrompt, openSignInPrompt} = signInPromptSlice.actions;
export const {selectSignInPrompt} = signInPromptSlice.selectors;

/** Puts a route back below Sign in, if a restart removed it from the stack. */
export const restoreRoute = createAction<{key: string; name: string; params?: object}>(
  'signInPrompt/restoreRoute',
);

/** Opens Sign in. Resolves when it closes, to whether a user signed in. */
export function requestSignIn(
  reason: string,
  pendingAction?: UnknownAction,
): AppThunk<Promise<boolean>> {
  return async dispatch => {
    dispatch(openSignInPrompt({reason, pendingAction}));
    const {payload} = await dispatch(waitForAction(closeSignInPrompt.match));
    return payload.hasSignedIn;
  };
}
