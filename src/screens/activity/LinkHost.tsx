import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {getLinkHost} from '../../features/feed/feedLabels';
import {SPACING} from '../../theme/tokens';

/** A long host wraps, because truncation could disguise it as another site. */
export function LinkHost({link}: {link: string}): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="secondaryStrong" color="accent" style={styles.host}>
        {getLinkHost(link)}
      </AppText>
      <Icon name="arrow-top-right" size={14} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs},
  host: {flexShrink: 1},
});
