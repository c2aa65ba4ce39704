import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {KeyboardAvoidingScreen} from '../../components/KeyboardAvoidingScreen';
import {ScrollBody} from '../../components/ScrollBody';
import {discardPendingAction} from '../../features/session/sessionSlice';
import type {SentLink} from '../../features/session/signIn';
import {closeSignInPrompt} from '../../features/session/signInPromptSlice';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {SPACING} from '../../theme/tokens';
import {LinkRedemptionView} from './LinkRedemptionView';
import {LinkSentView} from './LinkSentView';
import {SignInForm} from './SignInForm';

export function SignInScreen({navigation, route}: ScreenProps<'SignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const [sentLink, setSentLink] = useState<SentLink | null>(null);
  const token = route.params?.token;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        // When another screen has replaced this one, a requested link still completes the action.
        if (navigation.isFocused()) {
          dispatch(discardPendingAction());
        }
        dispatch(closeSignInPrompt({hasSignedIn: false}));
      }),
    [dispatch, navigation],
  );

  function finishSignIn(): void {
    dispatch(closeSignInPrompt({hasSignedIn: true}));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function showForm(): void {
    setSentLink(null);
    navigation.setParams({token: undefined});
  }

  function renderStep(): ReactElement {
    if (token) {
      return (
        <LinkRedemptionView
          key={token}
          token={token}
          onSignedIn={finishSignIn}
          onDiscardLink={showForm}
        />
      );
    }
    if (sentLink) {
      return <LinkSentView link={sentLink} onChangeEmail={showForm} />;
    }
    return <SignInForm onLinkSent={setSentLink} onSignedIn={finishSignIn} />;
  }

  return (
    <KeyboardAvoidingScreen>
      <IconButton
        icon="close"
        accessibilityLabel="Close"
        onPress={navigation.goBack}
        style={styles.close}
      />
      <ScrollBody gap={SPACING.lg}>{renderStep()}</ScrollBody>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  close: {marginLeft: SPACING.gutter, marginVertical: SPACING.sm},
});
