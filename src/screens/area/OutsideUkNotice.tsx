import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Notice} from '../../components/Notice';
import {SPACING} from '../../theme/tokens';

export function OutsideUkNotice(): ReactElement {
  return <Notice icon="earth-off" message="Only UK places are covered." style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: {marginTop: SPACING.sm},
});
