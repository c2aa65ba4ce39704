import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

import type {ColorName} from '../theme/colors';
import {type TextVariant, TYPOGRAPHY} from '../theme/tokens';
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
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[TYPOGRAPHY[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
