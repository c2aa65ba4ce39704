import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {getLinkHost} from '../../features/feed/feedLabels';

/** A long host wraps, because truncation could disguise it as another site. */
export function LinkHost({link}: {link: string}): ReactElement {
  return (
    <AppText variant="secondaryStrong" color="accent" style={styles.host}>
      {getLinkHost(link)}&nbsp;
      <Icon name="arrow-top-right" size={13} color="accent" />
    </AppText>
  );
}

const styles = StyleSheet.create({
  host: {maxWidth: '100%'},
});
