import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

import type {ColorName} from '../theme/colors';
import {MAX_FONT_SCALES, type TextVariant, TYPOGRAPHY} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
};

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  const isLargeVariant = TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.section.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isLargeVariant ? MAX_FONT_SCALES.heading : MAX_FONT_SCALES.content}
      style={[TYPOGRAPHY[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
