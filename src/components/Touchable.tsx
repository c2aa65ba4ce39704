import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** The screen reader's alternative to a gesture on a row. */
export type AccessibilityActionProps = Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

/** A button with press feedback: the base of every control. */
export function Touchable({style, ...props}: TouchableProps): ReactElement {
  return (
    <Pressable role="button" style={({pressed}) => [style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
});
