import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../theme/tokens';
import {useIsCompactLayout} from '../theme/useIsCompactLayout';
import {Card} from './Card';
import {type CoverSource, Thumbnail} from './CoverImage';
import {type AccessibilityActionProps, Touchable} from './Touchable';

export interface ThumbnailRowProps extends AccessibilityActionProps {
  cover: CoverSource;
  accessibilityLabel: string;
  onPress: () => void;
  /** A control of its own, such as the heart. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** The card of a venue, an event or a feed item in a list. */
export function ThumbnailRow({
  cover,
  accessibilityLabel,
  trailing,
  children,
  ...touchableProps
}: ThumbnailRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <Card style={styles.card}>
      <Touchable aria-label={accessibilityLabel} style={styles.content} {...touchableProps}>
        <Thumbnail {...cover} size={isCompact ? SIZES.compactThumbnail : SIZES.thumbnail} />
        <View style={styles.text}>{children}</View>
      </Touchable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Card>
  );
}

export function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  content: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, padding: SPACING.md},
  text: {flex: 1, gap: 1},
  trailing: {marginLeft: -SPACING.md, marginRight: 6},
  separator: {height: 10},
});
