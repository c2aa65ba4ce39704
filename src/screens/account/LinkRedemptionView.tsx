import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {getErrorMessage} from '../../api/apiError';
import {Button} from '../../components/Button';
import {useLinkRedemption} from '../../features/session/useLinkRedemption';
import {useTheme} from '../../theme/useTheme';
import {SignInHeading} from './SignInHeading';

const TITLES_BY_ERROR_CODE: Record<string, string> = {
  link_expired: 'That link has expired',
  link_used: 'That link has been used',
  link_invalid: 'That link doesn’t work',
};

interface LinkRedemptionViewProps {
  token: string;
  onSignedIn: () => void;
  onDiscardLink: () => void;
}

export function LinkRedemptionView({
  token,
  onSignedIn,
  onDiscardLink,
}: LinkRedemptionViewProps): ReactElement {
  const {colors} = useTheme();
  const {state, confirmAccount, retryRedemption} = useLinkRedemption(token, onSignedIn);

  switch (state.status) {
    case 'pending':
      return (
        <>
          <SignInHeading
            icon="email-check-outline"
            title="Signing you in"
            message="This takes a moment."
          />
          <ActivityIndicator aria-label="Loading" color={colors.accent} />
        </>
      );
    case 'unconfirmed':
      return (
        <>
          <SignInHeading
            icon="account-question-outline"
            title="Is this you?"
            message={`This link signs in as ${state.email}. It wasn’t requested on this phone, so continue only if that address is yours.`}
          />
          <Button label="Yes, sign me in" onPress={confirmAccount} />
          <Button label="That’s not me" variant="plain" onPress={onDiscardLink} />
        </>
      );
    case 'failed':
      return (
        <>
          <SignInHeading
            icon={state.error.isTransient ? 'cloud-off-outline' : 'link-variant-off'}
            title={TITLES_BY_ERROR_CODE[state.error.code] ?? 'We couldn’t sign you in'}
            message={getErrorMessage(state.error)}
          />
          {state.error.isTransient ? (
            <Button label="Try again" icon="refresh" onPress={retryRedemption} />
          ) : (
            <Button label="Get a new link" onPress={onDiscardLink} />
          )}
        </>
      );
  }
}
