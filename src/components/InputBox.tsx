import {type ComponentRef, type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {MAX_FONT_SCALES, RADII, SIZES, SPACING} from '../theme/tokens';
import {createThemedStyles, useTheme} from '../theme/useTheme';

export type InputHandle = ComponentRef<typeof TextInput>;

export type InputBoxProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<InputHandle>;
  surface?: 'input' | 'card';
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The bordered text input that `SearchField` and `TextField` share. */
export function InputBox({
  surface = 'input',
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        {backgroundColor: colors[surface]},
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALES.content}
        placeholderTextColor={colors.placeholder}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    paddingHorizontal: SPACING.md,
    fontSize: 16,
    fontWeight: '500',
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 132, paddingVertical: SPACING.md, textAlignVertical: 'top'},
}));
