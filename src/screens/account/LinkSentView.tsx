import {type ReactElement, useState} from 'react';

import {getErrorMessage} from '../../api/apiError';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {requestLink, type SentLink} from '../../features/session/signIn';
import {useAppDispatch} from '../../store/hooks';
import {SignInHeading} from './SignInHeading';

type ResendState = {status: 'idle' | 'pending' | 'sent'} | {status: 'failed'; error: unknown};

interface LinkSentViewProps {
  link: SentLink;
  onChangeEmail: () => void;
}

export function LinkSentView({link, onChangeEmail}: LinkSentViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const [resend, setResend] = useState<ResendState>({status: 'idle'});

  function resendLink(): void {
    setResend({status: 'pending'});
    dispatch(requestLink(link.email)).then(
      () => setResend({status: 'sent'}),
      error => setResend({status: 'failed', error}),
    );
  }

  return (
    <>
      <SignInHeading
        icon="email-fast-outline"
        title="Check your e-mail"
        message={`We’ve sent a link to ${link.email}. Open it on this phone within ${link.expiresInMinutes} minutes.`}
      />
      {resend.status === 'sent' && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message="Sent again. Check junk mail too."
        />
      )}
      {resend.status === 'failed' && (
        <Notice tone="danger" message={getErrorMessage(resend.error)} />
      )}
      <Button
        label="Send it again"
        variant="secondary"
        isBusy={resend.status === 'pending'}
        onPress={resendLink}
      />
      <Button label="Use a different address" variant="plain" onPress={onChangeEmail} />
    </>
  );
}
