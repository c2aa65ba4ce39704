import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADII, SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useScrollContentStyle} from './Screen';
import {ScreenModal} from './ScreenModal';

interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** A `BottomBar`, which stays in view while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({title, isVisible, onClose, footer, children}: SheetProps): ReactElement {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <ScreenModal accessibilityLabel={title} isVisible={isVisible} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, {paddingTop: insets.top + SPACING.section}]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, !isMotionReduced && animations.enter]}>
          <View style={styles.header}>
            <AppText role="heading" variant="section" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" variant="plain" accessibilityLabel="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              contentStyle,
              styles.content,
              footer !== undefined && styles.contentAboveFooter,
            ]}>
            {children}
          </ScrollView>
          {footer}
        </Animated.View>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}

const animations = css.create({
  enter: {
    animationName: {from: {transform: [{translateY: 120}]}},
    animationDuration: '220ms',
    animationTimingFunction: 'ease-out',
  },
});

const useStyles = createThemedStyles(colors => ({
  backdrop: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  title: {flex: 1, paddingVertical: SPACING.sm},
  content: {gap: SPACING.md},
  contentAboveFooter: {paddingBottom: SPACING.lg},
}));
