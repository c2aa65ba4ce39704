import {useEffect, useEffectEvent, useState} from 'react';

import {type ApiError, normalizeError} from '../../api/apiError';
import {useAppDispatch} from '../../store/hooks';
import {inspectLink, signInWithLink} from './signIn';

type RedemptionState =
  | {status: 'pending'}
  | {status: 'unconfirmed'; email: string}
  | {status: 'failed'; error: ApiError};

interface LinkRedemption {
  state: RedemptionState;
  confirmAccount: () => void;
  retryRedemption: () => void;
}

/**
 * Signs in with a link. One that this device did not request can be another person's, so it waits
 * for confirmation.
 */
export function useLinkRedemption(token: string, onSignedIn: () => void): LinkRedemption {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<RedemptionState>({status: 'pending'});

  function showError(error: unknown): void {
    setState({status: 'failed', error: normalizeError(error)});
  }

  function redeemLink(): void {
    dispatch(signInWithLink(token)).then(onSignedIn, showError);
  }

  function checkLink(): void {
    dispatch(inspectLink(token)).then(
      ({email, wasRequested}) =>
        wasRequested ? redeemLink() : setState({status: 'unconfirmed', email}),
      showError,
    );
  }

  const checkNewLink = useEffectEvent(checkLink);
  useEffect(() => checkNewLink(), [token]);

  return {
    state,
    confirmAccount() {
      setState({status: 'pending'});
      redeemLink();
    },
    retryRedemption() {
      setState({status: 'pending'});
      checkLink();
    },
  };
}
