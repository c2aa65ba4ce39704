import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';

import {selectSignInPrompt} from '../features/session/signInPromptSlice';
import {useAppSelector} from '../store/hooks';
import type {StackRoutes} from './routes';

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
}
