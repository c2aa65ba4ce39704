import {useRoute} from '@react-navigation/native';

import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectCurrentUserId} from './sessionSlice';
import {requestSignIn, restoreRoute} from './signInPromptSlice';

/**
 * Returns a function that calls `action` now if a user is signed in, and otherwise after Sign in,
 * whose heading is `reason`. Closing Sign in abandons `action`.
 */
export function useSignInGate(): (reason: string, action: () => void) => Promise<void> {
  const dispatch = useAppDispatch();
  const {key, name, params} = useRoute();
  const isSignedIn = useAppSelector(selectCurrentUserId) !== null;
  return async function runSignedIn(reason, action) {
    if (isSignedIn || (await dispatch(requestSignIn(reason, restoreRoute({key, name, params}))))) {
      action();
    }
  };
}
