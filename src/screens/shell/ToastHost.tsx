import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useIsKeyboardVisible} from '../../components/useIsKeyboardVisible';
import {dismissToast, selectToast} from '../../features/toasts/toastSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {FLOATING_SHADOW, MAX_FONT_SCALES, RADII, SIZES, SPACING} from '../../theme/tokens';
import {useFontScale} from '../../theme/useFontScale';
import {createThemedStyles} from '../../theme/useTheme';

const TOAST_DURATION_MS = 6000;
const BOTTOM_BAR_SPACING = 2 * SPACING.md + SPACING.xs;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const isKeyboardVisible = useIsKeyboardVisible();
  // `BottomBar` stacks its buttons when the text is enlarged.
  const bottomBarHeight = SIZES.control * useFontScale() + BOTTOM_BAR_SPACING;

  useEffect(() => {
    if (toast !== null) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timeout = setTimeout(() => dispatch(dismissToast()), TOAST_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [dispatch, toast]);

  if (toast === null) {
    return null;
  }
  const {message, undoAction} = toast;
  const keyboardHeight = isKeyboardVisible ? (Keyboard.metrics()?.height ?? 0) : 0;
  return (
    <View style={[styles.toast, {bottom: insets.bottom + keyboardHeight + bottomBarHeight}]}>
      <AppText
        role="alert"
        variant="label"
        color="page"
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
        style={styles.message}>
        {message}
      </AppText>
      {undoAction && (
        <Touchable
          onPress={() => {
            dispatch(dismissToast());
            dispatch(undoAction);
          }}
          style={styles.undo}>
          <AppText
            variant="label"
            color="inverseAccent"
            maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
            Undo
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  message: {flex: 1, minWidth: 0, padding: SPACING.lg, fontSize: 14},
  undo: {alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACING.lg},
}));
