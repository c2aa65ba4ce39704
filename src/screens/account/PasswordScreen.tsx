import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {AppText} from '../../components/AppText';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useFormSubmission} from '../../components/form/useFormSubmission';
import {MIN_PASSWORD_LENGTH, newPasswordSchema} from '../../features/session/schemas';
import {sessionApi} from '../../features/session/sessionApi';
import {selectCurrentUser} from '../../features/session/sessionSlice';
import {showToast} from '../../features/toasts/toastSlice';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {usePasswordInputProps} from './usePasswordInputProps';

export function PasswordScreen({navigation}: ScreenProps<'Password'>): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectCurrentUser);
  const [setPassword] = sessionApi.useSetPasswordMutation();
  const passwordInputProps = usePasswordInputProps();
  const form = useForm({resolver: zodResolver(newPasswordSchema), defaultValues: {password: ''}});
  const submission = useFormSubmission(form, {
    sendRequest: passwordUpdate => setPassword({passwordUpdate}).unwrap(),
    onSuccess() {
      dispatch(showToast({message: 'Password saved'}));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title={user?.hasPassword ? 'Change password' : 'Set a password'}
      submitLabel="Save password"
      submission={submission}>
      <AppText color="neutral">
        Saving a password signs you out on your other devices. You can still sign in with an e-mail
        link.
      </AppText>
      <TextField
        autoFocus
        control={form.control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        onSubmitEditing={submission.submitForm}
        {...passwordInputProps}
      />
    </FormScreen>
  );
}
