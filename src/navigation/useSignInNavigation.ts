import {CommonActions, type NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';

import {selectSignInPrompt} from '../features/session/signInPromptSlice';
import {useAppSelector} from '../store/hooks';
import type {StackRoutes} from './routes';

/**
 * A link can open a screen above Sign in, where a new prompt would wait unseen. The native stack
 * cannot reorder its screens, so Sign in closes, and the next prompt opens it again.
 */
function removeCoveredSignIn(navigation: NavigationContainerRef<StackRoutes>): void {
  const state = navigation.getRootState();
  if (state?.routes.slice(0, -1).some(({name}) => name === 'SignIn')) {
    const routes = state.routes.filter(({name}) => name !== 'SignIn');
    navigation.dispatch(CommonActions.reset({...state, routes, index: routes.length - 1}));
  }
}

/** Opens Sign in for each prompt, which can come from outside React, such as from a 401. */
export function useSignInNavigation(
  navigation: NavigationContainerRef<StackRoutes>,
  isReady: boolean,
): void {
  const prompt = useAppSelector(selectSignInPrompt);

  useEffect(() => {
    if (isReady && prompt !== null && navigation.getCurrentRoute()?.name !== 'SignIn') {
      navigation.navigate('SignIn');
    }
  }, [isReady, navigation, prompt]);
  useEffect(
    () => navigation.addListener('state', () => removeCoveredSignIn(navigation)),
    [navigation],
  );
}
