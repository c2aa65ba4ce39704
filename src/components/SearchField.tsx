import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {MAX_FONT_SCALES, SPACING} from '../theme/tokens';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {InputBox, type InputBoxProps} from './InputBox';

const MAX_SEARCH_TEXT_LENGTH = 200;

type SearchFieldProps = InputBoxProps & {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      surface="card"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" size={22} color="neutral" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            accessibilityLabel="Clear"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  icon: {paddingLeft: SPACING.md},
});
