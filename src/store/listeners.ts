import {addListener, type UnknownAction} from '@reduxjs/toolkit';

import type {AppThunk} from './types';

/** Calls `listener` after the reducers of every action. Returns the unsubscribe function. */
export function subscribeToActions(
  listener: (action: UnknownAction) => void,
): AppThunk<() => void> {
  return dispatch => dispatch(addListener({predicate: () => true, effect: listener}));
}

/** Resolves to the next action that satisfies `isMatch`. */
export function waitForAction<Match>(
  isMatch: (action: unknown) => action is Match,
): AppThunk<Promise<Match>> {
  return dispatch =>
    new Promise(resolve => {
      const unsubscribe = dispatch(
        subscribeToActions(action => {
          if (isMatch(action)) {
            unsubscribe();
            resolve(action);
          }
        }),
      );
    });
}
