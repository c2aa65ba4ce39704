import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Subject} from '../api/generated';
import {varyPalette} from '../theme/coverPalettes';
import {RADII, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {CoverArt} from './CoverArt';
import {SUBJECT_ART} from './subjectArt';
import {Touchable} from './Touchable';

interface SubjectTileProps {
  subject: Subject;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A subject's cover art, whose wall extends behind the caption. */
export function SubjectTile({subject, title, subtitle, onPress}: SubjectTileProps): ReactElement {
  const {wall} = varyPalette(SUBJECT_ART[subject], subject);
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[styles.tile, {backgroundColor: wall}]}>
      <CoverArt subject={subject} id={subject} height={58} />
      <View style={styles.caption}>
        <AppText variant="label" color="onFill">
          {title}
        </AppText>
        <AppText variant="secondary" color="onFill">
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 10,
    paddingLeft: 10,
    paddingRight: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADII.button,
  },
  caption: {alignSelf: 'center', paddingVertical: SPACING.sm},
});
