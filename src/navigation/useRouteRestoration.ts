import {CommonActions, type NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';

import {restoreRoute} from '../features/session/signInPromptSlice';
import {useAppDispatch} from '../store/hooks';
import {subscribeToActions} from '../store/listeners';
import type {StackRoutes} from './routes';

/** Handles `restoreRoute`: the system can terminate the app while the user is in the mail app. */
export function useRouteRestoration(navigation: NavigationContainerRef<StackRoutes>): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    function handleAction(action: unknown): void {
      if (!restoreRoute.match(action)) {
        return;
      }
      const state = navigation.getRootState();
      const topRoute = state?.routes.at(-1);
      if (
        state &&
        topRoute?.name === 'SignIn' &&
        state.routes.every(({key}) => key !== action.payload.key)
      ) {
        const routes = [...state.routes.slice(0, -1), action.payload, topRoute];
        navigation.dispatch(CommonActions.reset({...state, routes, index: routes.length - 1}));
      }
    }
    return dispatch(subscribeToActions(handleAction));
  }, [dispatch, navigation]);
}
