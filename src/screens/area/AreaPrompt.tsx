import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ScrollBody} from '../../components/ScrollBody';
import {useAppNavigation} from '../../navigation/routes';
import {SPACING} from '../../theme/tokens';
import {useLocateAction} from './useLocateAction';
import {WelcomeArches} from './WelcomeArches';

/** The first run. The system's location prompt appears only after a press. */
export function AreaPrompt(): ReactElement {
  const navigation = useAppNavigation();
  const {isLocating, locateDevice} = useLocateAction();
  return (
    <ScrollBody>
      <View style={styles.introduction}>
        <WelcomeArches />
        <AppText variant="overline" color="accent" style={styles.overline}>
          Welcome to Portico
        </AppText>
        <AppText
          role="heading"
          variant="pageTitle"
          maxFontSizeMultiplier={1.4}
          style={styles.centred}>
          Find somewhere worth the trip
        </AppText>
        <AppText color="neutral" style={styles.centred}>
          See which museums and galleries are near you and open, anywhere in&nbsp;the&nbsp;UK.
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label="Use my location"
          icon="crosshairs-gps"
          isBusy={isLocating}
          onPress={locateDevice}
        />
        <Button
          label="Choose a town or postcode"
          variant="secondary"
          onPress={() => navigation.navigate('AreaPicker')}
        />
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  overline: {marginTop: SPACING.gutter},
  centred: {maxWidth: 300, textAlign: 'center'},
  actions: {gap: SPACING.md},
});
