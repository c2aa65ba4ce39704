import {useState} from 'react';

import {IconButton} from '../../components/IconButton';
import type {InputBoxProps} from '../../components/InputBox';

/** The props of a password field that has a control to reveal its text. */
export function usePasswordInputProps(): InputBoxProps {
  const [isRevealed, setIsRevealed] = useState(false);
  return {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: 'go',
    trailing: (
      <IconButton
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        variant="plain"
        accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };
}
