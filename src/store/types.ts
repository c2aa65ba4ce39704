import type {Action, ThunkDispatch, UnknownAction, UnsubscribeListener} from '@reduxjs/toolkit';

import type {Services} from '../services/services';
import type {rootReducer} from './rootReducer';

type ListenerDispatch = (action: Action<'listenerMiddleware/add'>) => UnsubscribeListener;
type AppThunkDispatch = <Result>(thunk: AppThunk<Result>) => Result;

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ListenerDispatch &
  AppThunkDispatch &
  ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  services: Services,
) => Result;
