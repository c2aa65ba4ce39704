import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useIsKeyboardVisible} from '../../components/useIsKeyboardVisible';
import {dismissToast, selectToast} from '../../features/toasts/toastSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {FLOATING_SHADOW, RADII, SIZES, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';

const TOAST_DURATION_MS = 6000;
const BOTTOM_BAR_CLEARANCE = SIZES.control + 2 * SPACING.md + SPACING.xs;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const isKeyboardVisible = useIsKeyboardVisible();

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
    <View style={[styles.toast, {bottom: insets.bottom + keyboardHeight + BOTTOM_BAR_CLEARANCE}]}>
      <AppText role="alert" variant="label" style={styles.message}>
        {message}
      </AppText>
      {undoAction && (
        <Button
          label="Undo"
          variant="plain"
          onPress={() => {
            dispatch(dismissToast());
            dispatch(undoAction);
          }}
        />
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
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  message: {flex: 1, padding: SPACING.lg, fontSize: 14},
}));
