import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PushPayload} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {Touchable} from '../../components/Touchable';
import {getLinkHost} from '../../features/feed/feedLabels';
import {markPushRead} from '../../features/feed/readActions';
import {dismissPushBanner, selectBannerPush} from '../../features/push/pushBannerSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {FLOATING_SHADOW, RADII, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';
import {LinkHost} from './LinkHost';
import {useOpenPost} from './useOpenPost';

const BANNER_DURATION_MS = 10_000;

function getSpokenLabel({title, body, link}: PushPayload): string {
  const label = `Notification: ${title}, ${body}`;
  return link === null ? label : `${label}, opens ${getLinkHost(link)}`;
}

/** Shows the latest push above every screen. */
export function PushBanner(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const dispatch = useAppDispatch();
  const openPost = useOpenPost();
  const push = useAppSelector(selectBannerPush);

  useEffect(() => {
    if (push !== null) {
      AccessibilityInfo.announceForAccessibility(getSpokenLabel(push));
      const timeout = setTimeout(() => dispatch(dismissPushBanner()), BANNER_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [dispatch, push]);

  if (push === null) {
    return null;
  }
  return (
    <Animated.View
      style={[styles.banner, {top: insets.top + SPACING.sm}, !isMotionReduced && animations.enter]}>
      <Touchable
        aria-label={getSpokenLabel(push)}
        onPress={() => {
          dispatch(dismissPushBanner());
          dispatch(markPushRead(push));
          openPost(push);
        }}
        style={styles.content}>
        <IconTile icon={push.eventId === null ? 'bullhorn-outline' : 'calendar-blank-outline'} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {push.title}
          </AppText>
          <AppText variant="secondary" color="neutral" numberOfLines={2}>
            {push.body}
          </AppText>
          {push.link !== null && <LinkHost link={push.link} />}
        </View>
      </Touchable>
      <IconButton
        icon="close"
        variant="plain"
        accessibilityLabel="Dismiss notification"
        onPress={() => dispatch(dismissPushBanner())}
      />
    </Animated.View>
  );
}

const animations = css.create({
  enter: {
    animationName: {from: {opacity: 0, transform: [{translateY: -40}]}},
    animationDuration: '240ms',
    animationTimingFunction: 'ease-out',
  },
});

const useStyles = createThemedStyles(colors => ({
  banner: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: 14,
    paddingVertical: 14,
  },
  text: {flex: 1, gap: SPACING.xxs},
}));
