import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {type CoverSource, Thumbnail} from '../../components/CoverImage';
import {Touchable} from '../../components/Touchable';
import {RADII, SIZES, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';

const UNREAD_DOT_SIZE = 9;

interface FeedCardProps {
  cover: CoverSource;
  /** Why the item is in the feed. */
  reason: string;
  /** The text of `children`, for a screen reader. */
  spokenParts: (string | false | null)[];
  isUnread: boolean;
  /** Omitted in a preview. */
  onPress?: () => void;
  /** A control of its own, in the bottom corner. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function FeedCard({
  cover,
  reason,
  spokenParts,
  isUnread,
  onPress,
  accessory,
  children,
}: FeedCardProps): ReactElement {
  const styles = useStyles();
  const label = [isUnread && 'Unread', reason, ...spokenParts].filter(Boolean).join(', ');
  const content = (
    <>
      <Thumbnail {...cover} size={SIZES.compactThumbnail} />
      <View style={styles.text}>
        <AppText variant="secondary" color="neutral" numberOfLines={2} style={styles.reason}>
          {reason}
        </AppText>
        {children}
      </View>
      {isUnread && <View style={styles.unreadDot} />}
    </>
  );
  return (
    <Card>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {flexDirection: 'row', alignItems: 'flex-start', gap: 14, padding: SPACING.md},
  text: {flex: 1, gap: SPACING.xxs, marginTop: -SPACING.xxs},
  reason: {marginRight: SPACING.lg},
  unreadDot: {
    position: 'absolute',
    top: SPACING.lg,
    right: SPACING.lg,
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
  accessory: {position: 'absolute', right: 0, bottom: 0},
}));
