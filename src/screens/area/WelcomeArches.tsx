import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {CoverArt} from '../../components/CoverArt';
import {RADII, SPACING} from '../../theme/tokens';

const ARCHES = [
  {subject: 'art', scale: 0.72},
  {subject: 'general', scale: 1},
  {subject: 'science', scale: 0.72},
] as const;

export function WelcomeArches(): ReactElement {
  const {height: windowHeight} = useWindowDimensions();
  return (
    <View style={styles.row}>
      {ARCHES.map(({subject, scale}) => {
        const height = Math.min(windowHeight * 0.2, 170) * scale;
        const width = height * 0.8;
        return (
          <View
            key={subject}
            style={[
              styles.arch,
              {width, borderTopLeftRadius: width / 2, borderTopRightRadius: width / 2},
            ]}>
            <View style={{marginTop: -height * 0.09}}>
              <CoverArt id={subject} subject={subject} height={height} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
  arch: {overflow: 'hidden', borderRadius: RADII.badge},
});
