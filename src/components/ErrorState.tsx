import {CommonActions, useNavigation} from '@react-navigation/native';
import {type ReactElement, useTransition} from 'react';

import {type ApiError, getErrorMessage} from '../api/apiError';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import type {IconName} from './Icon';

const HEADINGS_BY_CODE: Record<string, {icon: IconName; title: string}> = {
  unreachable: {icon: 'cloud-off-outline', title: 'No connection'},
  not_found: {icon: 'map-marker-question-outline', title: 'No longer listed'},
  forbidden: {icon: 'lock-outline', title: 'No access'},
  unauthenticated: {icon: 'account-outline', title: 'You’re signed out'},
  outside_uk: {icon: 'earth-off', title: 'Outside the UK'},
};
const DEFAULT_HEADING = {icon: 'alert-circle-outline', title: 'That didn’t load'} as const;

interface ErrorStateProps {
  error: ApiError;
  onRetry: () => Promise<unknown>;
}

export function ErrorState({error, onRetry}: ErrorStateProps): ReactElement {
  const navigation = useNavigation();
  const [isRetrying, startTransition] = useTransition();
  const {icon, title} = HEADINGS_BY_CODE[error.code] ?? DEFAULT_HEADING;
  const isPageUnavailable = error.code === 'not_found' || error.code === 'forbidden';

  function retryRequest(): void {
    startTransition(async () => {
      await onRetry();
    });
  }

  return (
    <EmptyState icon={icon} title={title} message={getErrorMessage(error)}>
      {error.isTransient && (
        <Button label="Try again" icon="refresh" isBusy={isRetrying} onPress={retryRequest} />
      )}
      {error.code === 'unauthenticated' && (
        <Button
          label="Sign in"
          onPress={() => navigation.dispatch(CommonActions.navigate('SignIn'))}
        />
      )}
      {isPageUnavailable && navigation.canGoBack() && (
        <Button label="Go back" onPress={navigation.goBack} />
      )}
    </EmptyState>
  );
}
