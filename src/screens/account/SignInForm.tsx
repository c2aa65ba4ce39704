import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';

import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {useFormSubmission} from '../../components/form/useFormSubmission';
import {Notice} from '../../components/Notice';
import {linkFormSchema, passwordFormSchema} from '../../features/session/schemas';
import {selectKnownEmail} from '../../features/session/sessionSlice';
import {requestLink, type SentLink, signInWithPassword} from '../../features/session/signIn';
import {selectSignInPrompt} from '../../features/session/signInPromptSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {SignInHeading} from './SignInHeading';
import {usePasswordInputProps} from './usePasswordInputProps';

const LINK_TEXT = {
  message: 'We’ll e-mail you a link. New here? The same link creates your account.',
  submitLabel: 'E-mail me a link',
  switchLabel: 'Use a password instead',
};
const PASSWORD_TEXT = {
  message: 'Forgotten your password, or never set one? An e-mail link always works.',
  submitLabel: 'Sign in',
  switchLabel: 'Use an e-mail link instead',
};

interface SignInFormProps {
  onLinkSent: (link: SentLink) => void;
  onSignedIn: () => void;
}

export function SignInForm({onLinkSent, onSignedIn}: SignInFormProps): ReactElement {
  const dispatch = useAppDispatch();
  // The store clears the prompt before the screen's exit animation ends.
  const [prompt] = useState(useAppSelector(selectSignInPrompt));
  const [usesPassword, setUsesPassword] = useState(false);
  const passwordInputProps = usePasswordInputProps();
  const form = useForm({
    resolver: zodResolver(usesPassword ? passwordFormSchema : linkFormSchema),
    defaultValues: {email: useAppSelector(selectKnownEmail), password: ''},
  });
  const {submitForm, isSubmitting} = useFormSubmission(form, {
    sendRequest: async values =>
      usesPassword ? dispatch(signInWithPassword(values)) : dispatch(requestLink(values.email)),
    onSuccess: sentLink => (sentLink ? onLinkSent(sentLink) : onSignedIn()),
  });
  const {message, submitLabel, switchLabel} = usesPassword ? PASSWORD_TEXT : LINK_TEXT;
  const errorMessage = form.formState.errors.root?.message;

  function switchMethod(): void {
    form.clearErrors();
    setUsesPassword(!usesPassword);
  }

  return (
    <>
      <SignInHeading
        isAboveForm
        icon={prompt?.pendingAction ? 'heart-outline' : 'account-outline'}
        title={prompt?.reason ?? 'Sign in to Portico'}
        message={message}
      />
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        placeholder="you@example.com"
        enterKeyHint={usesPassword ? 'next' : 'send'}
        onSubmitEditing={usesPassword ? () => form.setFocus('password') : submitForm}
      />
      {usesPassword && (
        <TextField
          control={form.control}
          name="password"
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={submitForm}
          {...passwordInputProps}
        />
      )}
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
      <Button label={switchLabel} variant="plain" onPress={switchMethod} />
    </>
  );
}
