import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Notice} from './Notice';

export function OfflineBanner({style}: {style?: StyleProp<ViewStyle>}): ReactElement {
  return (
    <Notice
      isPinned
      icon="cloud-off-outline"
      message="Offline – showing saved data"
      style={style}
    />
  );
}
